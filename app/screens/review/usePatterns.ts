import { useCallback } from 'react';

import type { Day } from '@domain/dates/days';
import { type Findings, findPatterns } from '@domain/patterns/find';
import { useLedger } from '@hooks/useLedger';
import { useViewer } from '@hooks/useViewer';

import { useLater } from '@hooks/useLater';

/** The patterns as they stood on a day, today unless given. Undefined while they are sought. */
export const usePatterns = (day?: Day): Findings | undefined => {
  const ledger = useLedger();
  const viewer = useViewer();
  return useLater(
    useCallback(
      () => findPatterns(ledger, { ...viewer, today: day ?? viewer.today }),
      [ledger, viewer, day],
    ),
  );
};
