import { useSyncExternalStore } from 'react';

import type { UseInstall } from './types';
import { installStep, onInstallStep } from './worker.web';

export const useInstall: UseInstall = () =>
  useSyncExternalStore(onInstallStep, installStep);
