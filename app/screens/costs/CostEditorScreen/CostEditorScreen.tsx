import { type ReactNode, useState } from 'react';

import { Gone } from '@components';
import { lockOf } from '@domain/ledger/links';
import { findRecord } from '@domain/ledger/table';
import { useLedger } from '@hooks/useLedger';
import { useViewer } from '@hooks/useViewer';
import type { ScreenProps } from '@routes/types';

import { CostForm } from './CostForm';
import { LockedCost } from './LockedCost';

export const CostEditorScreen = ({
  route: { params },
}: ScreenProps<'CostEditor'>): ReactNode => {
  const ledger = useLedger();
  const { userId } = useViewer();
  const cost = findRecord(ledger.costs, params?.id);
  // Decided once: a form that is open keeps what was typed, and Save says what changed.
  const [opened] = useState(() => ({
    isGone: params?.id !== undefined && !cost && !params.draft,
    lock: cost && !params?.draft ? lockOf(ledger, userId, cost) : null,
  }));

  if (opened.isGone || (opened.lock && !cost)) {
    return <Gone />;
  }
  const lock = opened.lock && cost && lockOf(ledger, userId, cost);
  return lock && cost ? (
    <LockedCost cost={cost} lock={lock} />
  ) : (
    <CostForm cost={cost} draft={params?.draft} rhythm={params?.rhythm} />
  );
};
