import { getCountry, getCurrencies } from 'react-native-localize';

import { CURRENCIES } from '@domain/money/currency';

import { type DeviceRegion, regionOf } from './region';

/** Browsers often name a bare language, such as `ja`, which react-native-localize takes for the US. */
export const deviceRegion: DeviceRegion = () => {
  const locale = new Intl.Locale(navigator.language);
  const likely = locale.maximize().region;
  if (locale.region || !likely) {
    return regionOf(getCountry(), getCurrencies());
  }
  // A national currency's code starts with its country's. Most homelands without one use the euro.
  const national = CURRENCIES.filter(code => code.startsWith(likely));
  return regionOf(likely, [...national, 'EUR']);
};
