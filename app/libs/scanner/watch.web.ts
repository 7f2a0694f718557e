import { prepareZXingModule } from 'zxing-wasm/reader';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';

import { decode } from './decode';
import type { CameraViewProps } from './types';

const PAUSE_MS = 120;

/** Decodes a playing video's frames until the signal aborts. */
export const watch = async (
  video: HTMLVideoElement,
  onScan: CameraViewProps['onScan'],
  signal: AbortSignal,
): Promise<void> => {
  // New overrides make zxing load afresh, so a failed download is not remembered.
  await prepareZXingModule({
    overrides: { locateFile: () => wasmUrl },
    fireImmediately: true,
  });
  const canvas = document.createElement('canvas');
  const context = canvas.getContext('2d', { willReadFrequently: true });

  while (context && !signal.aborted) {
    const { videoWidth: width, videoHeight: height } = video;
    if (width > 0) {
      Object.assign(canvas, { width, height });
      context.drawImage(video, 0, 0);
      const scans = await decode(context.getImageData(0, 0, width, height));
      if (!signal.aborted) {
        scans.forEach(scan => onScan(scan));
      }
    }
    await new Promise(resolve => setTimeout(resolve, PAUSE_MS));
  }
};
