import { remember } from './ledger/table';

/** Computes once for each text, and keeps every result for as long as it is itself kept. */
export const rememberByText = <Result>(
  compute: (text: string) => Result,
): ((text: string) => Result) => {
  const results = new Map<string, Result>();
  return text => {
    let result = results.get(text);
    if (result === undefined && !results.has(text)) {
      result = compute(text);
      results.set(text, result);
    }
    return result as Result;
  };
};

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
