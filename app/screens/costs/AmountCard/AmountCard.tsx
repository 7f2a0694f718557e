import { type ReactNode, useEffect, useMemo, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { useTranslation } from 'react-i18next';

import {
  amountFrom,
  Card,
  type ControlProps,
  currencyOptions,
  Field,
  IconButton,
  Input,
  SelectChip,
  Stack,
  Text,
  useFittedSize,
} from '@components';
import { format } from '@config/format';
import { useViewer } from '@hooks/useViewer';

import { styles } from './styles';

/** A phone's number pad has no operators. */
const OPERATORS = [
  { sign: '+', icon: 'add', name: 'plus' },
  { sign: '-', icon: 'remove', name: 'minus' },
  { sign: '×', icon: 'close', name: 'times' },
] as const;

/** `1,2` is on its way to `1,200`, so a fault is named only once typing pauses. */
const PAUSE_MS = 900;

type AmountCardProps = ControlProps<string> & {
  currency: string;
  onCurrencyChange: (currency: string) => void;
  autoFocus: boolean;
  onSubmit: () => void;
};

/** The big amount of a cost. It takes sums, and shows how it read them. */
export const AmountCard = ({
  label,
  value,
  onChange,
  error,
  currency,
  onCurrencyChange,
  autoFocus,
  onSubmit,
}: AmountCardProps): ReactNode => {
  const { t } = useTranslation();
  const viewer = useViewer();
  const input = useRef<TextInput>(null);
  const options = useMemo(
    () => currencyOptions(currency, viewer.currency),
    [currency, viewer.currency],
  );
  const { value: amount, error: fault } = amountFrom(value, currency);
  const size = useFittedSize(value, { margins: 180 });
  // An amount that is only offered is typed over, not added to.
  const [isOffered, setIsOffered] = useState(autoFocus && value !== '');
  const [pausedAt, setPausedAt] = useState(value);

  useEffect(() => {
    const timer = setTimeout(() => setPausedAt(value), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value]);

  const handleOperator = (sign: string): void => {
    onChange(value && `${value.replace(/[-+×]$/, '')}${sign}`);
    input.current?.focus();
  };

  return (
    <Field error={error} hint={value && value === pausedAt ? fault : undefined}>
      <Card tone="feature" style={styles.card}>
        <Stack row>
          <Stack grow>
            <Input
              ref={input}
              aria-label={label}
              placeholder="0"
              inputMode="decimal"
              autoFocus={autoFocus}
              selectTextOnFocus={isOffered}
              onBlur={() => setIsOffered(false)}
              invalid={Boolean(error)}
              maxFontSizeMultiplier={1.3}
              value={value}
              onChangeText={onChange}
              onSubmitEditing={onSubmit}
              style={styles.amount(size)}
            />
          </Stack>
          <SelectChip
            label={t('common.currency')}
            options={options}
            value={currency}
            onChange={onCurrencyChange}
          />
        </Stack>
        <Stack row gap={0}>
          <Stack grow>
            <Text variant="strong" aria-live="polite" style={styles.reading}>
              {amount === undefined
                ? label
                : `= ${format.money(amount, currency)}`}
            </Text>
          </Stack>
          {OPERATORS.map(({ sign, icon, name }) => (
            <IconButton
              key={sign}
              icon={icon}
              label={t(`costs.${name}`)}
              onPress={() => handleOperator(sign)}
            />
          ))}
        </Stack>
      </Card>
    </Field>
  );
};
