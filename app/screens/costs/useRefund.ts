import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '@components';
import { refundOf } from '@domain/costs/suggest';
import type { Cost } from '@domain/entities/cost';
import { eventOf } from '@domain/ledger/links';
import { useLedgerReader } from '@hooks/useLedgerReader';
import { useRecordActions } from '@hooks/useRecordActions';

/** Opens a refund of a cost. A settled event is unsettled first, if the user agrees. */
export const useRefund = (): ((cost: Cost) => Promise<void>) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const readLedger = useLedgerReader();
  const { confirm } = useFeedback();
  const { save } = useRecordActions();

  return async cost => {
    const event = eventOf(readLedger(), cost);
    const isOpen =
      !event?.settled ||
      ((await confirm({
        title: t('costs.unsettle.title', { title: event.title }),
        message: t('costs.unsettle.message'),
        confirmLabel: t('costs.unsettle.confirm'),
      })) &&
        (await save('events', { ...event, settled: false })));
    if (isOpen) {
      navigation.navigate('CostEditor', { draft: refundOf(cost) });
    }
  };
};
