import { mapValues } from 'lodash-es';

import en from './locales/en.json';
import fi from './locales/fi.json';
import nb from './locales/nb.json';
import sv from './locales/sv.json';

function flattenTexts(node: object, prefix = ''): Record<string, string> {
  return Object.assign(
    {},
    ...Object.entries(node).map(([key, value]) =>
      typeof value === 'string'
        ? { [prefix + key]: value }
        : flattenTexts(value, `${prefix}${key}.`),
    ),
  );
}

function listKeys(translation: object): string[] {
  return Object.keys(flattenTexts(translation)).sort();
}

function getPlaceholdersByKey(translation: object): Record<string, string[]> {
  return mapValues(flattenTexts(translation), text =>
    [...(text.match(/{{.+?}}/g) ?? [])].sort(),
  );
}

describe.each(Object.entries({ nb, sv, fi }))('%s', (_, translation) => {
  test('has exactly the English keys', () => {
    expect(listKeys(translation)).toEqual(listKeys(en));
  });

  test('has the English placeholders in every text', () => {
    expect(getPlaceholdersByKey(translation)).toEqual(getPlaceholdersByKey(en));
  });
});
