import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { Field, Input, Stack, Text } from '@components';
import { format } from '@config/format';
import type { Money } from '@domain/money/currency';
import { convert } from '@domain/money/rates';
import { useViewer } from '@hooks/useViewer';

import { rateText } from '../words';
import { styles } from './styles';
import type { CostRate, TypedRate } from './typedRate';

type CostRateFieldProps = {
  paid: Money;
  rate: CostRate;
  onChange: (typed: TypedRate) => void;
  error?: string;
};

/** What a foreign cost comes to in the user's currency, beside the rate, which is ready to change. */
export const CostRateField = ({
  paid,
  rate: { from, to, text, exchange, shown },
  onChange,
  error,
}: CostRateFieldProps): ReactNode => {
  const { t } = useTranslation();
  const { currency } = useViewer();
  const source = shown?.source ?? (text.trim() ? 'typed' : 'none');
  const date = shown && 'date' in shown ? format.date(shown.date) : '';

  return (
    <Field error={error} hint={t(`rates.source.${source}`, { date })}>
      <Stack row wrap justify="space-between">
        <Text variant="heading" aria-live="polite">
          {`≈ ${exchange ? format.money(convert(paid, exchange), currency) : '…'}`}
        </Text>
        <Stack row gap={6}>
          <Text variant="label">{`1 ${from} =`}</Text>
          <Input
            aria-label={t('rates.field', { from, to })}
            inputMode="decimal"
            selectTextOnFocus
            invalid={Boolean(error)}
            placeholder={rateText(shown?.rate)}
            value={text}
            onChangeText={typed => onChange({ from, to, text: typed })}
            style={styles.input}
          />
          <Text variant="label">{to}</Text>
        </Stack>
      </Stack>
    </Field>
  );
};
