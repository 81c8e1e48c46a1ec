import { useTranslation } from 'react-i18next';

import type { AttachmentRead } from '../../api/generated';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { useAppDispatch } from '../../store/hooks';
import { deleteAttachment } from '../../usecases/attachments';
import { showToast } from '../../utils/toasts';
import { ConfirmSheet } from '../ui/ConfirmSheet';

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
  const [runAction, isRunning] = useOnlineAction();

  async function deleteAndClose() {
    await dispatch(deleteAttachment(attachment));
    onDeleted();
    showToast(t('attachments.deletedToast'));
  }

  return (
    <ConfirmSheet
      title={t('attachments.deleteTitle')}
      message={t('attachments.deleteMessage', {
        fileName: attachment.fileName,
      })}
      confirmLabel={t('common.delete')}
      isBusy={isRunning}
      onConfirm={() => runAction(deleteAndClose)}
      onClose={onClose}
    />
  );
}
