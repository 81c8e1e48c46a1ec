// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { getLocales } from 'react-native-localize';

import { chooseLocale } from './chooseLocale';
import en from './locales/en.json';
import fi from './locales/fi.json';
import nb from './locales/nb.json';
import sv from './locales/sv.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const resources = {
  en: { translation: en },
  nb: { translation: nb },
  sv: { translation: sv },
  fi: { translation: fi },
};

/** The BCP 47 tag for dates and numbers. It keeps the device's region: en-GB differs from en-US. */
export const formatLocale = chooseLocale(getLocales(), Object.keys(resources));

i18next.use(initReactI18next).init({
  resources,
  lng: formatLocale,
  fallbackLng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});
