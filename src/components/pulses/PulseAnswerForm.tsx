import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { cloneDeep } from 'lodash-es';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { PulseDetail } from '../../api/generated';
import { useDraft } from '../../hooks/useDraft';
import { useSingleSubmit } from '../../hooks/useSingleSubmit';
import { useAppDispatch } from '../../store/hooks';
import { submitPulse } from '../../usecases/pulses';
import { showToast } from '../../utils/toasts';
import { Avatar } from '../ui/Avatar';
import { Notice } from '../ui/Notice';
import { ProgressBar } from '../ui/ProgressBar';
import { RowContent } from '../ui/RowContent';
import { Screen, ScreenScroll } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Column, Row } from '../ui/Stack';
import { SubmitFooter } from '../ui/SubmitFooter';
import { Text } from '../ui/Text';
import {
  type AnswerFormValues,
  buildAnswerSchema,
  fillInAnswers,
  isAnswered,
  toAnswerFormValues,
} from './answerForm';
import { AnswerInputs } from './AnswerInputs';
import { describeTiming, getPulseTitle } from './pulseLabels';
import { QuestionCard } from './QuestionCard';

export function useAnswerDraft(requestId: string) {
  return useDraft<AnswerFormValues>(`pulse/${requestId}`);
}

/** A draft that outlives the Pulse stays readable here until the user discards it. */
export function PulseAnswerForm({ pulse }: { pulse: PulseDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { draft, saveDraft, discardDraft } = useAnswerDraft(pulse.id);
  const { questions, manager } = pulse;
  const isSubmitted = pulse.status === 'answered';
  const { control, handleSubmit, formState, subscribe } = useForm({
    resolver: zodResolver(buildAnswerSchema(questions)),
    defaultValues: draft ?? toAnswerFormValues(questions),
  });
  const { answers } = draft ?? toAnswerFormValues(questions);
  const answeredCount = answers.filter(isAnswered).length;
  const { errors } = formState;
  const formError =
    answeredCount === 0
      ? (errors.answers?.root ?? errors.answers)?.message
      : undefined;

  // The store freezes what it holds, and the form mutates its values.
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values, type }) =>
          type === 'change' && saveDraft(cloneDeep(values)),
      }),
    [subscribe, saveDraft],
  );

  const submitForm = useSingleSubmit(handleSubmit, values => {
    dispatch(submitPulse(pulse, fillInAnswers(questions, values)));
    discardDraft();
    navigation.goBack();
    showToast(t('pulses.submittedToast'), {
      label: t('pulses.editAnswers'),
      onPress: () =>
        navigation.navigate('PulseDetail', { requestId: pulse.id }),
    });
  });

  const footer = pulse.permissions.canAnswer ? (
    <SubmitFooter
      error={formError}
      label={isSubmitted ? t('pulses.update') : t('pulses.submit')}
      onPress={submitForm}
    />
  ) : (
    <SubmitFooter
      error={
        isSubmitted ? t('errors.answers_locked') : t('errors.pulse_missed')
      }
      variant="secondary"
      label={t('common.discardDraft')}
      onPress={discardDraft}
    />
  );

  return (
    <Screen
      header={<ScreenHeader title={getPulseTitle(pulse)} />}
      footer={footer}
    >
      <ScreenScroll isForm>
        <Column gap="sm">
          <Row>
            <Avatar name={manager.displayName} size="sm" />
            <RowContent
              aside={
                draft && <Text variant="meta">{t('pulses.draftSaved')}</Text>
              }
            >
              <Text variant="meta">{`${t('pulses.from', { name: manager.displayName })} · ${describeTiming(pulse)}`}</Text>
            </RowContent>
          </Row>
          <ProgressBar
            fraction={answeredCount / questions.length}
            tone="primary"
          />
        </Column>
        {isSubmitted && pulse.permissions.canAnswer && (
          <Notice
            tone="primary"
            icon="pencil-outline"
            message={t('pulses.editableHint')}
          />
        )}
        {questions.map((question, index) => (
          <QuestionCard key={question.id} question={question} index={index}>
            <AnswerInputs control={control} question={question} index={index} />
          </QuestionCard>
        ))}
      </ScreenScroll>
    </Screen>
  );
}
