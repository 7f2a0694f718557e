/** How many minutes a zone's clocks are ahead of UTC at an instant. */
export type Zone = (instant: number) => number;

/** The zone that `Date` works in. */
export const engineZone: Zone = instant =>
  -Math.round(new Date(instant).getTimezoneOffset());

let deviceZone = engineZone;

/** For an engine whose `Date` does not follow the device into another zone. */
export const setDeviceZone = (zone: Zone): void => {
  deviceZone = zone;
};

export const offsetAt: Zone = instant => deviceZone(instant);
