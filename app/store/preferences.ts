import { unrecordedCategories } from '@domain/costs/categories';
import type { Draft } from '@domain/entities';
import type { Preferences } from '@domain/entities/preferences';
import { findRecord } from '@domain/ledger/table';
import type { Region } from '@libs/device/region';

import type { Core, State } from './core';
import type { RecordWriter, SaveResult } from './saving/types';

export type PreferencesPatch = Omit<Draft<'preferences'>, 'id'>;

export type PreferenceKeeper = {
  updatePreferences(patch: PreferencesPatch): Promise<SaveResult<Preferences>>;
  /** Gives an account with no preferences this device's, so that its next one shows the same. */
  storeDefaults(): Promise<unknown>;
  /** Makes records of the categories that a device on 1.1 keeps in the preferences. */
  recordCategories(): Promise<void>;
};

const UNSET = { currency: null, weekStart: null, categories: [] };

/** An account's one preferences record has the user's id. */
export const selectPreferences = ({
  records,
  session,
}: State): Preferences | undefined =>
  findRecord(records.ledger.preferences, session.userId);

export const createPreferenceKeeper = (
  { store }: Core,
  { save }: RecordWriter,
  region: Region,
): PreferenceKeeper => {
  const userId = (): string | undefined => store.getState().account.user?.id;
  /** Each is tried once a run, or one whose record was deleted would be sent without end. */
  const tried = new Set<string | undefined>();

  return {
    // Before the first download, the base keeps a choice from unsetting the other fields.
    updatePreferences: patch =>
      save(
        'preferences',
        { ...patch, id: userId() },
        selectPreferences(store.getState()) ? {} : { base: UNSET },
      ),
    storeDefaults: async () =>
      selectPreferences(store.getState()) ??
      save('preferences', { ...region, id: userId() }, { derived: true }),
    recordCategories: async () => {
      const { ledger } = store.getState().records;
      for (const draft of unrecordedCategories(ledger, userId() ?? '')) {
        if (!tried.has(draft.id)) {
          tried.add(draft.id);
          await save('categories', draft, { derived: true });
        }
      }
    },
  };
};
