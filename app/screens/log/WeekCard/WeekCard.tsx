import {
  type ReactNode,
  useCallback,
  useDeferredValue,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Hint, Button, Card, Stack, Text } from '@components';
import { format } from '@config/format';
import { type Day, weekdayOf } from '@domain/dates/days';
import { isOpen } from '@domain/entities/task';
import { streaksOf } from '@domain/log/streaks';
import { weekOf } from '@domain/log/week';
import { useDeviceStorage, useDeviceValue } from '@hooks/useDeviceStorage';
import { useWorkLater } from '@hooks/useLater';
import { useLedger } from '@hooks/useLedger';
import { useViewer } from '@hooks/useViewer';

import { GoalTile } from './GoalTile';
import { HabitRow, TAPPED_DAYS } from './HabitRow';
import { HabitSheet } from './HabitSheet';
import { styles } from './styles';
import { TaskLine } from './TaskLine';
import { useHabitActions } from './useHabitActions';

/** So many keep the latest costs within a swipe. The rest are a tap away. */
const MOST = { tasks: 5, habits: 8, goals: 4 };
const SHOWS_ALL = 'log.showsAll';

/** Today's tasks, then the last seven days of each habit, then the other goals. */
export const WeekCard = (): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ledger = useLedger();
  const viewer = useViewer();
  const { today, weekStart } = viewer;
  // A narrow phone gives the room to the habits' names.
  const days = useWindowDimensions().width < 360 ? 4 : 7;
  const storage = useDeviceStorage();
  const wantsAll = useDeviceValue<boolean>(SHOWS_ALL) ?? false;
  const showsAll = useDeferredValue(wantsAll, false);
  const [openId, setOpenId] = useState<string | null>(null);
  const handleClose = (): void => setOpenId(null);
  const actions = useHabitActions(handleClose);

  const week = useMemo(() => weekOf(ledger, viewer), [ledger, viewer]);
  const shown = useMemo(
    () => ({
      habits: showsAll ? week.habits : week.habits.slice(0, MOST.habits),
      goals: showsAll ? week.goals : week.goals.slice(0, MOST.goals),
    }),
    [week, showsAll],
  );
  // Streaks read history, so they wait until a launch or a tick has been drawn.
  const streaks = useWorkLater(
    useCallback(
      () => streaksOf(ledger, viewer, shown),
      [ledger, viewer, shown],
    ),
  );

  const latest = useRef({ week, actions });
  useEffect(() => {
    latest.current = { week, actions };
  });
  const handleTick = useCallback((id: string, day: Day): void => {
    const habit = latest.current.week.habits.find(each => each.id === id);
    if (habit) {
      latest.current.actions.tick(habit, day);
    }
  }, []);

  const { habits, goals } = shown;
  // A ticked task stays in its place while there is room.
  const tasks =
    week.tasks.length > MOST.tasks ? week.tasks.filter(isOpen) : week.tasks;
  const folded =
    Math.max(0, week.habits.length - MOST.habits) +
    Math.max(0, week.goals.length - MOST.goals);
  const opened = week.habits.find(({ id }) => id === openId);
  if (tasks.length + habits.length + goals.length === 0) {
    return null;
  }

  return (
    <Card style={styles.card}>
      {tasks.length > 0 && (
        <View role="group" aria-label={t('tasks.dueToday')}>
          {tasks.slice(0, MOST.tasks).map(task => (
            <TaskLine key={task.id} task={task} />
          ))}
          {tasks.length > MOST.tasks && (
            <Button
              kind="plain"
              label={t('tasks.more', { count: tasks.length - MOST.tasks })}
              onPress={() => navigation.navigate('Tasks')}
            />
          )}
        </View>
      )}
      {habits.length > 0 && (
        <View>
          {tasks.length > 0 && <View style={styles.rule} />}
          <View style={styles.head}>
            <Stack grow>
              <Hint role="heading">{t('log.week.title', { days })}</Hint>
            </Stack>
            {habits[0].cells.slice(-days).map(({ day }, index) => (
              <View
                key={day}
                aria-hidden
                style={styles.column(index >= days - TAPPED_DAYS)}>
                <Text
                  variant={day === today ? 'label' : 'caption'}
                  tone={day === today ? 'accentText' : 'muted'}
                  maxFontSizeMultiplier={1.2}>
                  {format.weekday(weekdayOf(day), 'narrow')}
                </Text>
              </View>
            ))}
          </View>
          {habits.map(habit => (
            <HabitRow
              key={habit.id}
              habit={habit}
              streak={streaks?.get(habit.id)}
              days={days}
              today={today}
              weekStart={weekStart}
              onOpen={setOpenId}
              onTick={handleTick}
            />
          ))}
        </View>
      )}
      {goals.length > 0 && (
        <View>
          {tasks.length + habits.length > 0 && <View style={styles.rule} />}
          <View style={styles.tiles}>
            {goals.map(progress => (
              <GoalTile
                key={progress.goal.id}
                progress={progress}
                streak={streaks?.get(progress.goal.id)}
              />
            ))}
          </View>
        </View>
      )}
      {folded > 0 && (
        <Button
          kind="plain"
          label={
            wantsAll
              ? t('log.week.fewer')
              : t('log.week.more', { count: folded })
          }
          onPress={() => storage.set(SHOWS_ALL, !wantsAll)}
        />
      )}
      {opened && (
        <HabitSheet
          habit={opened}
          streak={streaks?.get(opened.id)}
          onClose={handleClose}
        />
      )}
    </Card>
  );
};
