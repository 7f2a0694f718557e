import { type ReactNode, useState } from 'react';

import { useTranslation } from 'react-i18next';

import { Chip, ChipsField, type ControlProps, DayPicker } from '@components';
import { addDays, type Day } from '@domain/dates/days';
import { useFormat } from '@hooks/useFormat';
import { useViewer } from '@hooks/useViewer';

/** Today and yesterday in one tap; any other day from the calendar. */
export const DayChips = (field: ControlProps<Day>): ReactNode => {
  const { t } = useTranslation();
  const { today } = useViewer();
  const format = useFormat();
  const [isPicking, setIsPicking] = useState(false);
  const near = [today, addDays(today, -1)];
  const isFar = !near.includes(field.value);

  return (
    <ChipsField
      {...field}
      options={near.map(day => ({ value: day, label: format.day(day) }))}>
      <Chip
        icon="calendar-outline"
        label={isFar ? format.day(field.value) : t('costs.otherDay')}
        selected={isFar}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <DayPicker {...field} onClose={() => setIsPicking(false)} />
      )}
    </ChipsField>
  );
};
