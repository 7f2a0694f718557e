import type { Repeated } from '@domain/costs/repeating';
import { type Rhythm, ruleOn } from '@domain/costs/rhythms';
import { repeatingFrom } from '@domain/costs/startRepeating';
import type { Draft } from '@domain/entities';
import type { Cost } from '@domain/entities/cost';
import { newId } from '@domain/ids';
import { useAccount } from '@hooks/useAccount';
import { useLedger } from '@hooks/useLedger';
import type { SaveResult } from '@hooks/useRecordWriter';
import { useViewer } from '@hooks/useViewer';

import { useSaveWithRate } from '../../rates/CostRateField/useSaveWithRate';
import { linkedEventOf } from './values';

/** Saves a cost, and with a rhythm also the repeating cost that goes on from it. */
export const useSaveCost = (
  stored: Cost | undefined,
): ((
  draft: Draft<'costs'>,
  rhythm: Rhythm | null,
) => Promise<SaveResult<Cost>>) => {
  const ledger = useLedger();
  const viewer = useViewer();
  const account = useAccount();
  const save = useSaveWithRate(stored);

  return (draft, rhythm) => {
    if (!rhythm) {
      return save(draft);
    }
    const { date, eventId = null } = draft;
    const link = { eventId, projectId: null };
    const event = linkedEventOf(ledger, account, { link, date });
    const id = newId();
    const repeating = repeatingFrom(
      ledger,
      viewer,
      { refund: false, ...draft } as Repeated & Pick<Cost, 'date'>,
      ruleOn(date, rhythm),
    );
    return save({ ...draft, repeatingId: id }, [
      {
        entity: 'repeating-costs',
        draft: { ...repeating, id, household: event?.household },
      },
    ]);
  };
};
