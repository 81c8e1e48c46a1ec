import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';

import type { CameraService, ViewfinderProps } from '../../src/services/camera';

const VIDEO_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
} as const;

function openStream(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({
    video: { facingMode: 'environment' },
  });
}

function closeStream(stream: MediaStream): void {
  stream.getTracks().forEach(track => track.stop());
}

async function captureFrame(video: HTMLVideoElement): Promise<string> {
  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
  canvas.getContext('2d')!.drawImage(video, 0, 0);
  return URL.createObjectURL(
    await canvas.convertToBlob({ type: 'image/jpeg' }),
  );
}

function Viewfinder({ ref, isActive, onReady, onError }: ViewfinderProps) {
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportError = useEffectEvent(onError);
  useImperativeHandle(ref, () => ({
    capturePhoto: () => captureFrame(videoRef.current!),
  }));
  useEffect(() => {
    if (isActive) {
      const video = videoRef.current!;
      const streamPromise = openStream();
      streamPromise.then(
        stream => (video.srcObject = stream),
        () => reportError(),
      );
      return () => {
        streamPromise.then(closeStream, () => undefined);
      };
    }
  }, [isActive]);

  return (
    <video
      ref={videoRef}
      autoPlay
      muted
      onPlaying={() => onReady({ hasFlash: false })}
      style={VIDEO_STYLE}
    />
  );
}

export const browserCamera: CameraService = {
  requestPermission: () =>
    openStream()
      .then(closeStream)
      .then(
        () => true,
        () => false,
      ),
  Viewfinder,
};
