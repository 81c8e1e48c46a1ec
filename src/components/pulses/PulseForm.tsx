import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { type Control, useFieldArray, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { PairRead, PulseScheduleRead } from '../../api/generated';
import { useOnlineSubmit } from '../../hooks/useOnlineSubmit';
import { showToast } from '../../utils/toasts';
import { DiscardGuard } from '../ui/DiscardGuard';
import { Screen, ScreenScroll } from '../ui/Screen';
import { SubmitFooter } from '../ui/SubmitFooter';
import {
  pulseFormSchema,
  type PulseFormValues,
  toPulseFormValues,
} from './pulseFormValues';
import { QuestionsField } from './QuestionsField';
import { RecipientsField } from './RecipientsField';

interface PulseFormProps {
  header: ReactNode;
  submitLabel: string;
  pairs: PairRead[];
  /** Supplies the initial values. */
  schedule?: PulseScheduleRead;
  /** Closes the screen without asking once it is true. */
  isDeleted?: boolean;
  /** Renders what precedes the recipients and questions. */
  renderIntro(control: Control<PulseFormValues>): ReactNode;
  onSubmit(values: PulseFormValues): Promise<unknown>;
}

/** The screen on which a manager chooses whom to ask what. */
export function PulseForm({
  header,
  submitLabel,
  pairs,
  schedule,
  isDeleted = false,
  renderIntro,
  onSubmit,
}: PulseFormProps) {
  const { t } = useTranslation();
  const reports = pairs
    .filter(pair => pair.partnerRole === 'report')
    .map(pair => pair.partner);
  const [isSaved, setIsSaved] = useState(false);
  const form = useForm({
    resolver: zodResolver(pulseFormSchema),
    defaultValues: toPulseFormValues(reports, schedule),
  });
  const { submitForm, isSubmitting, formError } = useOnlineSubmit(
    form,
    async values => {
      await onSubmit(values);
      setIsSaved(true);
    },
  );
  const questions = useFieldArray({ control: form.control, name: 'questions' });
  const { errors } = form.formState;
  // These fields can lie far above or below the visible part of the form.
  const footerError =
    errors.recipientIds || errors.questions
      ? t('validation.checkFields')
      : formError;

  /** A goal question goes only to the goal's owner. */
  function removeUnaddressedQuestions(recipientIds: string[]) {
    const indexes = questions.fields.flatMap(({ goalOwner }, index) =>
      goalOwner && !recipientIds.includes(goalOwner.id) ? [index] : [],
    );
    if (indexes.length > 0 && recipientIds.length > 0) {
      questions.remove(indexes);
      showToast(t('pulseForm.removedToast', { count: indexes.length }));
    }
  }

  return (
    <Screen
      header={header}
      footer={
        <SubmitFooter
          error={footerError}
          label={submitLabel}
          isBusy={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <ScreenScroll isForm>
        {renderIntro(form.control)}
        <RecipientsField
          control={form.control}
          reports={reports}
          onChosen={removeUnaddressedQuestions}
        />
        <QuestionsField control={form.control} questions={questions} />
      </ScreenScroll>
      <DiscardGuard
        hasChanges={form.formState.isDirty}
        isSaved={isSaved || isDeleted}
      />
    </Screen>
  );
}
