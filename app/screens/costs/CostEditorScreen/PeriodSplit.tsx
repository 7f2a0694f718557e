import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import {
  Card,
  type ControlProps,
  DateField,
  Field,
  Stack,
  SwitchField,
  Text,
} from '@components';
import { format } from '@config/format';
import { monthParts } from '@domain/costs/prorate';
import {
  addDays,
  type Day,
  type DayRange,
  daysBetween,
} from '@domain/dates/days';
import type { Money } from '@domain/money/currency';

import { monthFrom } from './values';

const PREVIEWED = 13;

/** A first day past the last takes the whole period along. */
const startingOn = (period: DayRange, from: Day): DayRange => ({
  from,
  to:
    from <= period.to
      ? period.to
      : addDays(from, Math.max(0, daysBetween(period.from, period.to))),
});

type PeriodSplitProps = ControlProps<DayRange | null> & {
  money?: Money;
  date: Day;
};

export const PeriodSplit = ({
  label,
  error,
  value: period,
  onChange,
  money,
  date,
}: PeriodSplitProps): ReactNode => {
  const { t } = useTranslation();
  const parts =
    money && period && period.from <= period.to
      ? monthParts(money.amount, period)
      : [];

  return (
    <Stack>
      <Field error={error}>
        <SwitchField
          label={label}
          value={period !== null}
          onChange={isOn => onChange(isOn ? monthFrom(date) : null)}
        />
        {period && (
          <Stack row align="flex-start">
            <Stack grow>
              <DateField
                label={t('costs.firstDay')}
                value={period.from}
                onChange={from => onChange(startingOn(period, from))}
              />
            </Stack>
            <Stack grow>
              <DateField
                label={t('costs.lastDay')}
                value={period.to}
                onChange={to => onChange({ ...period, to })}
              />
            </Stack>
          </Stack>
        )}
      </Field>
      {money && parts.length > 0 && (
        <Card>
          {parts.slice(0, PREVIEWED).map(part => (
            <Stack key={part.month} row justify="space-between">
              <Text>{format.month(part.month)}</Text>
              <Text variant="strong">
                {format.money(part.amount, money.currency)}
              </Text>
            </Stack>
          ))}
          {parts.length > PREVIEWED && (
            <Text tone="muted">
              {t('costs.moreMonths', { count: parts.length - PREVIEWED })}
            </Text>
          )}
        </Card>
      )}
    </Stack>
  );
};
