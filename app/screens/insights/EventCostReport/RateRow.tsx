import { type ReactNode, useState } from 'react';

import { useTranslation } from 'react-i18next';

import { Button, numberFrom, Row, Sheet, TextField } from '@components';
import { format } from '@config/format';
import { decimalMark } from '@config/locale';
import type { LifeEvent } from '@domain/entities/event';
import { isBetween, RATE_DECIMALS, withRate } from '@domain/money/rates';
import { refusalText } from '@hooks/useRecordActions';
import { useRecordWriter } from '@hooks/useRecordWriter';

type RateRowProps = {
  event: LifeEvent;
  from: string;
  to: string;
  isOwn: boolean;
};

/** An event's rate for one currency, and the sheet in which it is typed. */
export const RateRow = ({
  event,
  from,
  to,
  isOwn,
}: RateRowProps): ReactNode => {
  const { t } = useTranslation();
  const records = useRecordWriter();
  const [isOpen, setIsOpen] = useState(false);
  const [typed, setTyped] = useState<string>();
  const [error, setError] = useState<string>();

  const given = event.rates.find(each => isBetween(each, from, to));
  const rate = given ? given.rate ** (given.from === from ? 1 : -1) : null;
  const text =
    typed ??
    rate
      ?.toFixed(RATE_DECIMALS)
      .replace(/\.?0+$/, '')
      .replace('.', decimalMark) ??
    '';
  const reading = numberFrom(text, RATE_DECIMALS);
  const equation = (value: number): string =>
    `1 ${from} = ${format.number(value, RATE_DECIMALS)} ${to}`;

  const store = async (value: number | null): Promise<void> => {
    const result = await records.save('events', {
      ...event,
      rates: withRate(event.rates, from, to, value),
    });
    setError(result.ok ? undefined : refusalText(result));
    if (result.ok) {
      setIsOpen(false);
      setTyped(undefined);
    }
  };
  const submit = (): void => {
    if (reading.value) {
      store(reading.value);
    } else {
      setError(reading.error ?? t('insights.rate.notPositive'));
    }
  };

  return (
    <>
      <Row
        chevron={isOwn}
        icon="swap-horizontal-outline"
        title={
          rate === null
            ? t(isOwn ? 'insights.rate.add' : 'insights.rate.missing', { from })
            : equation(rate)
        }
        subtitle={
          isOwn
            ? t(rate === null ? 'insights.rate.why' : 'insights.rate.given', {
                to,
              })
            : t('insights.rate.ownerOnly')
        }
        onPress={isOwn ? () => setIsOpen(true) : undefined}
      />
      <Sheet
        title={t('insights.rate.title', { from })}
        visible={isOpen}
        onClose={() => setIsOpen(false)}>
        <TextField
          autoFocus
          inputMode="decimal"
          label={t('insights.rate.field', { from, to })}
          hint={
            reading.value ? equation(reading.value) : t('insights.rate.hint')
          }
          error={error}
          value={text}
          onChange={next => {
            setTyped(next);
            setError(undefined);
          }}
          onSubmitEditing={submit}
        />
        <Button kind="main" label={t('common.save')} onPress={submit} />
        {rate !== null && (
          <Button
            kind="danger"
            label={t('insights.rate.remove')}
            onPress={() => store(null)}
          />
        )}
      </Sheet>
    </>
  );
};
