import { parseDecimal, subtractDecimals, toInputText } from './decimals';

describe.each(['en-GB', 'nb-NO', 'sv-SE', 'fi-FI'])('in %s', locale => {
  test.each([
    ['12,5', '12.5'],
    ['12.5', '12.5'],
    ['1 200,50', '1200.5'],
    ['1\u00A0200.50', '1200.5'],
    ['1,200.50', '1200.5'],
    ['1.200,50', '1200.5'],
    ['1,200,000', '1200000'],
    ['0,125', '0.125'],
    ['1 200,125', '1200.125'],
    [' \u22123 ', '-3'],
    [',5', '0.5'],
    ['007', '7'],
    ['-0', '0'],
    ['999999999999999.9999', '999999999999999.9999'],
  ])('%j is read as %s', (text, expected) => {
    expect(parseDecimal(text, locale)).toBe(expected);
  });

  test.each(['', '-', '.', 'NaN', 'Infinity', '1e5', '1,2,3', '12 5', '5 kr'])(
    '%j is not a number',
    text => {
      expect(parseDecimal(text, locale)).toBeUndefined();
    },
  );

  test('a stored value survives being edited', () => {
    expect(parseDecimal(toInputText('1.125', locale), locale)).toBe('1.125');
  });
});

test.each([
  ['1,200', 'en-GB', '1200'],
  ['1,200', 'nb-NO', '1.2'],
  ['1.200', 'en-GB', '1.2'],
  ['1.200', 'nb-NO', '1200'],
])('the ambiguous %s in %s is %s', (text, locale, expected) => {
  expect(parseDecimal(text, locale)).toBe(expected);
});

test.each([
  ['0.30', '0.10', '0.2'],
  ['0.1', '0.3', '-0.2'],
  ['-0.5', '-0.5', '0'],
  ['999999999999999.9999', '0.0001', '999999999999999.9998'],
])('%s minus %s is exactly %s', (minuend, subtrahend, expected) => {
  expect(subtractDecimals(minuend, subtrahend)).toBe(expected);
});
