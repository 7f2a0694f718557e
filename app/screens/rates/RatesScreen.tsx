import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { Hint, Row, Stack } from '@components';
import { joined } from '@components/reportWords';
import { format } from '@config/format';
import { costsConvertedBy } from '@domain/rates/changes';
import { ownRates } from '@domain/rates/conversion';
import { REFERENCE_DATE } from '@domain/rates/reference';
import { useLedger } from '@hooks/useLedger';
import { useViewer } from '@hooks/useViewer';
import type { ScreenProps } from '@routes/types';

import { RecordList } from '../RecordList';
import { RangeRateOffer } from './RateOffer';
import { equationText } from './words';

export const RatesScreen = ({
  navigation,
}: ScreenProps<'Rates'>): ReactNode => {
  const { t } = useTranslation();
  const ledger = useLedger();
  const viewer = useViewer();

  return (
    <RecordList
      strings="rates"
      icon="swap-horizontal-outline"
      editor="RateEditor"
      header={<RangeRateOffer />}
      items={[...ownRates(ledger.rates)].reverse()}
      keyOf={rate => rate.id}
      renderItem={rate => (
        <Row
          chevron
          icon="swap-horizontal-outline"
          title={equationText(rate)}
          subtitle={joined(
            t('rates.since', { date: format.date(rate.date) }),
            t('rates.converts', {
              count: costsConvertedBy(ledger, viewer, rate).length,
            }),
          )}
          onPress={() => navigation.navigate('RateEditor', { id: rate.id })}
        />
      )}

      after={
        <Stack>
          <Hint>{t('rates.order')}</Hint>
          <Hint>
            {t('rates.credit', { date: format.date(REFERENCE_DATE) })}
          </Hint>
        </Stack>
      }
    />
  );
};
