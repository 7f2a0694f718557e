import type { ComponentType } from 'react';

import type { Scan } from '@domain/pantry/scan';

/** `unavailable` is a camera that is missing, busy or broken. */
export type CameraFailure = 'denied' | 'unavailable';

export type CameraViewProps = {
  /** Called for every frame that shows a code. */
  onScan: (scan: Scan) => void;
  onFailure: (failure: CameraFailure) => void;
};

export type Scanner = {
  /** Asks for the camera, fills its parent, and runs for as long as it is mounted. */
  CameraView: ComponentType<CameraViewProps>;
  /** False where an app cannot open them: in a browser. */
  openCameraSettings: () => Promise<boolean>;
};
