import { type ReactNode, useState } from 'react';

import { useTranslation } from 'react-i18next';

import { Hint, Button, OptionSheet, Stack } from '@components';
import {
  type BulkChange,
  linkChange,
  splitByLock,
} from '@domain/costs/bulkEdit';
import type { Cost } from '@domain/entities/cost';
import { householdOn } from '@domain/sharing/household';
import { useAccount } from '@hooks/useAccount';
import { useLedger } from '@hooks/useLedger';
import { useRecordActions } from '@hooks/useRecordActions';
import { type Saving, useRecordWriter } from '@hooks/useRecordWriter';

import { CategorySheet } from '../../categories/CategorySheet';
import { linkFromKey, linkOptions } from '../../links/links';

type SelectionBarProps = { costs: readonly Cost[]; onDone: () => void };

const HOUSEHOLD = 'household';

const saving = (draft: Cost, base?: Cost): Saving => ({
  entity: 'costs',
  draft,
  options: { base },
});

/** Recategorises, links or deletes the selected costs, all or none, with one Undo. */
export const SelectionBar = ({
  costs,
  onDone,
}: SelectionBarProps): ReactNode => {
  const { t } = useTranslation();
  const ledger = useLedger();
  const account = useAccount();
  const { removeAll } = useRecordWriter();
  const { report, saveAll, offerUndo } = useRecordActions();
  const [choosing, setChoosing] = useState<'category' | 'link'>();
  const { free, settled, partners } = splitByLock(ledger, account.id, costs);
  const leftOut = [
    settled > 0 && t('categories.selection.settled', { count: settled }),
    partners > 0 && t('categories.selection.partners', { count: partners }),
  ].filter(Boolean);

  const finish = (what: 'changed' | 'deleted', undo: Saving[]): void => {
    const done = t(`categories.selection.${what}`, { count: free.length });
    offerUndo([done, ...leftOut].join(t('review.between')), () =>
      saveAll(undo),
    );
    onDone();
  };

  const handleChange = async (
    changeOf: (cost: Cost) => BulkChange,
  ): Promise<void> => {
    const changed = (cost: Cost): Cost => ({ ...cost, ...changeOf(cost) });
    if (await saveAll(free.map(cost => saving(changed(cost), cost)))) {
      finish(
        'changed',
        free.map(cost => saving(cost, changed(cost))),
      );
    }
  };

  const handleDelete = async (): Promise<void> => {
    if (report(await removeAll('costs', free))) {
      finish(
        'deleted',
        free.map(cost => saving(cost)),
      );
    }
  };

  // Each cost joins the Household of its own month.
  const handleLink = (key: string | null): Promise<void> =>
    handleChange(({ date }) =>
      key === HOUSEHOLD
        ? { eventId: householdOn(ledger, account, date)?.id ?? null }
        : linkChange(linkFromKey(key)),
    );

  const household = {
    value: HOUSEHOLD,
    label: t('partner.household.title'),
    icon: 'home-outline',
  } as const;
  const handleClose = (): void => setChoosing(undefined);
  const disabled = free.length === 0;

  return (
    <>
      {leftOut.length > 0 && (
        <Hint role="status">{leftOut.join(t('review.between'))}</Hint>
      )}
      <Stack row wrap justify="space-between">
        <Button
          label={t('categories.selection.recategorise')}
          disabled={disabled}
          onPress={() => setChoosing('category')}
        />
        <Button
          label={t('costs.link')}
          disabled={disabled}
          onPress={() => setChoosing('link')}
        />
        <Button
          kind="danger"
          label={t('common.delete')}
          disabled={disabled}
          onPress={handleDelete}
        />
      </Stack>
      {choosing === 'category' && (
        <CategorySheet
          title={t('costs.category')}
          onChange={category => handleChange(() => ({ category }))}
          onClose={handleClose}
        />
      )}
      {choosing === 'link' && (
        <OptionSheet
          title={t('common.link')}
          options={[
            { value: null, label: t('common.none') },
            ...(account.partnerId ? [household] : []),
            ...linkOptions(ledger, { unsettledOnly: true }),
          ]}
          onChange={handleLink}
          onClose={handleClose}
        />
      )}
    </>
  );
};
