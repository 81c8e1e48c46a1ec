/** The values that each goal type accepts. The server enforces the same rules. */
import { t } from 'i18next';

import { formatLocale } from '../i18n/i18n';
import { MAX_FRACTION_DIGITS, parseDecimal, splitDecimal } from './decimals';
import type { GoalType } from './goals';

const MAX_INTEGER_DIGITS = 15;
const CURRENCY_FRACTION_DIGITS = 2;

/** Returns the message for `text`, or undefined when it is a valid value of `type`. */
export function findValueError(
  type: GoalType,
  text: string,
): string | undefined {
  const value = parseDecimal(text, formatLocale);
  if (value === undefined) {
    return type === 'boolean'
      ? t('errors.not_boolean')
      : t('goals.values.notNumber');
  }
  const { integer, fraction } = splitDecimal(value);
  const maxDigits =
    type === 'currency' ? CURRENCY_FRACTION_DIGITS : MAX_FRACTION_DIGITS;
  if (type === 'percent' && (Number(value) < 0 || Number(value) > 100)) {
    return t('errors.percent_out_of_range');
  }
  if (integer.replace('-', '').length > MAX_INTEGER_DIGITS) {
    return t('errors.value_too_large');
  }
  return fraction.length > maxDigits
    ? t('goals.values.tooManyDecimals', { maxDigits })
    : undefined;
}

/** Requires `text` that `findValueError` accepts. */
export function parseValidValue(text: string): string {
  return parseDecimal(text, formatLocale)!;
}
