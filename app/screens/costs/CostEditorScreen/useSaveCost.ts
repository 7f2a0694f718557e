import { useState } from 'react';

import type { Repeated } from '@domain/costs/repeating';
import { type Rhythm, ruleOn } from '@domain/costs/rhythms';
import { repeatingFrom } from '@domain/costs/startRepeating';
import type { Draft } from '@domain/entities';
import type { Cost } from '@domain/entities/cost';
import { newId } from '@domain/ids';
import { placeRate } from '@domain/rates/changes';
import { useAccount } from '@hooks/useAccount';
import { useLedger } from '@hooks/useLedger';
import {
  resultOf,
  type SaveResult,
  type Saving,
  useRecordWriter,
} from '@hooks/useRecordWriter';
import { useViewer } from '@hooks/useViewer';

import { linkedEventOf } from './values';

/** Saves a cost, the rate that its editor showed, and with a rhythm the repeating cost that goes on from it. */
export const useSaveCost = (
  stored: Cost | undefined,
): ((
  draft: Draft<'costs'>,
  rhythm: Rhythm | null,
) => Promise<SaveResult<Cost>>) => {
  const ledger = useLedger();
  const viewer = useViewer();
  const account = useAccount();
  const { saveAll } = useRecordWriter();
  const [base] = useState(stored);

  return async (draft, rhythm) => {
    const { date, eventId = null } = draft;
    const edited = { ...draft, eventId, rate: stored?.rate ?? null };
    const placed = draft.rate && placeRate(ledger, viewer, edited, draft.rate);
    const cost = { ...draft, rate: placed?.onCost ?? null };
    const along: Saving[] = [];
    if (rhythm) {
      const link = { eventId, projectId: null };
      const event = linkedEventOf(ledger, account, { link, date });
      const repeating = repeatingFrom(
        ledger,
        viewer,
        { refund: false, ...draft } as Repeated & Pick<Cost, 'date'>,
        ruleOn(date, rhythm),
      );
      const id = newId();
      cost.repeatingId = id;
      along.push({
        entity: 'repeating-costs',
        draft: { ...repeating, id, household: event?.household },
      });
    }
    if (placed?.dated) {
      along.push({ entity: 'rates', draft: placed.dated });
    }
    const first: Saving = { entity: 'costs', draft: cost, options: { base } };
    return resultOf(await saveAll([first, ...along]));
  };
};
