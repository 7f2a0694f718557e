import isEqual from 'fast-deep-equal';

import {
  type Payment,
  paymentsToWrite,
  type PaymentsWritten,
} from '@domain/costs/repeating';
import { localDay } from '@domain/dates/days';
import type { Cost } from '@domain/entities/cost';
import { currentRecord } from '@domain/entities/stored';
import { eventOf } from '@domain/ledger/links';
import { allRecords } from '@domain/ledger/table';
import { householdOn } from '@domain/sharing/household';

import type { Core } from './core';
import type { DeviceStorage } from './device';
import { findRecord } from './ledger/apply';
import type { createRecordWriter } from './saving/records';
import type { Saving } from './saving/types';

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

  /** A payment keeps the link that it has. A settled Household takes none, and leaves its own as they are. */
  const savingOf = ({ household, ...payment }: Payment): Saving[] => {
    const { records, account } = store.getState();
    const { ledger } = records;
    const stored = findRecord(ledger, 'costs', payment.id) as Cost | undefined;
    const event = stored
      ? eventOf(ledger, stored)
      : household &&
        account.user &&
        householdOn(ledger, account.user, payment.date);
    if (stored && event && (event.settled || event.formerPartnerId)) {
      return [];
    }
    const eventId = event && !event.settled ? event.id : null;
    const draft = { ...payment, eventId };
    return [{ entity: 'costs', draft, options: { derived: true } }];
  };

  return async () => {
    const { ledger, checkpoint } = store.getState().records;
    const today = localDay(now());
    const records = checkpoint.isDownloaded
      ? allRecords(ledger['repeating-costs'])
      : [];
    for (const record of records) {
      const key = `payments/${record.id}`;
      const stored = device.get<PaymentsWritten>(key);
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
        payments.filter(({ id }) => !deleted.has(id)).flatMap(savingOf),
      );
      if (ok) {
        await device.set(key, { record, through: today });
      }
    }
  };
};
