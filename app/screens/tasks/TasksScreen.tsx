import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useMemo,
  useState,
} from 'react';

import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card, Icon, ListHeading, Stack, Text } from '@components';
import type { Task } from '@domain/entities/task';
import { groupBy } from '@domain/group';
import { findRecord } from '@domain/ledger/table';
import {
  closedTasks,
  groupOf,
  type OpenGroup,
  openTasks,
} from '@domain/tasks/lists';
import { useLedger } from '@hooks/useLedger';
import { useViewer } from '@hooks/useViewer';

import { RecordList } from '../RecordList';
import { NotificationBanner } from './NotificationBanner';
import { TaskRow } from './TaskRow/TaskRow';

type Group = OpenGroup | 'done';

type TaskItem =
  | { type: 'heading'; key: Group; count: number }
  | { type: 'nothingDue'; key: string }
  | { type: 'task'; key: string; task: Task };

const PAGE = 50;

/** A checked row shows its tick before it moves, so the next row never slides under a finger. */
const REGROUP_MS = 500;

/** The rows of Today, Upcoming, Anytime and Done. Done grows a page at a time. */
const useTaskItems = (): { items: TaskItem[]; showMore: () => void } => {
  const { tasks } = useLedger();
  const { today } = useViewer();
  const delay = useIsFocused() ? REGROUP_MS : 0;
  const [grouped, setGrouped] = useState(tasks);
  const [doneCount, setDoneCount] = useState(PAGE);

  useEffect(() => {
    const timer = setTimeout(() => setGrouped(tasks), delay);
    return () => clearTimeout(timer);
  }, [tasks, delay]);

  const groups = useMemo(
    () =>
      groupBy(openTasks(grouped, today), (task): Group =>
        groupOf(task, today),
      ).set('done', closedTasks(grouped, doneCount)),
    [grouped, today, doneCount],
  );

  const items = useMemo((): TaskItem[] => {
    const itemsOf = (key: Group): TaskItem[] => {
      const rows = (groups.get(key) ?? []).map((task): TaskItem => ({
        type: 'task',
        key: task.id,
        task: (grouped !== tasks && findRecord(tasks, task.id)) || task,
      }));
      return rows.length > 0
        ? [{ type: 'heading', key, count: rows.length }, ...rows]
        : [];
    };
    const due = itemsOf('today');
    const rest = (['upcoming', 'anytime', 'done'] as const).flatMap(itemsOf);
    return due.length === 0 && rest.length > 0
      ? [
          { type: 'heading', key: 'today', count: 0 },
          { type: 'nothingDue', key: 'nothingDue' },
          ...rest,
        ]
      : [...due, ...rest];
  }, [groups, grouped, tasks]);

  return {
    items,
    showMore: () => setDoneCount((groups.get('done')?.length ?? 0) + PAGE),
  };
};

export const TasksScreen = (): ReactNode => {
  const { t } = useTranslation();
  const { items, showMore } = useTaskItems();

  const renderItem = (item: TaskItem): ReactElement => {
    switch (item.type) {
      case 'task':
        return <TaskRow task={item.task} />;
      case 'heading':
        return (
          <ListHeading
            title={t(`tasks.groups.${item.key}`)}
            value={
              item.key !== 'done' && item.count > 0
                ? t('tasks.left', { count: item.count })
                : undefined
            }
          />
        );
      case 'nothingDue':
        return (
          <Card tone="feature">
            <Stack row gap={12}>
              <Icon name="sunny-outline" size={28} />
              <Text variant="strong">{t('tasks.nothingDue')}</Text>
            </Stack>
          </Card>
        );
    }
  };

  return (
    <RecordList
      strings="tasks"
      icon="checkmark-done-outline"
      editor="TaskEditor"
      header={<NotificationBanner />}
      items={items}
      keyOf={item => item.key}
      typeOf={item => item.type}
      renderItem={renderItem}
      onEndReached={showMore}
    />
  );
};
