import { type ReactNode, useState } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton, OptionSheet, useFeedback } from '@components';
import { refundOf, repeatOf } from '@domain/costs/suggest';
import type { Cost } from '@domain/entities/cost';
import { eventOf, lockOf } from '@domain/ledger/links';
import { useAccount } from '@hooks/useAccount';
import { useCategories } from '@hooks/useCategories';
import { useLedger } from '@hooks/useLedger';
import { useRecordActions } from '@hooks/useRecordActions';
import { useViewer } from '@hooks/useViewer';

const ACTIONS = {
  again: { label: 'costs.logAgain', icon: 'copy-outline' },
  refund: { label: 'costs.logRefund', icon: 'arrow-undo-outline' },
  delete: { label: 'common.delete', icon: 'trash-outline' },
} as const;

type CostMenuProps = { cost: Cost };

/** A row's "Log again" and refund, and Delete without swiping. */
export const CostMenu = ({ cost }: CostMenuProps): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ledger = useLedger();
  const viewer = useViewer();
  const account = useAccount();
  const categories = useCategories();
  const { save, remove } = useRecordActions();
  const { confirm } = useFeedback();
  const [openFor, setOpenFor] = useState<string | null>(null);
  const name = cost.note.trim() || categories.label(cost.category);

  const offered = [
    'again',
    !cost.refund && 'refund',
    !lockOf(ledger, viewer.userId, cost) && 'delete',
  ] as const;

  // A settled event is unsettled first, if the user agrees.
  const refund = async (): Promise<void> => {
    const event = eventOf(ledger, cost);
    const isOpen =
      !event?.settled ||
      ((await confirm({
        title: t('costs.unsettle.title', { title: event.title }),
        message: t('costs.unsettle.message'),
        confirmLabel: t('partner.unsettle'),
      })) &&
        (await save('events', { ...event, settled: false })));
    if (isOpen) {
      navigation.navigate('CostEditor', { draft: refundOf(cost) });
    }
  };

  const perform = {
    again: () =>
      navigation.navigate('CostEditor', {
        draft: repeatOf(ledger, viewer, account, cost),
      }),
    refund,
    delete: () => remove('costs', cost),
  };

  return (
    <>
      <IconButton
        icon="ellipsis-vertical"
        tone="muted"
        label={t('costs.actionsFor', { name })}
        onPress={() => setOpenFor(cost.id)}
      />
      {openFor === cost.id && (
        <OptionSheet
          title={name}
          options={offered
            .filter(value => value !== false)
            .map(value => ({
              value,
              label: t(ACTIONS[value].label),
              icon: ACTIONS[value].icon,
            }))}
          onChange={action => perform[action]()}
          onClose={() => setOpenFor(null)}
        />
      )}
    </>
  );
};
