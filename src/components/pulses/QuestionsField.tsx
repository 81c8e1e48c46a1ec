import { useState } from 'react';
import {
  type Control,
  type UseFieldArrayReturn,
  useFormState,
  useWatch,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/theme';
import { GoalPickerSheet } from '../goals/GoalPickerSheet';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { Field, TextField } from '../ui/Field';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Stack';
import {
  buildTextQuestion,
  MAX_QUESTION_COUNT,
  type PulseFormValues,
} from './pulseFormValues';

interface QuestionsFieldProps {
  control: Control<PulseFormValues>;
  questions: UseFieldArrayReturn<PulseFormValues, 'questions'>;
}

export function QuestionsField({
  control,
  questions: { fields, append, remove },
}: QuestionsFieldProps) {
  const { t } = useTranslation();
  const [isPickingGoal, setIsPickingGoal] = useState(false);
  const recipientIds = useWatch({ control, name: 'recipientIds' });
  const errors = useFormState({ control }).errors.questions;
  const listError = (errors?.root ?? errors)?.message;
  const isFull = fields.length >= MAX_QUESTION_COUNT;
  return (
    <>
      {fields.map(({ id, goalId, text, goalOwner }, index) => {
        const label = t('pulseForm.questionNumber', { number: index + 1 });
        const removeButton = (
          <IconButton
            icon="close"
            color="textMuted"
            label={t('pulseForm.removeQuestion', { number: index + 1 })}
            onPress={() => remove(index)}
          />
        );
        return goalId ? (
          <Field
            key={id}
            label={label}
            error={errors?.[index]?.goalId?.message}
          >
            <ListCard>
              <ListRow
                icon="flag-outline"
                title={text}
                subtitle={t('pulseForm.goalRecipient', {
                  name: goalOwner?.displayName,
                })}
                trailing={
                  <View style={styles.removeButton}>{removeButton}</View>
                }
              />
            </ListCard>
          </Field>
        ) : (
          <TextField
            key={id}
            control={control}
            name={`questions.${index}.text`}
            label={label}
            placeholder={t('pulseForm.questionPlaceholder')}
            accessory={removeButton}
          />
        );
      })}
      {listError ? <Notice message={listError} /> : null}
      <Row wrap>
        <Button
          compact
          variant="tinted"
          icon="plus"
          label={t('pulseForm.addQuestion')}
          disabled={isFull}
          onPress={() => append(buildTextQuestion(''))}
        />
        <Button
          compact
          variant="tinted"
          icon="flag-outline"
          label={t('pulseForm.addGoal')}
          disabled={isFull}
          onPress={() => setIsPickingGoal(true)}
        />
      </Row>
      {isPickingGoal && (
        <GoalPickerSheet
          title={t('pulseForm.addGoal')}
          scope="team"
          isSelectable={goal =>
            recipientIds.includes(goal.owner.id) &&
            !fields.some(({ goalId }) => goalId === goal.id)
          }
          onSelect={goal =>
            append({
              goalId: goal.id,
              text: goal.name,
              goalOwner: goal.owner,
            })
          }
          onClose={() => setIsPickingGoal(false)}
        />
      )}
    </>
  );
}

// The margin cancels the row's padding, which aligns the button with those in the text fields.
const styles = StyleSheet.create({
  removeButton: { marginRight: -spacing.lg },
});
