import { type ReactNode, useState } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, Row, Sheet, TextField } from '@components';
import type { LifeEvent } from '@domain/entities/event';
import type { Exchange } from '@domain/entities/rate';
import { isBetween, withRate } from '@domain/money/rates';
import { referenceRate } from '@domain/rates/reference';
import { foreignCurrencies } from '@domain/reports/eventCost';
import { useForm } from '@hooks/useForm';
import { useLedger } from '@hooks/useLedger';
import { refusalText } from '@hooks/useRecordActions';
import { useRecordWriter } from '@hooks/useRecordWriter';
import { useViewer } from '@hooks/useViewer';

import { equationText, rateFrom, rateText } from './words';

type Edited = Pick<Exchange, 'from' | 'to'> & { rate?: number };

type RateSheetProps = { event: LifeEvent; edited: Edited; onClose: () => void };

const RateSheet = ({
  event,
  edited: { from, to, rate },
  onClose,
}: RateSheetProps): ReactNode => {
  const { t } = useTranslation();
  const records = useRecordWriter();
  const form = useForm({ rate: rateText(rate) });

  const store = async (
    value: number | null,
  ): Promise<{ rate: string } | void> => {
    const rates = withRate(event.rates, from, to, value);
    const result = await records.save('events', { ...event, rates });
    return result.ok ? onClose() : { rate: refusalText(result) };
  };
  const submit = (): Promise<void> =>
    form.attempt(async values => {
      const { value, error } = rateFrom(values.rate);
      return error === undefined ? store(value) : { rate: error };
    });

  return (
    <Sheet visible title={t('rates.event.given')} onClose={onClose}>
      <TextField
        {...form.field('rate')}
        autoFocus
        inputMode="decimal"
        label={t('rates.field', { from, to })}
        hint={t('rates.hint')}
        onSubmitEditing={submit}
      />
      <Button kind="main" label={t('common.save')} onPress={submit} />
      {rate !== undefined && (
        <Button
          kind="danger"
          label={t('rates.event.remove')}
          onPress={() => form.attempt(() => store(null))}
        />
      )}
    </Sheet>
  );
};

/** An event's rate for each other currency that it was paid in. A partner is led to their own rates. */
export const EventRates = ({ event }: { event: LifeEvent }): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const viewer = useViewer();
  const currencies = foreignCurrencies(useLedger(), event, viewer.currency);
  const [edited, setEdited] = useState<Edited>();

  if (event.ownerId !== viewer.userId) {
    return (
      currencies.length > 0 && (
        <Row
          chevron
          icon="swap-horizontal-outline"
          title={t('rates.title')}
          subtitle={t('rates.event.yours')}
          onPress={() => navigation.navigate('Rates')}
        />
      )
    );
  }

  return (
    <>
      {currencies.map(currency => {
        const given = event.rates.find(rate =>
          isBetween(rate, currency, viewer.currency),
        );
        const { from = currency, to = viewer.currency } =
          referenceRate(currency, viewer.currency) ?? {};
        return (
          <Row
            key={currency}
            chevron
            icon="swap-horizontal-outline"
            title={
              given
                ? equationText(given)
                : t('rates.event.add', { from: currency })
            }
            subtitle={t(given ? 'rates.event.given' : 'rates.event.addHint')}
            onPress={() => setEdited(given ?? { from, to })}
          />
        );
      })}
      {edited && (
        <RateSheet
          event={event}
          edited={edited}
          onClose={() => setEdited(undefined)}
        />
      )}
    </>
  );
};
