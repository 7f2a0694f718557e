import { logError } from '@libs/log';

import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useSyncExternalStore,
} from 'react';
import { AppState, Linking, StyleSheet } from 'react-native';

import { Camera, useCameraPermission } from 'react-native-vision-camera';

import type { CameraViewProps, Scanner } from './types';
import { useCodeOutput } from './useCodeOutput';

const watchAppState = (listener: () => void): (() => void) => {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
};

const isInFront = (): boolean => AppState.currentState === 'active';

const Preview = ({ onScan, onFailure }: CameraViewProps): ReactElement => {
  const isActive = useSyncExternalStore(watchAppState, isInFront);
  const onError = (): void => onFailure('unavailable');
  const output = useCodeOutput(onScan, onError);

  return (
    <Camera
      isActive={isActive}
      device="back"
      outputs={[output]}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
};

export const CameraView: Scanner['CameraView'] = props => {
  const { hasPermission, canRequestPermission, requestPermission } =
    useCameraPermission();

  // Android may still allow asking after a refusal, so the answer decides, not the status.
  const ask = useEffectEvent(async () => {
    if (hasPermission) {
      return;
    }
    const isAllowed =
      canRequestPermission &&
      (await requestPermission().catch(error =>
        logError('The camera could not be asked for', error),
      ));
    if (!isAllowed) {
      props.onFailure('denied');
    }
  });

  useEffect(() => {
    ask();
  }, []);

  return hasPermission ? <Preview {...props} /> : null;
};

export const openCameraSettings: Scanner['openCameraSettings'] = () =>
  Linking.openSettings().then(
    () => true,
    () => false,
  );
