import {
  type ComponentType,
  type Ref,
  useEffect,
  useImperativeHandle,
} from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  useCameraDevice,
  usePhotoOutput,
  VisionCamera,
} from 'react-native-vision-camera';

import { toFileUri } from '../utils/files';

export interface ViewfinderHandle {
  /** Returns the URI of a temporary JPEG file. */
  capturePhoto(isFlashOn: boolean): Promise<string>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  isActive: boolean;
  onReady(features: { hasFlash: boolean }): void;
  onError(): void;
}

export interface CameraService {
  /** Shows the system prompt unless the user has already decided. */
  requestPermission(): Promise<boolean>;
  /** Render it only after the permission is granted. */
  Viewfinder: ComponentType<ViewfinderProps>;
}

/** `useCameraDevice` is undefined both while cameras are listed and when there is none. */
const DEVICE_TIMEOUT_MS = 5_000;

function Viewfinder({ ref, isActive, onReady, onError }: ViewfinderProps) {
  const device = useCameraDevice('back');
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });

  useImperativeHandle(ref, () => ({
    async capturePhoto(isFlashOn) {
      const { filePath } = await photoOutput.capturePhotoToFile(
        { flashMode: isFlashOn ? 'on' : 'off' },
        {},
      );
      return toFileUri(filePath);
    },
  }));
  useEffect(() => {
    if (!device) {
      const timer = setTimeout(onError, DEVICE_TIMEOUT_MS);
      return () => clearTimeout(timer);
    }
  }, [device, onError]);

  return (
    device && (
      <Camera
        device={device}
        outputs={[photoOutput]}
        isActive={isActive}
        resizeMode="contain"
        enableNativeZoomGesture
        enableNativeTapToFocusGesture={device.supportsFocusMetering}
        onStarted={() => onReady({ hasFlash: device.hasFlash })}
        onError={onError}
        style={StyleSheet.absoluteFill}
      />
    )
  );
}

export const nativeCamera: CameraService = {
  requestPermission: async () =>
    VisionCamera.cameraPermissionStatus === 'authorized' ||
    VisionCamera.requestCameraPermission(),
  Viewfinder,
};
