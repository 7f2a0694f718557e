import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import {
  Hint,
  ChipsField,
  type ControlProps,
  Field,
  IconButton,
  Input,
  numberFrom,
  optionsOf,
  Stack,
  SwitchField,
  Text,
  Touch,
} from '@components';
import type { Weekday } from '@domain/dates/days';
import type { Task } from '@domain/entities/task';
import { aimOf } from '@domain/tasks/habit';
import { scheduledDay } from '@domain/tasks/occurrence';
import { nextDays } from '@domain/tasks/recurrence';
import { useFormat } from '@hooks/useFormat';
import { useViewer } from '@hooks/useViewer';

import { weekFrom } from '../describe';
import {
  repeatValues,
  ruleOf,
  type TaskEditor,
  type TaskValues,
  withRule,
} from './form';
import { styles } from './styles';

type CountFieldProps = ControlProps<string> & { max?: number };

/** A small whole number on one line, typed or stepped. */
const CountField = ({
  label,
  value,
  onChange,
  max = Infinity,
  ...field
}: CountFieldProps): ReactNode => {
  const { t } = useTranslation();
  const count = numberFrom(value).value ?? 0;

  const step = (by: number): void =>
    onChange(String(Math.min(max, Math.max(1, count + by))));

  return (
    <Field {...field}>
      <Stack row gap={6}>
        <Stack grow>
          <Text variant="label">{label}</Text>
        </Stack>
        <IconButton
          icon="remove"
          fill="group"
          label={t('tasks.editor.less', { label })}
          disabled={count <= 1}
          onPress={() => step(-1)}
        />
        <Input
          aria-label={label}
          inputMode="numeric"
          selectTextOnFocus
          invalid={Boolean(field.error)}
          value={value}
          onChangeText={onChange}
          style={styles.count}
        />
        <IconButton
          icon="add"
          fill="group"
          label={t('tasks.editor.more', { label })}
          disabled={count >= max}
          onPress={() => step(1)}
        />
      </Stack>
    </Field>
  );
};

type RepeatFieldsProps = { editor: TaskEditor; existing: Task | undefined };

const REPEATS = [
  'none',
  'daily',
  'weekly',
  'monthly',
  'yearly',
  'everyNDays',
] as const;

/** The ways to repeat, each with its own fields and the days that it leads to. */
export const RepeatFields = ({
  editor,
  existing,
}: RepeatFieldsProps): ReactNode => {
  const { t } = useTranslation();
  const { weekStart } = useViewer();
  const format = useFormat();
  const { values, field } = editor;
  const { repeat, weekdays } = values;
  const rule = ruleOf(values);
  const from =
    existing && !values.movesLater
      ? scheduledDay(existing)
      : (values.due ?? values.start);

  const change = (patch: Partial<TaskValues>): void =>
    editor.set(withRule(values, patch));

  const toggle = (weekday: Weekday): void =>
    change({
      weekdays: weekdays.includes(weekday)
        ? weekdays.filter(other => other !== weekday)
        : [...weekdays, weekday],
    });

  return (
    <Stack gap={12}>
      <ChipsField
        label={t('tasks.editor.repeat')}
        options={optionsOf(REPEATS, 'tasks.repeat')}
        value={repeat}
        onChange={chosen =>
          chosen !== repeat && change(repeatValues(chosen, values.start))
        }
      />
      {repeat === 'weekly' && (
        <Field
          label={t('tasks.editor.weekdays')}
          error={field('weekdays').error}>
          <Stack row wrap gap={6}>
            {weekFrom(weekStart).map(weekday => {
              const isOn = weekdays.includes(weekday);
              return (
                <Touch
                  key={weekday}
                  role="checkbox"
                  aria-checked={isOn}
                  aria-label={format.weekday(weekday)}
                  onPress={() => toggle(weekday)}
                  style={styles.weekday(isOn)}>
                  <Text
                    variant="label"
                    tone={isOn ? 'onAccent' : 'text'}
                    maxFontSizeMultiplier={1.1}>
                    {format.weekday(weekday, 'short')}
                  </Text>
                </Touch>
              );
            })}
          </Stack>
        </Field>
      )}
      {repeat === 'monthly' && (
        <CountField
          {...field('monthDay')}
          max={31}
          onChange={monthDay => change({ monthDay })}
          label={t('tasks.editor.monthDay')}
          hint={
            (rule?.monthDay ?? 0) > 28
              ? t('tasks.editor.monthDayHint')
              : undefined
          }
        />
      )}
      {repeat !== 'none' && repeat !== 'daily' && repeat !== 'yearly' && (
        <CountField
          {...field('interval')}
          onChange={interval => change({ interval })}
          label={t(`tasks.editor.interval.${repeat}`)}
        />
      )}
      {rule && (
        <Hint>
          {t('tasks.editor.then', {
            days: nextDays(from, rule, 3).map(format.day).join(' · '),
          })}
        </Hint>
      )}
      {!existing && rule && aimOf(rule) && (
        <SwitchField {...field('hasGoal')} label={t('tasks.editor.hasGoal')} />
      )}
    </Stack>
  );
};
