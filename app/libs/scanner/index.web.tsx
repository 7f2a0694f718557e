import { type CSSProperties, useEffect, useEffectEvent, useRef } from 'react';

import type { CameraViewProps, Scanner } from './types';

const FILL: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

const run = async (
  video: HTMLVideoElement,
  onScan: CameraViewProps['onScan'],
  signal: AbortSignal,
): Promise<void> => {
  const stream = await navigator.mediaDevices.getUserMedia({
    video: { facingMode: 'environment', width: { ideal: 1280 } },
  });
  try {
    if (!signal.aborted) {
      video.srcObject = stream;
      const { watch } = await import('./watch.web');
      await watch(video, onScan, signal);
    }
  } finally {
    stream.getTracks().forEach(track => track.stop());
  }
};

export const CameraView: Scanner['CameraView'] = ({ onScan, onFailure }) => {
  const video = useRef<HTMLVideoElement>(null);
  const handleScan = useEffectEvent(onScan);
  const handleFailure = useEffectEvent(onFailure);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    if (video.current) {
      run(video.current, scan => handleScan(scan), signal).catch(
        (error: Error) => {
          if (!signal.aborted) {
            handleFailure(
              error.name === 'NotAllowedError' ? 'denied' : 'unavailable',
            );
          }
        },
      );
    }
    return () => controller.abort();
  }, []);

  return <video ref={video} autoPlay muted playsInline style={FILL} />;
};

export const openCameraSettings: Scanner['openCameraSettings'] = async () =>
  false;
