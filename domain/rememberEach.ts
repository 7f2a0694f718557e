import { remember } from './ledger/table';

/** Like `remember`, for each set of further arguments. */
export const rememberEach = <
  Source extends object,
  Keys extends string[],
  Result,
>(
  compute: (source: Source, ...keys: Keys) => Result,
): ((source: Source, ...keys: Keys) => Result) => {
  const resultsOf = remember(() => new Map<string, Result>());
  return (source, ...keys) => {
    const results = resultsOf(source);
    const key = keys.join();
    if (!results.has(key)) {
      results.set(key, compute(source, ...keys));
    }
    return results.get(key) as Result;
  };
};
