import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton, Text, Touch } from '@components';
import { isOpen, type Task } from '@domain/entities/task';
import { canPostpone } from '@domain/tasks/changes';
import { outcomeOf } from '@domain/tasks/outcome';
import { useFormat } from '@hooks/useFormat';
import { useLedger } from '@hooks/useLedger';
import { useViewer } from '@hooks/useViewer';

import { linkName } from '../../links/links';
import { statusWords } from '../../tasks/describe';
import { useTaskActions } from '../../tasks/useTaskActions';
import { DayDot } from './DayDot';
import { styles } from './styles';

type TaskLineProps = { task: Task };

/** A task, with its tick in the grid's column for today. */
export const TaskLine = ({ task }: TaskLineProps): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ledger = useLedger();
  const { today } = useViewer();
  const format = useFormat();
  const actions = useTaskActions();
  const { id, title } = task;
  const isDone = !isOpen(task);
  const isOverdue = outcomeOf(task, today) === 'overdue';
  const details = [
    ...statusWords(task, today, format.day),
    linkName(ledger, task),
    task.note.trim().split('\n')[0],
  ];

  return (
    <View style={styles.row}>
      <Touch
        onPress={() => navigation.navigate('TaskEditor', { id })}
        style={styles.name}>
        <Text
          variant="label"
          tone={isDone ? 'muted' : 'text'}
          numberOfLines={2}
          style={isDone && styles.struck}>
          {title}
        </Text>
        <Text
          variant="caption"
          tone={isOverdue ? 'danger' : 'muted'}
          numberOfLines={isOverdue ? 2 : 1}>
          {details.filter(Boolean).join(' · ')}
        </Text>
      </Touch>
      {!isDone && canPostpone(task, today) && (
        <IconButton
          icon="time-outline"
          tone="muted"
          label={t('tasks.postponeNamed', { title })}
          onPress={() => actions.postpone(task)}
        />
      )}
      <Touch
        role="checkbox"
        aria-checked={isDone}
        aria-label={title}
        onPress={() => actions.toggle(task)}
        style={styles.column(true)}>
        <DayDot state={isDone ? 'done' : 'due'} />
      </Touch>
    </View>
  );
};
