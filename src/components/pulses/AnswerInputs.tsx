import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { PulseQuestionRead } from '../../api/generated';
import { ConfidenceField } from '../goals/ConfidenceField';
import { ValueField } from '../goals/ValueField';
import { ErrorText } from '../ui/Field';
import { Input } from '../ui/Input';
import { Text } from '../ui/Text';
import type { AnswerFormValues } from './answerForm';

interface AnswerInputsProps {
  control: Control<AnswerFormValues>;
  question: PulseQuestionRead;
  index: number;
}

function TextAnswerInput({ control, question, index }: AnswerInputsProps) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control,
    name: `answers.${index}.text`,
  });
  return (
    <>
      <Input
        ref={field.ref}
        multiline
        aria-label={question.text}
        placeholder={t('pulses.answerPlaceholder')}
        value={field.value}
        isInvalid={fieldState.invalid}
        onChangeText={field.onChange}
      />
      <ErrorText message={fieldState.error?.message} />
    </>
  );
}

export function AnswerInputs({ control, question, index }: AnswerInputsProps) {
  const { t } = useTranslation();
  const { kind, goal } = question;
  if (kind === 'text') {
    return (
      <TextAnswerInput control={control} question={question} index={index} />
    );
  }
  if (!goal) {
    return <Text color="textMuted">{t('pulses.goalDeleted')}</Text>;
  }
  return (
    <>
      <ValueField
        control={control}
        name={`answers.${index}.value`}
        goal={goal}
        label={
          goal.type === 'boolean' ? t('goals.isAchieved') : t('goals.newValue')
        }
      />
      <ConfidenceField control={control} name={`answers.${index}.confidence`} />
    </>
  );
}
