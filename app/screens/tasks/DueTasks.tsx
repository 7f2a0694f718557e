import { type ReactNode, useMemo } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, Fade, Section } from '@components';
import { isOpen } from '@domain/entities/task';
import { agendaOf } from '@domain/tasks/lists';
import { useLedger } from '@hooks/useLedger';
import { useViewer } from '@hooks/useViewer';

import { TaskRow } from './TaskRow/TaskRow';

const MOST_ROWS = 10;

/** Today's and overdue tasks. A checked one stays in its place while there is room. */
export const DueTasks = (): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { tasks } = useLedger();
  const { today } = useViewer();
  const rows = useMemo(() => {
    const agenda = agendaOf(tasks, today);
    return agenda.length > MOST_ROWS ? agenda.filter(isOpen) : agenda;
  }, [tasks, today]);

  const openAll = (): void => navigation.navigate('Tasks');

  return (
    rows.length > 0 && (
      <Section
        title={t('tasks.dueToday')}
        action={{
          label: t('common.seeAll'),
          accessibilityLabel: `${t('common.seeAll')}: ${t('tasks.title')}`,
          onPress: openAll,
        }}>
        {rows.slice(0, MOST_ROWS).map(task => (
          <Fade key={task.id}>
            <TaskRow task={task} />
          </Fade>
        ))}
        {rows.length > MOST_ROWS && (
          <Button
            kind="plain"
            label={t('tasks.more', { count: rows.length - MOST_ROWS })}
            onPress={openAll}
          />
        )}
      </Section>
    )
  );
};
