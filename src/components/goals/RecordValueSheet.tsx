import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { GoalRow } from '../../api/generated';
import { MAX_COMMENT_LENGTH } from '../../config/limits';
import { useSingleSubmit } from '../../hooks/useSingleSubmit';
import { formatValue, formatValueWithUnit } from '../../i18n/formatGoalValues';
import { useAppDispatch } from '../../store/hooks';
import { recordGoalValue } from '../../usecases/goals';
import { buildOptionalText } from '../../utils/formRules';
import { CONFIDENCES, type GoalType } from '../../utils/goals';
import { findValueError, parseValidValue } from '../../utils/goalValueRules';
import { Button } from '../ui/Button';
import { TextField } from '../ui/Field';
import { Sheet } from '../ui/Sheet';
import { ConfidenceField } from './ConfidenceField';
import { ValueField } from './ValueField';

function buildSchema(type: GoalType) {
  return z.object({
    value: z.string().refine(text => !findValueError(type, text), {
      error: ({ input }) => findValueError(type, String(input)),
    }),
    confidence: z.enum(CONFIDENCES),
    comment: buildOptionalText(MAX_COMMENT_LENGTH),
  });
}

export function RecordValueSheet({
  goal,
  onClose,
}: {
  goal: GoalRow;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(buildSchema(goal.type)),
    defaultValues: {
      value: '',
      confidence: goal.confidence ?? 'on_track',
      comment: '',
    },
  });
  const submitForm = useSingleSubmit(handleSubmit, fields => {
    dispatch(
      recordGoalValue(goal, {
        ...fields,
        value: parseValidValue(fields.value),
      }),
    );
    onClose();
  });

  return (
    <Sheet
      title={t('goals.record')}
      subtitle={
        goal.type === 'boolean'
          ? goal.name
          : t('goals.recordSubtitle', {
              current: formatValue(goal, goal.currentValue),
              target: formatValueWithUnit(goal, goal.targetValue),
            })
      }
      hasTypedText={formState.isDirty}
      onClose={onClose}
    >
      <ValueField
        control={control}
        name="value"
        goal={goal}
        label={
          goal.type === 'boolean' ? t('goals.isAchieved') : t('goals.newValue')
        }
      />
      <ConfidenceField control={control} name="confidence" />
      <TextField
        control={control}
        name="comment"
        label={t('goals.comment')}
        placeholder={t('common.optional')}
        multiline
      />
      <Button label={t('common.save')} onPress={submitForm} />
    </Sheet>
  );
}
