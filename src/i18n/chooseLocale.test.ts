import { chooseLocale } from './chooseLocale';

const LANGUAGES = ['en', 'nb', 'sv'];
const GERMAN = { languageCode: 'de', languageTag: 'de-DE' };

test('skips a device language that has no translation', () => {
  const swedish = { languageCode: 'sv', languageTag: 'sv-FI' };
  expect(chooseLocale([GERMAN, swedish], LANGUAGES)).toBe('sv-FI');
});

test.each(['no', 'nn', 'nb'])('uses Bokmål for %s', languageCode => {
  const norwegian = { languageCode, languageTag: `${languageCode}-NO` };
  expect(chooseLocale([norwegian], LANGUAGES)).toBe('nb-NO');
});

test('falls back to English', () => {
  expect(chooseLocale([GERMAN], LANGUAGES)).toBe('en');
});
