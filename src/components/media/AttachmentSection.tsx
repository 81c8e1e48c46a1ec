import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type TaskRead, useGetTaskQuery } from '../../api/generated';
import { useServices } from '../../context/ServicesContext';
import { describeError } from '../../i18n/describeError';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { writeDismissed } from '../../store/queueSlice';
import { selectUploadsByTaskId } from '../../store/taskSelectors';
import {
  attachPickedFile,
  MAX_ATTACHMENTS_PER_TASK,
} from '../../usecases/attachments';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { Column } from '../ui/Stack';
import { AttachmentTiles } from './AttachmentTiles';
import { Tile, TileGrid } from './Tile';
import { UploadTile } from './UploadTile';

const PROCESSING_POLL_INTERVAL_MS = 3_000;

export function AttachmentSection({ task }: { task: TaskRead }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { camera, openSystemSettings } = useServices();
  const uploads =
    useAppSelector(state => selectUploadsByTaskId(state)[task.id]) ?? [];
  const [isCameraRefused, setIsCameraRefused] = useState(false);
  const [isPicking, setIsPicking] = useState(false);
  const [pickError, setPickError] = useState<unknown>();

  // Managers further up can attach a photo, but receive no event when it is ready.
  useGetTaskQuery(
    { taskId: task.id },
    {
      skip: !task.attachments.some(({ status }) => status === 'processing'),
      pollingInterval: PROCESSING_POLL_INTERVAL_MS,
    },
  );

  const pendingUploads = uploads.filter(
    ({ rejection, payload }) =>
      !rejection &&
      !task.attachments.some(({ id }) => id === payload.attachmentId),
  );
  const count = task.attachments.length + pendingUploads.length;
  const canAdd = task.permissions.canAttach && count < MAX_ATTACHMENTS_PER_TASK;

  async function openCamera() {
    const isGranted = await camera.requestPermission();
    setIsCameraRefused(!isGranted);
    if (isGranted) {
      navigation.navigate('Camera', {
        task: { id: task.id, title: task.title },
      });
    }
  }

  async function pickFile() {
    setPickError(undefined);
    setIsPicking(true);
    await dispatch(attachPickedFile(task)).catch(setPickError);
    setIsPicking(false);
  }

  if (count === 0 && !canAdd) {
    return null;
  }
  return (
    <Section
      title={t('attachments.title')}
      count={
        count &&
        t('attachments.countOfMax', {
          number: count,
          max: MAX_ATTACHMENTS_PER_TASK,
        })
      }
    >
      <Column gap="sm">
        {isCameraRefused && (
          <Notice
            tone="warning"
            icon="camera-off-outline"
            message={t('camera.permissionRefused')}
            action={{
              label: t('common.systemSettings'),
              onPress: openSystemSettings,
            }}
          />
        )}
        {pickError ? <Notice message={describeError(pickError)} /> : null}
        {uploads.map(
          ({ id, rejection, payload }) =>
            rejection && (
              <Notice
                key={id}
                message={t('attachments.rejected', {
                  fileName: payload.fileName,
                  reason: describeError(rejection),
                })}
                action={{
                  label: t('sync.dismiss'),
                  onPress: () => dispatch(writeDismissed(id)),
                }}
              />
            ),
        )}
        <TileGrid>
          <AttachmentTiles attachments={task.attachments} />
          {pendingUploads.map(write => (
            <UploadTile key={write.id} write={write} />
          ))}
          {canAdd && (
            <>
              <Tile
                isDashed
                icon="camera-outline"
                label={t('attachments.takePhoto')}
                onPress={openCamera}
              />
              <Tile
                isDashed
                icon="paperclip"
                label={t('attachments.attachFile')}
                isBusy={isPicking}
                onPress={pickFile}
              />
            </>
          )}
        </TileGrid>
      </Column>
    </Section>
  );
}
