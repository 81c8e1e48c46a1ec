import { t } from 'i18next';
import { compact, memoize } from 'lodash-es';

import type { GoalState } from '../api/generated';
import { splitDecimal } from '../utils/decimals';
import type { GoalMeasure } from '../utils/goals';
import { formatLocale } from './i18n';

const MAGNITUDES = [
  { name: 'trillion', size: 1e12 },
  { name: 'billion', size: 1e9 },
  { name: 'million', size: 1e6 },
  { name: 'thousand', size: 1e3 },
] as const;

const getFormat = memoize(
  (digitCount: number, currency: string | null) =>
    new Intl.NumberFormat(formatLocale, {
      minimumFractionDigits: digitCount,
      maximumFractionDigits: digitCount,
      ...(currency && { style: 'currency', currency }),
    }),
  (digitCount, currency) => `${digitCount} ${currency}`,
);

/** Intl receives only the integer part, which a float holds exactly; the fraction replaces its zeros. */
function formatDecimal(value: string, currency: string | null = null): string {
  const { integer, fraction } = splitDecimal(value);
  const digits = currency && fraction ? fraction.padEnd(2, '0') : fraction;
  const text = getFormat(digits.length, currency).format(Number(integer));
  return digits
    ? text.replace(new RegExp(`0{${digits.length}}(?=\\D*$)`), digits)
    : text;
}

/** "25%". Only a reached target shows as 100%. */
export function formatPercent(percent: number): string {
  const rounded = percent < 100 ? Math.min(Math.round(percent), 99) : 100;
  return t('goals.values.percent', { value: rounded });
}

/** "50", "€0.30", "5.4%" or "Yes" */
export function formatValue(goal: GoalMeasure, value: string): string {
  switch (goal.type) {
    case 'boolean':
      return Number(value) ? t('goals.values.yes') : t('goals.values.no');
    case 'percent':
      return t('goals.values.percent', { value: formatDecimal(value) });
    default:
      return formatDecimal(value, goal.currencyCode);
  }
}

/** "50 members" */
export function formatValueWithUnit(goal: GoalMeasure, value: string): string {
  const text = formatValue(goal, value);
  return goal.unit ? `${text} ${goal.unit}` : text;
}

/** "+8" or "−€0.20" */
export function formatChange(goal: GoalMeasure, change: string): string {
  const magnitude = change.replace('-', '');
  const text =
    goal.type === 'percent'
      ? formatDecimal(magnitude)
      : formatValue(goal, magnitude);
  return `${change.startsWith('-') ? '\u2212' : '+'}${text}`;
}

/** "4.5M". Hermes on iOS lacks Intl's compact notation. */
export function formatCompactNumber(value: number): string {
  const magnitude = MAGNITUDES.find(({ size }) => Math.abs(value) >= size);
  const text = formatDecimal((value / (magnitude?.size ?? 1)).toFixed(2));
  return magnitude
    ? t(`goals.values.${magnitude.name}`, { value: text })
    : text;
}

/** What follows the current value: "of 200 members" or "from 8% to 3%". */
export function describeTarget(goal: GoalState): string {
  const target = formatValueWithUnit(goal, goal.targetValue);
  if (goal.type === 'boolean') {
    return '';
  }
  return Number(goal.startValue) === 0
    ? t('goals.values.ofTarget', { target })
    : t('goals.values.fromTo', {
        start: formatValue(goal, goal.startValue),
        target,
      });
}

/** "50 of 200 members", "5% · from 8% to 3%" or "Yes" */
export function describeValue(goal: GoalState): string {
  const parts = compact([
    formatValue(goal, goal.currentValue),
    describeTarget(goal),
  ]);
  return parts.join(Number(goal.startValue) === 0 ? ' ' : ' · ');
}
