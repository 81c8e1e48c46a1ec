import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AttachmentRead } from '../../api/generated';
import { useAttachmentUri } from '../../hooks/useAttachmentUri';
import { showErrorToast } from '../../hooks/useOnlineAction';
import { useAppDispatch } from '../../store/hooks';
import { openDocument } from '../../usecases/attachments';
import { showToast } from '../../utils/toasts';
import { MenuSheet } from '../ui/MenuSheet';
import { Text } from '../ui/Text';
import { DeleteAttachmentSheet } from './DeleteAttachmentSheet';
import { getFileIcon, Tile } from './Tile';

function PhotoTile({
  photo,
  photos,
}: {
  photo: AttachmentRead;
  photos: AttachmentRead[];
}) {
  const navigation = useNavigation();
  const { uri } = useAttachmentUri(photo, 'thumbnail');
  return (
    <Tile
      icon="image-outline"
      label={photo.fileName}
      imageUri={uri}
      onPress={() =>
        navigation.navigate('PhotoViewer', {
          photos,
          initialIndex: photos.indexOf(photo),
        })
      }
    />
  );
}

/** A document, or a photo that the server has not prepared. */
function FileTile({ attachment }: { attachment: AttachmentRead }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [openSheet, setOpenSheet] = useState<'menu' | 'delete'>();
  const [isOpening, setIsOpening] = useState(false);
  const { fileName, mime, status, permissions } = attachment;
  const closeSheet = () => setOpenSheet(undefined);

  async function openFile() {
    if (status !== 'ready') {
      return showToast(t(`errors.attachment_${status}`));
    }
    setIsOpening(true);
    await dispatch(openDocument(attachment)).catch(showErrorToast);
    setIsOpening(false);
  }

  return (
    <>
      <Tile
        icon={getFileIcon(mime)}
        label={fileName}
        isBusy={isOpening}
        status={
          status !== 'ready' && (
            <Text
              variant="tab"
              color={status === 'failed' ? 'danger' : 'neutral'}
            >
              {t(`attachments.statuses.${status}`)}
            </Text>
          )
        }
        onPress={permissions.canDelete ? () => setOpenSheet('menu') : openFile}
      />
      {openSheet === 'menu' && (
        <MenuSheet
          title={fileName}
          onClose={closeSheet}
          items={[
            {
              icon: 'open-in-new',
              label: t('attachments.open'),
              onPress: openFile,
            },
            {
              icon: 'trash-can-outline',
              label: t('attachments.delete'),
              isDestructive: true,
              onPress: () => setOpenSheet('delete'),
            },
          ]}
        />
      )}
      {openSheet === 'delete' && (
        <DeleteAttachmentSheet
          attachment={attachment}
          onDeleted={closeSheet}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

/** The tiles of stored attachments, for a TileGrid. */
export function AttachmentTiles({
  attachments,
}: {
  attachments: AttachmentRead[];
}) {
  const photos = attachments.filter(({ thumbnailUrl }) => thumbnailUrl);
  return attachments.map(attachment =>
    attachment.thumbnailUrl ? (
      <PhotoTile key={attachment.id} photo={attachment} photos={photos} />
    ) : (
      <FileTile key={attachment.id} attachment={attachment} />
    ),
  );
}
