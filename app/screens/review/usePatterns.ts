import { useCallback } from 'react';

import type { Day } from '@domain/dates/days';
import { type Findings, findPatterns } from '@domain/patterns/find';
import { useLater } from '@hooks/useLater';
import { useLedger } from '@hooks/useLedger';
import { useViewer } from '@hooks/useViewer';

/** The patterns as they stood on a day. Undefined while they are sought. */
export const usePatterns = (today: Day): Findings | undefined => {
  const ledger = useLedger();
  const viewer = useViewer();
  return useLater(
    useCallback(
      () => findPatterns(ledger, { ...viewer, today }),
      [ledger, viewer, today],
    ),
  );
};
