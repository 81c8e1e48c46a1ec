import type { Locale } from 'react-native-localize';

type DeviceLocale = Pick<Locale, 'languageCode' | 'languageTag'>;

const NORWEGIAN_ALIASES = ['no', 'nn'];

/** Returns the first device locale in one of `languages` as a BCP 47 tag, or else `en`. */
export function chooseLocale(
  deviceLocales: DeviceLocale[],
  languages: string[],
): string {
  for (const { languageCode, languageTag } of deviceLocales) {
    const language = NORWEGIAN_ALIASES.includes(languageCode)
      ? 'nb'
      : languageCode;
    if (languages.includes(language)) {
      return languageTag.replace(languageCode, language);
    }
  }
  return 'en';
}
