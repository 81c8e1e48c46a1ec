/** The values and rules of the form behind a schedule and "Request now". */
import { t } from 'i18next';
import { z } from 'zod';

import type {
  Person,
  PulseBatchCreate,
  PulseScheduleRead,
} from '../../api/generated';
import { MAX_COMMENT_LENGTH } from '../../config/limits';
import { buildRequiredText } from '../../utils/formRules';

export const FREQUENCIES = ['weekly', 'biweekly', 'monthly'] as const;
export const MAX_QUESTION_COUNT = 200;
const FRIDAY = 5;

export const pulseFormSchema = z.object({
  frequency: z.enum(FREQUENCIES),
  weekday: z.number(),
  active: z.boolean(),
  recipientIds: z
    .array(z.string())
    .min(1, { error: () => t('pulseForm.recipientsMissing') }),
  questions: z
    .array(
      z.object({
        goalId: z.string().nullable(),
        goalOwner: z
          .object({ id: z.string(), displayName: z.string() })
          .nullable(),
        text: buildRequiredText(MAX_COMMENT_LENGTH, () =>
          t('pulseForm.questionMissing'),
        ),
      }),
    )
    .min(1, { error: () => t('pulseForm.questionsMissing') }),
});

export type PulseFormValues = z.infer<typeof pulseFormSchema>;

export function buildTextQuestion(text: string) {
  return { goalId: null, goalOwner: null, text };
}

/** Without a schedule, the form starts with everyone and two common questions. */
export function toPulseFormValues(
  reports: Person[],
  schedule?: PulseScheduleRead,
): PulseFormValues {
  return {
    frequency: schedule?.frequency ?? 'weekly',
    weekday: schedule?.weekday ?? FRIDAY,
    active: schedule?.active ?? true,
    recipientIds: (schedule?.recipients ?? reports).map(person => person.id),
    questions:
      schedule?.questions ??
      [
        t('pulseForm.defaultQuestions.wins'),
        t('pulseForm.defaultQuestions.help'),
      ].map(buildTextQuestion),
  };
}

export function toPulseContent({
  recipientIds,
  questions,
}: PulseFormValues): PulseBatchCreate {
  return {
    recipientIds,
    questions: questions.map(({ goalId, text }) =>
      goalId ? { goalId } : { text },
    ),
  };
}
