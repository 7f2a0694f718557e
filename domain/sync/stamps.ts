const FIRST_REAL_STAMP = Date.UTC(1971, 0, 1);

/** What the app writes by itself is stamped counting up from 1970, so that real work beats it. */
export const isDerivedStamp = (time: number): boolean =>
  time < FIRST_REAL_STAMP;
