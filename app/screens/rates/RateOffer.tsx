import type { ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Hint, Button, Card, Stack, Text, useFeedback } from '@components';
import { format } from '@config/format';
import type { DayRange } from '@domain/dates/days';
import type { LifeEvent } from '@domain/entities/event';
import { groupBy } from '@domain/group';
import type { Total } from '@domain/money/total';
import { proposedRate } from '@domain/rates/reference';
import { spendingOf } from '@domain/reports/spending';
import { useLedger } from '@hooks/useLedger';
import { useRecordActions } from '@hooks/useRecordActions';
import { useViewer } from '@hooks/useViewer';

import { equationText } from './words';

type RateOfferProps = {
  total: Pick<Total, 'currency' | 'leftOut'>;
  /** Its owner's rates are proposed before the reference ones. */
  event?: LifeEvent;
};

/** Names what a total leaves out, and counts it at one tap. Draws nothing when all is counted. */
export const RateOffer = ({
  total: { currency, leftOut },
  event,
}: RateOfferProps): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { saveAll } = useRecordActions();
  const { notify } = useFeedback();
  if (leftOut.length === 0) {
    return null;
  }

  const proposed = leftOut.flatMap(
    money => proposedRate(money.currency, currency, event) ?? [],
  );

  const handleUse = async (): Promise<void> => {
    const savings = proposed.map(({ from, to, rate, date }) => ({
      entity: 'rates' as const,
      draft: { from, to, rate, date },
    }));
    if (await saveAll(savings)) {
      notify(t('rates.offer.saved'));
    }
  };

  const handleType = (): void => {
    const { from, to } = proposed[0] ?? {
      from: leftOut[0].currency,
      to: currency,
    };
    navigation.navigate('RateEditor', { draft: { from, to } });
  };

  return (
    <Card>
      <Stack gap={2}>
        <Text variant="strong">
          {t('rates.offer.title', {
            currencies: leftOut
              .map(money => money.currency)
              .join(t('common.and')),
          })}
        </Text>
        {proposed.map(rate => (
          <Text key={rate.from + rate.to}>{equationText(rate)}</Text>
        ))}
        {[...groupBy(proposed, rate => rate.source)].map(([source, rates]) => (
          <Hint key={source}>
            {t(`rates.offer.${source}`, {
              count: rates.length,
              date: format.date(rates[0].date),
            })}
          </Hint>
        ))}
      </Stack>
      <Stack row wrap>
        {proposed.length > 0 && (
          <Button
            kind="accent"
            label={t('rates.offer.use', { count: proposed.length })}
            onPress={handleUse}
          />
        )}
        <Button
          kind="plain"
          label={t('rates.offer.type')}
          onPress={handleType}
        />
      </Stack>
    </Card>
  );
};

/** The offer for all the costs of a range, or of all time. */
export const RangeRateOffer = ({ range }: { range?: DayRange }): ReactNode => (
  <RateOffer
    total={spendingOf(useLedger(), useViewer(), { range, basis: 'total' })}
  />
);
