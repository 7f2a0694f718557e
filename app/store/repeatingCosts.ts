import isEqual from 'fast-deep-equal';

import { paymentsToWrite, type Written } from '@domain/costs/repeating';
import { localDay } from '@domain/dates/days';
import { currentRecord } from '@domain/entities/stored';
import { allRecords } from '@domain/ledger/table';

import type { Core } from './core';
import type { DeviceStorage } from './device';
import type { createRecordWriter } from './saving/records';

/** Makes what writes each repeating cost's payments once their days have come. */
export const createPaymentWriter = (
  { store }: Core,
  { saveAll, onSaved, now }: ReturnType<typeof createRecordWriter>,
  device: DeviceStorage,
): (() => Promise<void>) => {
  /** Saving one of these again would count as its Undo. */
  const deleted = new Set<string>();
  onSaved(edits =>
    edits.forEach(({ change }) => change.record ?? deleted.add(change.id)),
  );

  return async () => {
    const { ledger, checkpoint } = store.getState().records;
    const today = localDay(now());
    const records = checkpoint.isDownloaded
      ? allRecords(ledger['repeating-costs'])
      : [];
    for (const record of records) {
      const key = `payments/${record.id}`;
      const stored = device.get<Written>(key);
      const written = stored && {
        ...stored,
        record: currentRecord(
          'repeating-costs',
          JSON.parse(JSON.stringify(stored.record)),
        ),
      };
      const payments = paymentsToWrite(record, today, written);
      if (payments.length === 0 && isEqual(written?.record, record)) {
        continue;
      }
      const { ok } = await saveAll(
        payments
          .filter(({ id }) => !deleted.has(id))
          .map(draft => ({
            entity: 'costs',
            draft,
            options: { derived: true },
          })),
      );
      if (ok) {
        await device.set(key, { record, through: today });
      }
    }
  };
};
