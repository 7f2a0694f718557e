/** The app's one log, which stays on the device. `what` says what failed and quotes no record. */
export const logError = (what: string, error: unknown): void =>
  console.warn(what, error);
