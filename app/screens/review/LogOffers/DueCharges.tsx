import { type ReactNode, useCallback, useRef } from 'react';

import { useTranslation } from 'react-i18next';

import {
  Button,
  IconButton,
  Row,
  Section,
  Stack,
  useFeedback,
} from '@components';
import { format } from '@config/format';
import { dueCharges, nextPayment } from '@domain/patterns/charges';
import type { Charge } from '@domain/patterns/pattern';
import { useAccount } from '@hooks/useAccount';
import { useCategories } from '@hooks/useCategories';
import { useLedger } from '@hooks/useLedger';
import { useRecordActions } from '@hooks/useRecordActions';
import { useRecordWriter } from '@hooks/useRecordWriter';
import { useViewer } from '@hooks/useViewer';
import { tap } from '@libs/haptics';

import { costName } from '../patternWords';
import { useLater } from '../useLater';
import { useDismissed } from './useDismissed';

/** Long enough for a start or a save to have been drawn. */
const DELAY_MS = 300;

/** A payment is named by the one before it, which holds none of the user's text. */
const offerKey = ({ latest }: Charge): string => latest.id;

/** Repeating charges that are due. They are found late, so they sit low on Log. */
export const DueCharges = (): ReactNode => {
  const { t } = useTranslation();
  const viewer = useViewer();
  const categories = useCategories();
  const account = useAccount();
  const records = useRecordWriter();
  const { report, remove } = useRecordActions();
  const { notify } = useFeedback();
  const [dismissed, dismiss] = useDismissed();
  const { costs, events, categories: named } = useLedger();
  const due = useLater(
    useCallback(
      () => dueCharges({ costs, events, categories: named }, viewer),
      [costs, events, named, viewer],
    ),
    DELAY_MS,
  );
  // A charge stays on show until the next search, and a second tap must not log it again.
  const logged = useRef(new WeakSet<Charge>());

  const charges = (due ?? []).filter(
    charge => !dismissed.includes(offerKey(charge)),
  );

  const handleLog = async (charge: Charge, name: string): Promise<void> => {
    if (logged.current.has(charge)) {
      return;
    }
    logged.current.add(charge);
    const result = await records.save(
      'costs',
      nextPayment({ events }, account, charge),
    );
    if (report(result) && result.ok) {
      tap();
      notify(t('review.offers.logged', { name }), {
        label: t('common.undo'),
        onPress: () => remove('costs', result.record),
      });
    } else {
      logged.current.delete(charge);
    }
  };

  if (charges.length === 0) {
    return null;
  }
  return (
    <Section title={t('review.offers.charges')}>
      {charges.map(charge => {
        const name = costName(charge.latest, categories);
        return (
          <Row
            key={charge.key}
            title={name}
            subtitle={t('review.offers.due', {
              amount: format.money(charge.amount, charge.latest.currency),
              date: format.monthDay(charge.dueOn),
            })}
            trailing={
              <Stack row gap={0}>
                <Button
                  kind="accent"
                  label={t('review.offers.log')}
                  accessibilityLabel={t('review.offers.logNamed', { name })}
                  onPress={() => handleLog(charge, name)}
                />
                <IconButton
                  icon="close"
                  tone="muted"
                  label={t('review.offers.dismiss', { name })}
                  onPress={() => dismiss(offerKey(charge))}
                />
              </Stack>
            }
          />
        );
      })}
    </Section>
  );
};
