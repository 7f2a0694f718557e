import type { UseInstall } from './types';

/** A phone's app is installed and updated by its store. */
export const useInstall: UseInstall = () => null;
