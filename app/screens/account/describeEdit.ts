import { t } from 'i18next';

import { format } from '@config/format';
import { countedAmount } from '@domain/costs/shares';
import { type AnyRecord, dayOfRecord } from '@domain/entities';
import type { Categories } from '@hooks/useCategories';
import { refusalText } from '@hooks/useRecordActions';
import type { Edit, Rejection } from '@hooks/useSyncState';

type Description = { title: string; subtitle: string; value?: string };

/** Where a record's own words are, by preference. */
const NAMING_FIELDS = ['title', 'name', 'note'];

const nameOf = (record: AnyRecord | undefined): string | undefined =>
  NAMING_FIELDS.map(field => (record as Record<string, string>)?.[field]).find(
    Boolean,
  );

const actionOf = ({
  change: { record, fields },
}: Edit): 'saved' | 'deleted' | 'settled' | 'unsettled' => {
  if (!record) {
    return 'deleted';
  }
  if ('settled' in record && fields?.includes('settled')) {
    return record.settled ? 'settled' : 'unsettled';
  }
  return 'saved';
};

export const reasonOf = ({ problem, reason }: Rejection): string =>
  refusalText({
    ok: false,
    problems: problem ? [problem] : [],
    failure: reason,
  });

/** Says what an unsent edit is, as the props of a Row. */
export const describeEdit = (
  edit: Edit,
  categories: Categories,
): Description => {
  const record = edit.change.record ?? edit.removed;
  const entity = t(`account.sync.entities.${edit.change.entity}`);
  const action = t(`account.sync.actions.${actionOf(edit)}`, {
    entity,
  });
  const day = record && dayOfRecord(edit.change.entity, record);
  const cost = record && 'amount' in record ? record : undefined;
  return {
    title: nameOf(record) ?? (cost ? categories.label(cost.category) : entity),
    subtitle: day ? `${action} · ${format.date(day)}` : action,
    value: cost && format.money(countedAmount(cost), cost.currency),
  };
};
