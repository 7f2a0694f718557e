import { useMemo } from 'react';

import { t } from 'i18next';

import { useFeedback } from '@components';
import type { Draft, Entity, RecordOf } from '@domain/entities';

import { type Saving, type Unsaved, useRecordWriter } from './useRecordWriter';

/** The sentence that says why a save was refused. */
export const refusalText = ({
  problems: [problem],
  failure,
}: Unsaved): string =>
  failure === 'storage'
    ? t('common.storageFailed')
    : t(`problems.${problem?.code ?? failure}`, {
        limit: problem?.limit,
      });

const deletedText = (count: number): string =>
  t('common.deletedSeveral', { number: count });

type RecordActions = {
  /** Whether a write went through; if not, a snackbar says why. */
  report: (result: { ok: true } | Unsaved) => boolean;
  save: <E extends Entity>(entity: E, draft: Draft<E>) => Promise<boolean>;
  saveAll: (savings: Saving[]) => Promise<boolean>;
  /** Says what was done, in a snackbar with Undo. */
  offerUndo: (text: string, undo: () => void) => void;
  /** Deletes at once, and offers Undo. */
  remove: <E extends Entity>(
    entity: E,
    record: RecordOf<E>,
  ) => Promise<boolean>;
};

/** Writes made outside a form, such as a tap on a row. A refusal is always shown. */
export const useRecordActions = (): RecordActions => {
  const records = useRecordWriter();
  const { notify } = useFeedback();

  return useMemo(() => {
    const report: RecordActions['report'] = result => {
      if (!result.ok) {
        notify(refusalText(result));
      }
      return result.ok;
    };
    const save: RecordActions['save'] = async (entity, draft) =>
      report(await records.save(entity, draft));
    return {
      report,
      save,
      saveAll: async savings => report(await records.saveAll(savings)),
      offerUndo: (text, onPress) =>
        notify(text, { label: t('common.undo'), onPress }),
      remove: async (entity, record) => {
        const isRemoved = report(await records.remove(entity, record));
        if (isRemoved) {
          notify(t('common.deleted'), {
            label: t('common.undo'),
            onPress: () => save(entity, record as Draft<typeof entity>),
            textForAll: deletedText,
          });
        }
        return isRemoved;
      },
    };
  }, [records, notify]);
};
