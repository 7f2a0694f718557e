import { useEffect, useState } from 'react';

import type * as phone from './useSignedInCode';

const load = (): Promise<phone.SignedInCode> =>
  import('./SignedIn').then(
    ({ SignedIn }) => ({ SignedIn }),
    // A browser remembers a failed import until the page is loaded again.
    () => ({ retry: () => location.reload() }),
  );

/** An installed app has the code at hand, so it is read while the records are. */
let loading = navigator.serviceWorker?.controller ? load() : undefined;

/** Not `React.lazy`, since Suspense holds its content back for 300 ms. */
export const useSignedInCode: typeof phone.useSignedInCode = isWanted => {
  const [code, setCode] = useState<phone.SignedInCode>({});
  useEffect(() => {
    const start = (): void => {
      (loading ??= load()).then(setCode);
    };
    if (isWanted || loading) {
      return start();
    }
    // It arrives while the sign-in form is being filled in.
    addEventListener('focusin', start, { once: true });
    return () => removeEventListener('focusin', start);
  }, [isWanted]);
  return code;
};
