import type { ReactNode } from 'react';
import { View } from 'react-native';

import { t } from 'i18next';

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
import { Text } from '../../Text/Text';
import { styles } from './styles';

type RangeControlProps = {
  period: Period;
  today: Day;
  onChange: (period: Period) => void;
  units?: readonly Period['unit'][];
};

/** `January 2027`, `2027` or `All time`. */
export const periodName = ({ unit, anchor }: Period): string =>
  unit === 'month'
    ? format.month(anchor)
    : t(`insights.range.shown.${unit}`, { year: anchor.slice(0, 4) });

/** Month, year or all time, with back and forward. */
export const RangeControl = ({
  period,
  today,
  onChange,
  units = PERIOD_UNITS,
}: RangeControlProps): ReactNode => {
  const { unit, anchor } = period;

  const stepper = (step: -1 | 1): ReactNode =>
    unit !== 'all' && (
      <IconButton
        icon={step < 0 ? 'chevron-back' : 'chevron-forward'}
        label={t(`insights.range.${step < 0 ? 'back' : 'forward'}.${unit}`)}
        disabled={!canShift(period, step)}
        onPress={() => onChange(shiftPeriod(period, step))}
      />
    );

  return (
    <View style={styles.control}>
      <View style={styles.steps(unit !== 'all')}>
        {stepper(-1)}
        <Text
          variant="strong"
          align="center"
          aria-live="polite"
          maxFontSizeMultiplier={1.3}
          style={styles.name}>
          {t(`insights.range.shown.${unit}`, {
            year: anchor.slice(0, 4),
            month: format.monthShort(anchor),
          })}
        </Text>
        {stepper(1)}
      </View>
      <Segmented
        quiet
        label={t('insights.range.label')}
        options={units.map(value => ({
          value,
          label: t(`insights.range.${value}`),
        }))}
        value={unit}
        onChange={next => onChange(withUnit(period, next, monthOf(today)))}
      />
    </View>
  );
};
