import { optionsOf } from '../../option';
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
import type { Span } from '@domain/subjects/span';

import { IconButton } from '../../IconButton/IconButton';
import { Segmented } from '../../Segmented/Segmented';
import { Text } from '../../Text/Text';
import { styles } from './styles';

type Unit = Period['unit'] | 'pastYear';

type RangeControlProps = {
  period: Span;
  today: Day;
  onChange: (period: Period) => void;
  /** Offers the past 12 months too. */
  onPastYear?: () => void;
  units?: readonly Period['unit'][];
};

/** `January 2027`, `2027` or `All time`. */
export const periodName = ({ unit, anchor }: Period): string =>
  unit === 'month'
    ? format.month(anchor)
    : t(`insights.range.shown.${unit}`, { year: anchor.slice(0, 4) });

/** Month, year or all time, with back and forward. */
export const RangeControl = ({
  period: span,
  today,
  onChange,
  onPastYear,
  units = PERIOD_UNITS,
}: RangeControlProps): ReactNode => {
  const now = monthOf(today);
  const period: Period = 'anchor' in span ? span : { unit: 'all', anchor: now };
  const { unit, anchor } = period;
  const offered = onPastYear ? (['pastYear', ...units] as const) : units;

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
      {unit !== 'all' && (
        <View style={styles.steps}>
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
      )}
      <Segmented<Unit | null>
        quiet
        label={t('insights.range.label')}
        options={optionsOf(offered, 'insights.range')}
        value={span.unit === 'days' ? null : span.unit}
        onChange={next =>
          next === 'pastYear'
            ? onPastYear?.()
            : next && onChange(withUnit(period, next, now))
        }
      />
    </View>
  );
};
