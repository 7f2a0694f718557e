import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { Button, Stack, useFeedback } from '@components';
import { format } from '@config/format';
import { repeatingCostOf } from '@domain/costs/startRepeating';
import { repeatingFromCharge } from '@domain/patterns/charges';
import type { Charge } from '@domain/patterns/pattern';
import { useAccount } from '@hooks/useAccount';
import { useCategories } from '@hooks/useCategories';
import { useLedger } from '@hooks/useLedger';
import { useRecordActions } from '@hooks/useRecordActions';
import { useRecordWriter } from '@hooks/useRecordWriter';
import { useViewer } from '@hooks/useViewer';
import { tap } from '@libs/haptics';

import { costName } from '../costs/words';

/** Makes a charge of a fixed price a repeating cost, unless it is one. */
export const RepeatOffer = ({ charge }: { charge: Charge }): ReactNode => {
  const { t } = useTranslation();
  const ledger = useLedger();
  const viewer = useViewer();
  const account = useAccount();
  const records = useRecordWriter();
  const { report } = useRecordActions();
  const { notify } = useFeedback();
  const name = costName(charge.latest, useCategories());

  const handleStart = async (): Promise<void> => {
    const draft = repeatingFromCharge(ledger, viewer, account, charge);
    if (report(await records.save('repeating-costs', draft))) {
      tap();
      notify(
        t('repeating.started', { name, date: format.date(draft.startsOn) }),
      );
    }
  };

  return charge.varies ||
    repeatingCostOf(ledger, viewer.today, charge.latest) ? null : (
    <Stack row justify="flex-end">
      <Button
        kind="plain"
        icon="repeat-outline"
        label={t('repeating.start')}
        accessibilityLabel={t('repeating.startNamed', { name })}
        onPress={handleStart}
      />
    </Stack>
  );
};
