/** Decimals are strings such as `-1200.5`, as in the API, so that no digit is lost to a float. */

export const MAX_FRACTION_DIGITS = 4;

const INPUT_PATTERNS = {
  '.': /^([+-]?)(\d*|[1-9]\d{0,2}([ ,])\d{3}(?:\3\d{3})*)(?:\.(\d*))?$/,
  ',': /^([+-]?)(\d*|[1-9]\d{0,2}([ .])\d{3}(?:\3\d{3})*)(?:,(\d*))?$/,
};

function getDecimalSeparator(locale: string): '.' | ',' {
  return (1.5).toLocaleString(locale).includes(',') ? ',' : '.';
}

function joinDecimal(
  isNegative: boolean,
  integer: string,
  fraction: string,
): string {
  const magnitude = [
    integer.replace(/^0+/, '') || '0',
    fraction.replace(/0+$/, ''),
  ]
    .filter(Boolean)
    .join('.');
  return isNegative && magnitude !== '0' ? `-${magnitude}` : magnitude;
}

/** `integer` keeps the sign, and `fraction` has no trailing zeros. */
export function splitDecimal(value: string) {
  const [integer = '0', fraction = ''] = value.split('.');
  return { integer, fraction: fraction.replace(/0+$/, '') };
}

/**
 * Accepts a point or a comma as the decimal separator, and groups of three digits. `locale`
 * decides an input that is valid both ways, such as `1,200`. Returns undefined for anything else.
 */
export function parseDecimal(text: string, locale: string): string | undefined {
  const input = text.trim().replace(/\s/g, ' ').replace('\u2212', '-');
  const separator = getDecimalSeparator(locale);
  const match =
    INPUT_PATTERNS[separator].exec(input) ??
    INPUT_PATTERNS[separator === '.' ? ',' : '.'].exec(input);
  if (!match || !/\d/.test(input)) {
    return undefined;
  }
  const [, sign, integer = '', , fraction = ''] = match;
  return joinDecimal(sign === '-', integer.replace(/\D/g, ''), fraction);
}

/** Returns text that `parseDecimal` reads back as `value` in the same locale. */
export function toInputText(value: string, locale: string): string {
  const { integer, fraction } = splitDecimal(value);
  return fraction ? integer + getDecimalSeparator(locale) + fraction : integer;
}

function toScaledInteger(value: string): bigint {
  const { integer, fraction } = splitDecimal(value);
  return BigInt(integer + fraction.padEnd(MAX_FRACTION_DIGITS, '0'));
}

export function subtractDecimals(minuend: string, subtrahend: string): string {
  const difference = String(
    toScaledInteger(minuend) - toScaledInteger(subtrahend),
  );
  const digits = difference.replace('-', '').padStart(MAX_FRACTION_DIGITS, '0');
  return joinDecimal(
    difference.startsWith('-'),
    digits.slice(0, -MAX_FRACTION_DIGITS),
    digits.slice(-MAX_FRACTION_DIGITS),
  );
}
