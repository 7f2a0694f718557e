import { type ReactNode, useState } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton, OptionSheet } from '@components';
import { repeatOf } from '@domain/costs/suggest';
import type { Cost } from '@domain/entities/cost';
import { lockOf } from '@domain/ledger/links';
import { useAccount } from '@hooks/useAccount';
import { useCategories } from '@hooks/useCategories';
import { useLedger } from '@hooks/useLedger';
import { useRecordActions } from '@hooks/useRecordActions';
import { useViewer } from '@hooks/useViewer';

import { useRefund } from './useRefund';

type CostMenuProps = { cost: Cost };

/** A row's "Log again" and refund, and Delete without swiping. */
export const CostMenu = ({ cost }: CostMenuProps): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ledger = useLedger();
  const viewer = useViewer();
  const account = useAccount();
  const categories = useCategories();
  const { remove } = useRecordActions();
  const refund = useRefund();
  const [openFor, setOpenFor] = useState<string | null>(null);
  const name = cost.note.trim() || categories.label(cost.category);

  const handleChoice = (choice: string): void => {
    if (choice === 'again') {
      navigation.navigate('CostEditor', {
        draft: repeatOf(ledger, viewer, account, cost),
      });
    } else if (choice === 'refund') {
      refund(cost);
    } else {
      remove('costs', cost);
    }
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
          options={[
            {
              value: 'again',
              label: t('costs.logAgain'),
              icon: 'copy-outline',
            },
            ...(cost.refund
              ? []
              : [
                  {
                    value: 'refund',
                    label: t('costs.logRefund'),
                    icon: 'arrow-undo-outline' as const,
                  },
                ]),
            ...(lockOf(ledger, viewer.userId, cost)
              ? []
              : [
                  {
                    value: 'delete',
                    label: t('common.delete'),
                    icon: 'trash-outline' as const,
                  },
                ]),
          ]}
          onChange={handleChoice}
          onClose={() => setOpenFor(null)}
        />
      )}
    </>
  );
};
