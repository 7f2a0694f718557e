import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import {
  Button,
  type ControlProps,
  Field,
  IconButton,
  Input,
  numberText,
  SelectChip,
  Stack,
  SwitchField,
  Text,
} from '@components';
import { format } from '@config/format';
import { percentLeft } from '@domain/entities/cost';
import { sharesOf } from '@domain/costs/shares';
import { LIMITS } from '@domain/limits';
import type { Money } from '@domain/money/currency';
import { usePeople } from '@hooks/usePeople';

import { styles } from './styles';
import { type PercentRow, splitsOf } from './values';

type PercentSplitProps = ControlProps<PercentRow[]> & { money?: Money };

export const PercentSplit = ({
  label,
  hint,
  error,
  value: rows,
  onChange,
  money,
}: PercentSplitProps): ReactNode => {
  const { t } = useTranslation();
  const { me, partnerId, nameOf } = usePeople();
  const splits = splitsOf({ percents: rows, period: null });
  const left = percentLeft(splits);
  const shares =
    money &&
    left === 0 &&
    sharesOf({ ...money, ownerId: me, splits }, undefined);
  const people = [
    ...new Set([me, partnerId, ...rows.map(row => row.userId), null]),
  ].map(id => ({
    value: id,
    label: nameOf(id),
  }));

  const handleSwitch = (isOn: boolean): void =>
    onChange(
      isOn ? [me, partnerId].map(userId => ({ userId, percent: '50' })) : [],
    );

  const handleRow = (index: number, patch: Partial<PercentRow>): void =>
    onChange(
      rows.map((row, at) => (at === index ? { ...row, ...patch } : row)),
    );

  return (
    <Field
      error={error}
      hint={
        rows.length > 0 && left !== 0
          ? t('costs.percentTotal', { total: format.number(100 - left) })
          : hint
      }>
      <SwitchField
        label={label}
        value={rows.length > 0}
        onChange={handleSwitch}
      />
      {rows.map((row, index) => (
        <Stack key={index} row gap={6}>
          <Stack grow row>
            <SelectChip
              label={t('costs.person', { number: index + 1 })}
              options={people}
              value={row.userId}
              onChange={userId => handleRow(index, { userId })}
            />
          </Stack>
          {shares && (
            <Text variant="label">
              {format.money(shares[index].amount, money.currency)}
            </Text>
          )}
          <Input
            aria-label={t('costs.percent', { number: index + 1 })}
            inputMode="decimal"
            selectTextOnFocus
            invalid={Boolean(error)}
            value={row.percent}
            onChangeText={percent => handleRow(index, { percent })}
            style={styles.percent}
          />
          <Text aria-hidden style={styles.sign}>
            %
          </Text>
          <IconButton
            icon="remove-circle-outline"
            tone="muted"
            label={t('common.removeNamed', {
              name: t('costs.person', { number: index + 1 }),
            })}
            onPress={() => onChange(rows.filter(other => other !== row))}
          />
        </Stack>
      ))}
      {rows.length > 0 && rows.length < LIMITS.splitRows - 1 && (
        <Stack row>
          <Button
            kind="plain"
            icon="add"
            label={t('costs.addPerson')}
            onPress={() =>
              onChange([
                ...rows,
                { userId: null, percent: numberText(Math.max(0, left)) },
              ])
            }
          />
        </Stack>
      )}
    </Field>
  );
};
