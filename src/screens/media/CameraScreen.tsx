import { useIsFocused } from '@react-navigation/native';
import dayjs from 'dayjs';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

import { MediaScreen } from '../../components/media/MediaScreen';
import { ShutterButton } from '../../components/media/ShutterButton';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { contentStyles } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Column, Row } from '../../components/ui/Stack';
import { useServices } from '../../context/ServicesContext';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import { showErrorToast } from '../../hooks/useOnlineAction';
import type { ScreenProps } from '../../navigation/routes';
import type { ViewfinderHandle } from '../../services/camera';
import { useAppDispatch } from '../../store/hooks';
import { attachFile } from '../../usecases/attachments';
import { showToast } from '../../utils/toasts';

interface CaptureStepProps {
  title: string;
  onCapture(uri: string): void;
  onClose(): void;
}

function CaptureStep({ title, onCapture, onClose }: CaptureStepProps) {
  const { t } = useTranslation();
  const { camera, haptics } = useServices();
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const [features, setFeatures] = useState<{ hasFlash: boolean }>();
  const [hasFailed, setHasFailed] = useState(false);
  const [isFlashOn, setIsFlashOn] = useState(false);
  const [isCapturing, setIsCapturing] = useState(false);
  const handleError = useCallback(() => setHasFailed(true), []);

  async function capturePhoto() {
    setIsCapturing(true);
    haptics.playTick();
    await viewfinderRef.current
      ?.capturePhoto(isFlashOn)
      .then(onCapture, () => showToast(t('camera.captureFailed')));
    setIsCapturing(false);
  }

  if (hasFailed) {
    return (
      <MediaScreen header={<ScreenHeader title={title} />}>
        <Column fill justify="center" style={contentStyles.page}>
          <EmptyState
            icon="camera-off-outline"
            title={t('camera.unavailable')}
            message={t('camera.unavailableHint')}
            action={{ label: t('common.goBack'), onPress: onClose }}
          />
        </Column>
      </MediaScreen>
    );
  }
  return (
    <MediaScreen
      header={
        <ScreenHeader title={title}>
          {features?.hasFlash && (
            <IconButton
              icon={isFlashOn ? 'flash' : 'flash-off'}
              label={
                isFlashOn ? t('camera.turnFlashOff') : t('camera.turnFlashOn')
              }
              onPress={() => setIsFlashOn(!isFlashOn)}
            />
          )}
        </ScreenHeader>
      }
      footer={
        <Row fill justify="center">
          <ShutterButton
            disabled={!features || isCapturing}
            onPress={capturePhoto}
          />
        </Row>
      }
    >
      <camera.Viewfinder
        ref={viewfinderRef}
        isActive={isFocused && isAppActive}
        onReady={setFeatures}
        onError={handleError}
      />
    </MediaScreen>
  );
}

/** Opens only after the camera permission is granted. */
export function CameraScreen({ route, navigation }: ScreenProps<'Camera'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { task } = route.params;
  const [photoUri, setPhotoUri] = useState<string>();
  const [isSaving, setIsSaving] = useState(false);

  async function attachPhoto(uri: string) {
    const fileName = `${dayjs().format('YYYY-MM-DD-HHmmss')}.jpg`;
    setIsSaving(true);
    try {
      await dispatch(attachFile(task, { uri, fileName, mime: 'image/jpeg' }));
      navigation.goBack();
    } catch (error) {
      showErrorToast(error);
      setIsSaving(false);
    }
  }

  if (!photoUri) {
    return (
      <CaptureStep
        title={task.title}
        onCapture={setPhotoUri}
        onClose={navigation.goBack}
      />
    );
  }
  return (
    <MediaScreen
      header={<ScreenHeader title={task.title} />}
      footer={
        <>
          <Button
            fill
            variant="secondary"
            label={t('camera.retake')}
            disabled={isSaving}
            onPress={() => setPhotoUri(undefined)}
          />
          <Button
            fill
            icon="check"
            label={t('camera.usePhoto')}
            isBusy={isSaving}
            onPress={() => attachPhoto(photoUri)}
          />
        </>
      }
    >
      <Image
        accessible
        aria-label={t('camera.preview')}
        source={{ uri: photoUri }}
        resizeMode="contain"
        style={StyleSheet.absoluteFill}
      />
    </MediaScreen>
  );
}
