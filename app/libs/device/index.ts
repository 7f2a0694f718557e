import { getCountry, getCurrencies } from 'react-native-localize';

import { regionOf, type Region } from './region';

export const deviceRegion = (): Region =>
  regionOf(getCountry(), getCurrencies());
