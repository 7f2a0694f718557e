import { Hint } from '../../Text/Hint';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { format } from '@config/format';
import {
  addDays,
  addMonths,
  type Day,
  localDay,
  type Month,
  monthOf,
  startOfWeek,
  type Weekday,
  weekdayOf,
} from '@domain/dates/days';
import { LIMITS } from '@domain/limits';

import { Stack } from '../../Stack/Stack';
import { Stepper } from '../../Stepper';
import { Text } from '../../Text/Text';
import { Touch } from '../../Touch/Touch';
import { styles } from './styles';

/** Every month gets six weeks, so that the arrows stay under the thumb. */
const CELLS = 6 * 7;
const MONTHS_IN = { year: 12, month: 1 };

const isOffered = (month: Month): boolean =>
  month >= `${LIMITS.firstYear}-01` && month <= `${LIMITS.lastYear}-12`;

type CalendarProps = {
  value: Day | null;
  weekStart: Weekday;
  onChoose: (day: Day) => void;
};

/**
 * A month of days. Paper's calendar is not used: its arrows are too small for a thumb, and
 * its closed list of years stays in the way of keyboards and screen readers.
 */
export const Calendar = ({
  value,
  weekStart,
  onChoose,
}: CalendarProps): ReactNode => {
  const { t } = useTranslation();
  const today = localDay(Date.now());
  const [month, setMonth] = useState(monthOf(value ?? today));
  const first = startOfWeek(`${month}-01`, weekStart);
  const days = Array.from({ length: CELLS }, (_, index) =>
    addDays(first, index),
  );

  const stepper = (unit: 'year' | 'month', title: string): ReactNode => {
    const after = (step: number): Month =>
      addMonths(month, step * MONTHS_IN[unit]);
    return (
      <View style={styles.stepper}>
        <Stepper
          title={title}
          back={{
            label: t(`insights.range.back.${unit}`),
            disabled: !isOffered(after(-1)),
          }}
          forward={{
            label: t(`insights.range.forward.${unit}`),
            disabled: !isOffered(after(1)),
          }}
          onStep={step => setMonth(after(step))}
        />
      </View>
    );
  };

  return (
    <View style={styles.calendar}>
      <Stack row gap={0} justify="space-between">
        {stepper(
          'year',
          t('insights.range.shown.year', { year: month.slice(0, 4) }),
        )}
        {stepper('month', format.monthShort(month))}
      </Stack>
      <Stack row gap={0} aria-hidden>
        {days.slice(0, 7).map(day => (
          <View key={day} style={styles.cell}>
            <Hint maxFontSizeMultiplier={1.3}>
              {format.weekday(weekdayOf(day), 'narrow')}
            </Hint>
          </View>
        ))}
      </Stack>
      <Stack
        row
        wrap
        gap={0}
        role="radiogroup"
        aria-label={format.month(month)}>
        {days.map(day =>
          monthOf(day) === month ? (
            <Touch
              key={day}
              role="radio"
              aria-checked={day === value}
              aria-label={format.fullDate(day)}
              onPress={() => onChoose(day)}
              style={[styles.cell, styles.day]}>
              <View style={styles.disc(day === value, day === today)}>
                <Text
                  variant={day === value ? 'strong' : 'body'}
                  tone={day === value ? 'onAccent' : 'text'}
                  maxFontSizeMultiplier={1.3}>
                  {Number(day.slice(8))}
                </Text>
              </View>
            </Touch>
          ) : (
            <View key={day} style={[styles.cell, styles.day]} />
          ),
        )}
      </Stack>
    </View>
  );
};
