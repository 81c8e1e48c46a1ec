import { useTranslation } from 'react-i18next';

import type { AttachmentRead } from '../../api/generated';
import { useAppDispatch } from '../../store/hooks';
import { deleteAttachment } from '../../usecases/attachments';
import { showToast } from '../../utils/toasts';
import { OnlineConfirmSheet } from '../ui/ConfirmSheet';

interface DeleteAttachmentSheetProps {
  attachment: AttachmentRead;
  onDeleted(): void;
  onClose(): void;
}

export function DeleteAttachmentSheet({
  attachment,
  onDeleted,
  onClose,
}: DeleteAttachmentSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  async function deleteAndClose() {
    await dispatch(deleteAttachment(attachment));
    onDeleted();
    showToast(t('attachments.deletedToast'));
  }

  return (
    <OnlineConfirmSheet
      title={t('attachments.deleteTitle')}
      message={t('attachments.deleteMessage', {
        fileName: attachment.fileName,
      })}
      confirmLabel={t('common.delete')}
      onConfirm={deleteAndClose}
      onClose={onClose}
    />
  );
}
