import { type ReactNode, useMemo } from 'react';

import { useTranslation } from 'react-i18next';

import { Card, Screen, Section, Text } from '@components';
import { format } from '@config/format';
import { repeatingOverview } from '@domain/costs/planned';
import { useLedger } from '@hooks/useLedger';
import { useViewer } from '@hooks/useViewer';
import type { ScreenProps } from '@routes/types';

import { NothingYet } from '../../NothingYet';
import { RateOffer } from '../../rates/RateOffer';
import { RepeatingCostRow } from './RepeatingCostRow';

const STOPPED = ['paused', 'ended'] as const;

export const RepeatingCostsScreen = ({
  navigation,
}: ScreenProps<'RepeatingCosts'>): ReactNode => {
  const { t } = useTranslation();
  const ledger = useLedger();
  const viewer = useViewer();
  const overview = useMemo(
    () => repeatingOverview(ledger, viewer),
    [ledger, viewer],
  );
  const { aMonth, aYear, running } = overview;
  const stopped = STOPPED.filter(standing => overview[standing].length > 0);

  return (
    <Screen
      title={t('repeating.title')}
      add={{
        label: t('repeating.add'),
        onPress: () =>
          navigation.navigate('CostEditor', {
            rhythm: 'month',
            draft: { eventId: null },
          }),
      }}>
      {running.length > 0 && (
        <>
          <Card tone="feature">
            <Text variant="label">
              {t(
                aMonth.isShared ? 'repeating.shareAMonth' : 'repeating.aMonth',
              )}
            </Text>
            <Text variant="figure">{format.total(aMonth)}</Text>
            <Text variant="strong">
              {t('repeating.aYear', { amount: format.total(aYear) })}
            </Text>
          </Card>
          <RateOffer total={aYear} />
          <Section title={t('repeating.running')}>
            {running.map(({ record, nextOn }) => (
              <RepeatingCostRow
                key={record.id}
                record={record}
                standing="running"
                nextOn={nextOn}
              />
            ))}
          </Section>
        </>
      )}
      {stopped.map(standing => (
        <Section key={standing} title={t(`repeating.${standing}`)}>
          {overview[standing].map(record => (
            <RepeatingCostRow
              key={record.id}
              record={record}
              standing={standing}
            />
          ))}
        </Section>
      ))}
      {running.length + stopped.length === 0 && (
        <NothingYet
          icon="repeat-outline"
          title={t('repeating.empty')}
          hint={t('repeating.emptyHint')}
        />
      )}
    </Screen>
  );
};
