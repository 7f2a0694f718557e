import NetInfo from '@react-native-community/netinfo';

import type { OnReconnect } from './types';

// By default NetInfo probes a Google address. The app talks to the user's server alone.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const onReconnect: OnReconnect = listener =>
  NetInfo.addEventListener(({ isConnected }) => isConnected && listener());
