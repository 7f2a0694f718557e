export type Serial = <T>(job: () => Promise<T> | T) => Promise<T>;

/** Runs jobs one at a time, in the order given. */
export const createSerial = (): Serial => {
  let last: Promise<unknown> = Promise.resolve();
  return job => {
    const result = last.then(job);
    // The caller gets the error through `result`.
    last = result.catch(() => undefined);
    return result;
  };
};
