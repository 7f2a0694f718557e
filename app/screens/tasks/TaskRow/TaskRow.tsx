import type { ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton, Row, Stack, Text, Touch } from '@components';
import { joined } from '@components/reportWords';
import { isFinished, isOpen, type Task } from '@domain/entities/task';
import { canPostpone } from '@domain/tasks/changes';
import { daysBehind, groupOf } from '@domain/tasks/lists';
import { scheduledDay } from '@domain/tasks/occurrence';
import { outcomeOf } from '@domain/tasks/outcome';
import { useFormat } from '@hooks/useFormat';
import { useLedger } from '@hooks/useLedger';
import { useViewer } from '@hooks/useViewer';

import { linkName } from '../../links/links';
import { CheckCircle } from '../CheckCircle/CheckCircle';
import { ruleText, statusWords } from '../describe';
import { useTaskActions } from '../useTaskActions';
import { styles } from './styles';

type TaskRowProps = { task: Task; showLink?: boolean };

export const TaskRow = ({ task, showLink = true }: TaskRowProps): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ledger = useLedger();
  const { today, weekStart } = useViewer();
  const format = useFormat();
  const actions = useTaskActions();

  const { title, recurrence } = task;
  const outcome = outcomeOf(task, today);
  const isDue = isOpen(task) && groupOf(task, today) === 'today';
  const behind = isDue ? daysBehind(ledger.tasks, today, task) : 0;
  const isBehind = behind > 0 || (outcome === 'overdue' && recurrence !== null);
  const finishedAs = task.doneAt ? 'done' : 'skipped';
  const details = [
    ...statusWords(task, today, format.day),
    behind > 0 && t('tasks.behind', { count: behind }),
    recurrence && ruleText(recurrence, scheduledDay(task), weekStart),
    showLink && linkName(ledger, task),
    task.note.trim().split('\n')[0],
  ];

  return (
    <Row
      title={title}
      subtitle={joined(...details)}
      subtitleTone={
        outcome === 'overdue' || outcome === 'missed' ? 'danger' : 'muted'
      }
      struck={isFinished(task)}
      onPress={() => navigation.navigate('TaskEditor', { id: task.id })}
      leading={
        <CheckCircle
          key={task.id}
          label={title}
          state={isFinished(task) ? finishedAs : 'open'}
          onPress={() => actions.toggle(task)}
        />
      }
      trailing={
        isDue && (
          <Stack row gap={0}>
            {isBehind && (
              <Touch
                aria-label={t('tasks.skipNamed', { title })}
                onPress={() => actions.skipToToday(task)}
                style={styles.skip}>
                <Text
                  variant="label"
                  tone="accentText"
                  align="center"
                  maxFontSizeMultiplier={1.2}>
                  {t('tasks.skip')}
                </Text>
              </Touch>
            )}
            {canPostpone(task, today) ? (
              <IconButton
                icon="time-outline"
                tone="muted"
                label={t('tasks.postponeNamed', { title })}
                onPress={() => actions.postpone(task)}
              />
            ) : (
              !isBehind && (
                <IconButton
                  icon="play-skip-forward-outline"
                  tone="muted"
                  label={t('tasks.skipTodayNamed', { title })}
                  onPress={() => actions.skip(task)}
                />
              )
            )}
          </Stack>
        )
      }
    />
  );
};
