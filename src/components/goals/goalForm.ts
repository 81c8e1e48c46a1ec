/** The values and rules of the goal form, and their conversion to and from the API. */
import dayjs from 'dayjs';
import { t } from 'i18next';
import { z } from 'zod';

import type { GoalDetail, GoalEdit } from '../../api/generated';
import { MAX_TITLE_LENGTH } from '../../config/limits';
import { formatLocale } from '../../i18n/i18n';
import { toCalendarDate } from '../../utils/dates';
import { toInputText } from '../../utils/decimals';
import { buildOptionalText, buildRequiredText } from '../../utils/formRules';
import { GOAL_TYPES, type GoalMeasure } from '../../utils/goals';
import { findValueError, parseValidValue } from '../../utils/goalValueRules';
import { ownershipSchema } from '../OwnershipFields';

const CURRENCY_CODE_PATTERN = /^[A-Z]{3}$/;

const fieldsSchema = z.object({
  name: buildRequiredText(MAX_TITLE_LENGTH, () => t('goalForm.nameMissing')),
  type: z.enum(GOAL_TYPES),
  unit: buildOptionalText(MAX_TITLE_LENGTH),
  currencyCode: z.string(),
  startValue: z.string(),
  targetValue: z.string(),
  dueDate: z.string(),
  parentGoalId: z.string().nullable(),
  parentName: z.string(),
  ownership: ownershipSchema,
});

export type GoalFormValues = z.infer<typeof fieldsSchema>;

/** `currencyCode` is null while the typed code is malformed. */
export function getMeasure({
  type,
  unit,
  currencyCode,
}: Pick<GoalFormValues, keyof GoalMeasure>): GoalMeasure {
  const code = currencyCode.trim().toUpperCase();
  return {
    type,
    unit: type === 'number' ? unit.trim() || null : null,
    currencyCode:
      type === 'currency' && CURRENCY_CODE_PATTERN.test(code) ? code : null,
  };
}

export const goalFormSchema = fieldsSchema.superRefine((values, context) => {
  if (values.type === 'currency' && !getMeasure(values).currencyCode) {
    context.addIssue({
      code: 'custom',
      path: ['currencyCode'],
      message: t('errors.unknown_currency'),
    });
  }
  for (const field of ['startValue', 'targetValue'] as const) {
    const message =
      values.type !== 'boolean' && findValueError(values.type, values[field]);
    if (message) {
      context.addIssue({ code: 'custom', path: [field], message });
    }
  }
});

/** The next end of a month, a quarter and a year. */
export function suggestDueDates(today: string): string[] {
  const tomorrow = dayjs(today).add(1, 'day');
  const quarterEnd = tomorrow.add(2 - (tomorrow.month() % 3), 'month');
  return [
    tomorrow.endOf('month'),
    quarterEnd.endOf('month'),
    tomorrow.endOf('year'),
  ].map(date => toCalendarDate(date.toDate()));
}

export function buildNewGoalValues(
  ownerId: string,
  today: string,
): GoalFormValues {
  return {
    name: '',
    type: 'number',
    unit: '',
    currencyCode: '',
    startValue: '0',
    targetValue: '',
    dueDate: suggestDueDates(today)[1]!,
    parentGoalId: null,
    parentName: '',
    ownership: { ownerId, pairId: null },
  };
}

export function toFormValues(goal: GoalDetail): GoalFormValues {
  return {
    name: goal.name,
    type: goal.type,
    unit: goal.unit ?? '',
    currencyCode: goal.currencyCode ?? '',
    startValue: toInputText(goal.startValue, formatLocale),
    targetValue: toInputText(goal.targetValue, formatLocale),
    dueDate: goal.dueDate,
    parentGoalId: goal.parent?.id ?? null,
    parentName: goal.parent?.name ?? '',
    ownership: { ownerId: goal.owner.id, pairId: goal.pairId },
  };
}

export function toGoalEdit(values: GoalFormValues): GoalEdit {
  const isBoolean = values.type === 'boolean';
  return {
    name: values.name,
    unit: getMeasure(values).unit,
    startValue: isBoolean ? '0' : parseValidValue(values.startValue),
    targetValue: isBoolean ? '1' : parseValidValue(values.targetValue),
    dueDate: values.dueDate,
    parentGoalId: values.parentGoalId,
  };
}
