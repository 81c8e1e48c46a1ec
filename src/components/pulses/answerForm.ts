/** The values and rules of the Pulse answer form. `answers` is in the order of the questions. */
import { t } from 'i18next';
import { z } from 'zod';

import type { AnswerRead, PulseQuestionRead } from '../../api/generated';
import { MAX_DESCRIPTION_LENGTH } from '../../config/limits';
import { formatLocale } from '../../i18n/i18n';
import { toInputText } from '../../utils/decimals';
import { buildOptionalText } from '../../utils/formRules';
import { CONFIDENCES } from '../../utils/goals';
import { findValueError, parseValidValue } from '../../utils/goalValueRules';

const fieldsSchema = z.object({
  answers: z.array(
    z.object({
      value: z.string(),
      confidence: z.enum(CONFIDENCES),
      text: buildOptionalText(MAX_DESCRIPTION_LENGTH),
    }),
  ),
});

export type AnswerFormValues = z.infer<typeof fieldsSchema>;
type AnswerFields = AnswerFormValues['answers'][number];

export function isAnswered({ value, text }: AnswerFields): boolean {
  return Boolean(value.trim() || text.trim());
}

export function buildAnswerSchema(questions: PulseQuestionRead[]) {
  return fieldsSchema.superRefine(({ answers }, context) => {
    answers.forEach((answer, index) => {
      const goal = questions[index]?.goal;
      const message =
        goal && isAnswered(answer) && findValueError(goal.type, answer.value);
      if (message) {
        context.addIssue({
          code: 'custom',
          path: ['answers', index, 'value'],
          message,
        });
      }
    });
    if (!answers.some(isAnswered)) {
      context.addIssue({
        code: 'custom',
        path: ['answers'],
        message: t('errors.no_answers'),
      });
    }
  });
}

export function toAnswerFormValues(
  questions: PulseQuestionRead[],
): AnswerFormValues {
  return {
    answers: questions.map(({ goal, answer }) => ({
      value: answer?.value ? toInputText(answer.value, formatLocale) : '',
      confidence: answer?.confidence ?? goal?.confidence ?? 'on_track',
      text: answer?.text ?? '',
    })),
  };
}

function toAnswer(
  { kind, goal }: PulseQuestionRead,
  fields: AnswerFields,
): AnswerRead | null {
  if (!isAnswered(fields)) {
    return null;
  }
  if (kind === 'text') {
    return { value: null, confidence: null, text: fields.text };
  }
  return goal && { ...fields, value: parseValidValue(fields.value) };
}

export function fillInAnswers(
  questions: PulseQuestionRead[],
  { answers }: AnswerFormValues,
): PulseQuestionRead[] {
  return questions.map((question, index) => ({
    ...question,
    answer: toAnswer(question, answers[index]!),
  }));
}
