import type { ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Row, Text, Touch } from '@components';
import { isOpen, type Task } from '@domain/entities/task';
import { outcomeOf } from '@domain/tasks/outcome';
import { useFormat } from '@hooks/useFormat';
import { useLedger } from '@hooks/useLedger';
import { useViewer } from '@hooks/useViewer';

import { linkName } from '../../links/links';
import { CheckCircle } from '../CheckCircle/CheckCircle';
import { ruleText, standingOf } from '../describe';
import { useTaskActions } from '../useTaskActions';
import { styles } from './styles';

type TaskRowProps = { task: Task; showLink?: boolean };

export const TaskRow = ({ task, showLink = true }: TaskRowProps): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ledger = useLedger();
  const { today, weekStart } = useViewer();
  const format = useFormat();
  const { toggle, skip } = useTaskActions();

  const isOverdue = outcomeOf(task, today) === 'overdue';
  const closedAs = task.doneAt ? 'done' : 'skipped';
  const details = [
    ...standingOf(task, today, format.day),
    task.recurrence && ruleText(task.recurrence, weekStart),
    showLink && linkName(ledger, task),
  ];

  return (
    <Row
      title={task.title}
      subtitle={details.filter(Boolean).join(' · ')}
      subtitleTone={isOverdue ? 'danger' : 'muted'}
      struck={!isOpen(task)}
      onPress={() => navigation.navigate('TaskEditor', { id: task.id })}
      leading={
        <CheckCircle
          key={task.id}
          label={task.title}
          state={isOpen(task) ? 'open' : closedAs}
          onPress={() => toggle(task)}
        />
      }
      trailing={
        isOverdue &&
        task.recurrence && (
          <Touch
            aria-label={t('tasks.skipNamed', { title: task.title })}
            onPress={() => skip(task)}
            style={styles.skip}>
            <Text
              variant="label"
              tone="accentText"
              align="center"
              maxFontSizeMultiplier={1.2}>
              {t('tasks.skip')}
            </Text>
          </Touch>
        )
      }
    />
  );
};
