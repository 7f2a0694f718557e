import { Platform } from 'react-native';

import type { LinkingOptions } from '@react-navigation/native';

import type { StackParams } from './types';

/**
 * Makes the browser's Back button go back a screen. The address stays the app's own,
 * since parameters hold users' text, and a reload opens Log.
 */
export const linking: LinkingOptions<StackParams> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  getPathFromState: () => '/app/',
  getStateFromPath: () => undefined,
};
