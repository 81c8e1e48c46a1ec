import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { AttachmentRead } from '../../api/generated';
import { DeleteAttachmentSheet } from '../../components/media/DeleteAttachmentSheet';
import { MediaScreen } from '../../components/media/MediaScreen';
import { ZoomablePhoto } from '../../components/media/ZoomablePhoto';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { contentStyles } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Column } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useAttachmentUri } from '../../hooks/useAttachmentUri';
import { formatTimestamp } from '../../i18n/formatDates';
import type { ScreenProps } from '../../navigation/routes';

/** Shows the cached thumbnail until the full photo has arrived. */
function Photo({ photo }: { photo: AttachmentRead }) {
  const { t } = useTranslation();
  const thumbnail = useAttachmentUri(photo, 'thumbnail');
  const file = useAttachmentUri(photo, 'file');
  const uri = file.uri ?? thumbnail.uri;
  if (uri && !file.hasFailed) {
    return <ZoomablePhoto uri={uri} label={photo.fileName} />;
  }
  return (
    <Column fill justify="center" style={contentStyles.page}>
      {file.hasFailed ? (
        <EmptyState
          icon="image-off-outline"
          title={t('viewer.loadFailed')}
          message={t('states.errorMessage')}
          action={{ label: t('common.tryAgain'), onPress: file.retryDownload }}
        />
      ) : (
        <ActivityIndicator aria-label={t('common.loading')} />
      )}
    </Column>
  );
}

export function PhotoViewerScreen({
  route,
  navigation,
}: ScreenProps<'PhotoViewer'>) {
  const { t } = useTranslation();
  const { photos, initialIndex } = route.params;
  const [index, setIndex] = useState(initialIndex);
  const [isDeleting, setIsDeleting] = useState(false);
  const photo = photos[index]!;
  const hasSeveral = photos.length > 1;

  return (
    <MediaScreen
      header={
        <ScreenHeader
          title={
            hasSeveral
              ? t('viewer.position', {
                  number: index + 1,
                  total: photos.length,
                })
              : t('viewer.title')
          }
        >
          {photo.permissions.canDelete && (
            <IconButton
              icon="trash-can-outline"
              label={t('attachments.delete')}
              onPress={() => setIsDeleting(true)}
            />
          )}
        </ScreenHeader>
      }
      footer={
        <>
          {hasSeveral && (
            <IconButton
              icon="arrow-left"
              label={t('viewer.previous')}
              disabled={index === 0}
              onPress={() => setIndex(index - 1)}
            />
          )}
          <Column fill>
            <Text variant="label" centered>
              {photo.uploader.displayName}
            </Text>
            <Text variant="meta" centered>
              {formatTimestamp(photo.createdAt)}
            </Text>
          </Column>
          {hasSeveral && (
            <IconButton
              icon="arrow-right"
              label={t('viewer.next')}
              disabled={index === photos.length - 1}
              onPress={() => setIndex(index + 1)}
            />
          )}
        </>
      }
    >
      <Photo key={photo.id} photo={photo} />
      {isDeleting && (
        <DeleteAttachmentSheet
          attachment={photo}
          onDeleted={navigation.goBack}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </MediaScreen>
  );
}
