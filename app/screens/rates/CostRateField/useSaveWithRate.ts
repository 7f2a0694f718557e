import { useState } from 'react';

import type { Draft } from '@domain/entities';
import type { Cost } from '@domain/entities/cost';
import { placeRate } from '@domain/rates/changes';
import { useLedger } from '@hooks/useLedger';
import {
  type SaveResult,
  type Saving,
  useRecordWriter,
} from '@hooks/useRecordWriter';
import { useViewer } from '@hooks/useViewer';

/** Saves a cost whose `rate` is the one that its editor showed, and keeps that rate where it belongs. */
export const useSaveWithRate = (
  stored: Cost | undefined,
): ((draft: Draft<'costs'>, along?: Saving[]) => Promise<SaveResult<Cost>>) => {
  const ledger = useLedger();
  const viewer = useViewer();
  const records = useRecordWriter();
  const [base] = useState(stored);

  return async (draft, along = []) => {
    const edited = {
      ...draft,
      eventId: draft.eventId ?? null,
      rate: stored?.rate ?? null,
    };
    const { onCost = null, dated } = draft.rate
      ? placeRate(ledger, viewer, edited, draft.rate)
      : {};
    const savings: Saving[] = [
      { entity: 'costs', draft: { ...draft, rate: onCost }, options: { base } },
      ...along,
    ];
    if (dated) {
      savings.push({ entity: 'rates', draft: dated });
    }
    const result = await records.saveAll(savings);
    return result.ok ? { ok: true, record: result.records[0] as Cost } : result;
  };
};
