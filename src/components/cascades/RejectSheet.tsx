import { zodResolver } from '@hookform/resolvers/zod';
import { t } from 'i18next';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { MAX_COMMENT_LENGTH } from '../../config/limits';
import { useOnlineSubmit } from '../../hooks/useOnlineSubmit';
import { buildRequiredText } from '../../utils/formRules';
import { Button } from '../ui/Button';
import { TextField } from '../ui/Field';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';

const schema = z.object({
  comment: buildRequiredText(MAX_COMMENT_LENGTH, () =>
    t('approvals.commentMissing'),
  ),
});

interface RejectSheetProps {
  ownerName: string;
  onReject(comment: string): Promise<void>;
  onClose(): void;
}

export function RejectSheet({
  ownerName,
  onReject,
  onClose,
}: RejectSheetProps) {
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { comment: '' },
  });
  const { submitForm, isSubmitting, formError } = useOnlineSubmit(
    form,
    ({ comment }) => onReject(comment),
  );
  return (
    <Sheet
      title={t('approvals.rejectTitle')}
      subtitle={t('approvals.rejectHint', { name: ownerName })}
      hasTypedText={form.formState.isDirty}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="comment"
        label={t('approvals.comment')}
        placeholder={t('approvals.commentPlaceholder')}
        multiline
      />
      {formError ? <Notice message={formError} /> : null}
      <Button
        variant="danger"
        label={t('approvals.rejectSubmit')}
        isBusy={isSubmitting}
        onPress={submitForm}
      />
    </Sheet>
  );
}
