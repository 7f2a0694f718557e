import type { Weekday } from '@domain/dates/days';
import { isCurrency } from '@domain/money/currency';

/** What the device's region suggests until the user chooses. */
export type Region = { currency: string; weekStart: Weekday };

export type DeviceRegion = () => Region;

/** Where the week does not start on Monday, from Unicode CLDR 48. Hermes has no `Intl.Locale`. */
const WEEK_STARTS: [Weekday, string][] = [
  [
    0,
    'AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN IS JM JP KE KH KR LA MH ' +
      'MM MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW',
  ],
  [5, 'MV'],
  [6, 'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY'],
];

export const regionOf = (country: string, currencies: string[]): Region => ({
  currency: currencies.find(isCurrency) ?? 'USD',
  weekStart:
    WEEK_STARTS.find(([, list]) => list.split(' ').includes(country))?.[0] ?? 1,
});
