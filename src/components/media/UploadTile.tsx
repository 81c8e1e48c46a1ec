import { useEffect, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Bar } from 'react-native-progress';

import { useServices } from '../../context/ServicesContext';
import { useAppDispatch } from '../../store/hooks';
import { writeDismissed } from '../../store/queueSlice';
import {
  getUploadProgress,
  subscribeToUploadProgress,
} from '../../sync/uploadProgress';
import type { QueuedWrite } from '../../sync/writeTypes';
import { sizes, spacing } from '../../theme/theme';
import { useTheme } from '../../theme/useTheme';
import { showToast } from '../../utils/toasts';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Text } from '../ui/Text';
import { getFileIcon, Tile } from './Tile';

/** A queued upload, which can be removed while it waits. */
export function UploadTile({
  write,
}: {
  write: QueuedWrite<'uploadAttachment'>;
}) {
  const { t } = useTranslation();
  const { tones, colors } = useTheme();
  const { uploadStore } = useServices();
  const dispatch = useAppDispatch();
  const { attachmentId, fileKey, fileName, mime } = write.payload;
  const fraction = useSyncExternalStore(subscribeToUploadProgress, () =>
    getUploadProgress(attachmentId),
  );
  const [imageUri, setImageUri] = useState<string | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const isWaiting = fraction === undefined;
  const statusLabel = isWaiting
    ? t('attachments.waiting')
    : t('attachments.uploading', { fraction });

  useEffect(() => {
    if (mime.startsWith('image/')) {
      uploadStore.findFileUri(fileKey).then(setImageUri);
    }
  }, [uploadStore, fileKey, mime]);

  return (
    <>
      <Tile
        icon={getFileIcon(mime)}
        label={fileName}
        accessibilityLabel={`${fileName}, ${statusLabel}`}
        imageUri={imageUri ?? undefined}
        status={
          isWaiting ? (
            <Text variant="tab" color="neutral">
              {statusLabel}
            </Text>
          ) : (
            <Bar
              progress={fraction}
              width={null}
              height={sizes.bar}
              borderWidth={0}
              color={tones.primary.solid}
              unfilledColor={colors.page}
              style={styles.bar}
            />
          )
        }
        onPress={() =>
          isWaiting ? setIsConfirming(true) : showToast(statusLabel)
        }
      />
      {isConfirming && isWaiting && (
        <ConfirmSheet
          title={t('attachments.removeTitle')}
          message={t('attachments.removeMessage', { fileName })}
          confirmLabel={t('attachments.remove')}
          onConfirm={() => dispatch(writeDismissed(write.id))}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { alignSelf: 'stretch', margin: spacing.xs },
});
