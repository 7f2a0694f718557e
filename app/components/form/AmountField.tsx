import { type ReactNode, useMemo } from 'react';

import { useTranslation } from 'react-i18next';

import { format } from '@config/format';

import { SelectChip } from '../SelectChip';
import { Stack } from '../Stack/Stack';
import { currencyOptions } from './currencies';
import { type ControlProps, Field } from './Field/Field';
import { Input } from './Input/Input';
import { amountFrom } from './typed';

type AmountFieldProps = ControlProps<string> & {
  currency: string;
  onCurrencyChange?: (currency: string) => void;
  autoFocus?: boolean;
};

/** Holds typed text and shows how it reads. Turn it into an amount with `amountFrom`. */
export const AmountField = ({
  value,
  onChange,
  currency,
  onCurrencyChange,
  autoFocus,
  hint,
  ...field
}: AmountFieldProps): ReactNode => {
  const { t } = useTranslation();
  const options = useMemo(() => currencyOptions(currency), [currency]);
  const amount = amountFrom(value, currency, true).value;

  return (
    <Field
      {...field}
      hint={
        amount === undefined ? hint : `= ${format.money(amount, currency)}`
      }>
      <Stack row>
        <Stack grow>
          <Input
            aria-label={field.label}
            inputMode="decimal"
            autoFocus={autoFocus}
            selectTextOnFocus
            invalid={Boolean(field.error)}
            value={value}
            onChangeText={onChange}
          />
        </Stack>
        {onCurrencyChange && (
          <SelectChip
            label={t('common.currency')}
            options={options}
            value={currency}
            onChange={onCurrencyChange}
          />
        )}
      </Stack>
    </Field>
  );
};
