import { createContext, type ReactNode, useContext, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { useTranslation } from 'react-i18next';

import type { Day, Weekday } from '@domain/dates/days';
import { readDay } from '@domain/dates/typed';
import { LIMITS } from '@domain/limits';

import { Sheet } from '../../Sheet/Sheet';
import { TypedChoice } from '../TypedChoice';
import { Calendar } from './Calendar';
import { styles } from './styles';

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
  const { t } = useTranslation();
  const weekStart = useContext(WeekStartContext);
  const [text, setText] = useState(value ?? '');

  const handleChoose = (day: Day): void => {
    onClose();
    onChange(day);
  };

  return (
    <Sheet visible scroll={false} title={label} onClose={onClose}>
      <View style={styles.typed}>
        <TypedChoice
          label={t('common.typeDay')}
          text={text}
          onText={setText}
          read={readDay}
          error={t('common.badDay', LIMITS)}
          onChoose={handleChoose}
        />
      </View>
      <ScrollView keyboardShouldPersistTaps="handled">
        <Calendar value={value} weekStart={weekStart} onChoose={handleChoose} />
      </ScrollView>
    </Sheet>
  );
};
