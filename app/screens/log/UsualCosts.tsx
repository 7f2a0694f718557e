import { type ReactNode, useMemo } from 'react';

import { useTranslation } from 'react-i18next';

import { Chip, Strip } from '@components';
import { format } from '@config/format';
import type { Cost } from '@domain/entities/cost';
import { usualCosts, usualCostToday } from '@domain/log/usualCosts';
import { useAccount } from '@hooks/useAccount';
import { useCategories } from '@hooks/useCategories';
import { useLedger } from '@hooks/useLedger';
import { useRecordActions } from '@hooks/useRecordActions';
import { useRecordWriter } from '@hooks/useRecordWriter';
import { useViewer } from '@hooks/useViewer';
import { tap } from '@libs/haptics';

/** Keeps the price in sight. */
const LONGEST_NAME = 18;

const shortened = (name: string): string => {
  const letters = Array.from(name.split('\n')[0]);
  return letters.length > LONGEST_NAME
    ? `${letters.slice(0, LONGEST_NAME - 1).join('')}…`
    : letters.join('');
};

/** The costs that the user repeats most. One tap logs one for today. */
export const UsualCosts = (): ReactNode => {
  const { t } = useTranslation();
  const ledger = useLedger();
  const viewer = useViewer();
  const account = useAccount();
  const categories = useCategories();
  const records = useRecordWriter();
  const { report, offerUndo } = useRecordActions();
  const costs = useMemo(() => usualCosts(ledger, viewer), [ledger, viewer]);

  const handleLog = async (cost: Cost, name: string): Promise<void> => {
    const draft = usualCostToday(ledger, viewer, account, cost);
    const result = await records.save('costs', draft);
    if (report(result) && result.ok) {
      tap();
      offerUndo(t('log.usual.logged', { name }), async () =>
        report(await records.remove('costs', result.record)),
      );
    }
  };

  return (
    costs.length > 0 && (
      <Strip>
        {costs.map((cost, index) => {
          const what = cost.note.trim() || categories.label(cost.category);
          const name = `${shortened(what)} ${format.money(cost.amount, cost.currency)}`;
          return (
            <Chip
              key={index}
              icon="add"
              label={name}
              accessibilityLabel={t('log.usual.log', { name })}
              onPress={() => handleLog(cost, name)}
            />
          );
        })}
      </Strip>
    )
  );
};
