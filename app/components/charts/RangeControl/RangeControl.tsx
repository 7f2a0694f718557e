import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { format } from '@config/format';
import { type Day, monthOf } from '@domain/dates/days';
import {
  canShift,
  type Period,
  PERIOD_UNITS,
  shiftPeriod,
  withUnit,
} from '@domain/reports/period';

import { IconButton } from '../../IconButton/IconButton';
import { Segmented } from '../../Segmented/Segmented';
import { Stack } from '../../Stack/Stack';
import { Text } from '../../Text/Text';

type RangeControlProps = {
  period: Period;
  today: Day;
  onChange: (period: Period) => void;
};

/** `January 2027`, `2027` or `All time`. */
export const usePeriodName = (): ((period: Period) => string) => {
  const { t } = useTranslation();
  return ({ unit, anchor }) => {
    if (unit === 'all') {
      return t('insights.range.all');
    }
    return unit === 'month'
      ? format.month(anchor)
      : t('insights.range.named', { year: anchor.slice(0, 4) });
  };
};

/** Month, year or all time, with back and forward. */
export const RangeControl = ({
  period,
  today,
  onChange,
}: RangeControlProps): ReactNode => {
  const { t } = useTranslation();
  const nameOf = usePeriodName();
  const { unit } = period;

  return (
    <Stack gap={2}>
      <Segmented
        label={t('insights.range.label')}
        options={PERIOD_UNITS.map(value => ({
          value,
          label: t(`insights.range.${value}`),
        }))}
        value={unit}
        onChange={next => onChange(withUnit(period, next, monthOf(today)))}
      />
      {unit !== 'all' && (
        <Stack row justify="space-between">
          <IconButton
            icon="chevron-back"
            label={t(`insights.range.back.${unit}`)}
            disabled={!canShift(period, -1)}
            onPress={() => onChange(shiftPeriod(period, -1))}
          />
          <Text variant="heading" aria-live="polite">
            {nameOf(period)}
          </Text>
          <IconButton
            icon="chevron-forward"
            label={t(`insights.range.forward.${unit}`)}
            disabled={!canShift(period, 1)}
            onPress={() => onChange(shiftPeriod(period, 1))}
          />
        </Stack>
      )}
    </Stack>
  );
};
