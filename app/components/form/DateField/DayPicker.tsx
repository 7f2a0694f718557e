import { createContext, type ReactNode, useContext } from 'react';

import {
  DatePickerModal,
  en,
  ja,
  registerTranslation,
} from 'react-native-paper-dates';

import { dateLocale, language } from '@config/locale';
import {
  type Day,
  localDay,
  localInstant,
  type Weekday,
} from '@domain/dates/days';
import { LIMITS } from '@domain/limits';

registerTranslation(dateLocale, { en, ja }[language]);

export const WeekStartContext = createContext<Weekday>(1);

type DayPickerProps = {
  label: string;
  value: Day | null;
  onChange: (day: Day) => void;
  onClose: () => void;
};

/** The calendar, open for as long as it is rendered. A tap on a day chooses it. */
export const DayPicker = ({
  label,
  value,
  onChange,
  onClose,
}: DayPickerProps): ReactNode => {
  const weekStart = useContext(WeekStartContext);

  const handlePick = ({ date }: { date?: Date }): void => {
    if (date) {
      onChange(localDay(date));
    }
    onClose();
  };

  return (
    <DatePickerModal
      visible
      mode="single"
      label={label}
      locale={dateLocale}
      date={value ? localInstant(value, '12:00') : undefined}
      startYear={LIMITS.firstYear}
      endYear={LIMITS.lastYear}
      startWeekOnMonday={weekStart === 1}
      presentationStyle="pageSheet"
      onChange={handlePick}
      onConfirm={handlePick}
      onDismiss={onClose}
    />
  );
};
