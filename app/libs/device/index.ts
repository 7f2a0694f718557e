import { getCountry, getCurrencies } from 'react-native-localize';

import { type DeviceRegion, regionOf } from './region';

export const deviceRegion: DeviceRegion = () =>
  regionOf(getCountry(), getCurrencies());
