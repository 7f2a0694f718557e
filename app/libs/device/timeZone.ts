import { getTimeZone } from 'react-native-localize';

import { engineZone, setDeviceZone, type Zone } from '@domain/dates/zone';

/** Unlike `Date`, a new formatter asks the system for its zone. */
const zoneOfNewFormatter = (): Zone => {
  const clock = new Intl.DateTimeFormat('en-US', {
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  });
  return instant => {
    const text = clock.format(instant);
    const [month, day, year, hour, minute] = text.split(/\D+/).map(Number);
    // iOS lets its 24-hour setting overrule the locale.
    const hours = /[AP]M/.test(text)
      ? (hour % 12) + (text.includes('PM') ? 12 : 0)
      : hour;
    return (
      Date.UTC(year, month - 1, day, hours, minute) / 60_000 -
      Math.floor(instant / 60_000)
    );
  };
};

/** Hermes keeps the zone in which it started, so after a flight `Date` has the wrong local time. */
export const followTimeZone = (): void => {
  let name = getTimeZone();
  let zone = engineZone;
  setDeviceZone(instant => {
    if (name !== getTimeZone()) {
      name = getTimeZone();
      zone = zoneOfNewFormatter();
    }
    return zone(instant);
  });
};
