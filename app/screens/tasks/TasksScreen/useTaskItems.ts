import { useEffect, useMemo, useState } from 'react';

import { useIsFocused } from '@react-navigation/native';

import type { Task } from '@domain/entities/task';
import { findRecord } from '@domain/ledger/table';
import { closedTasks, dueTasks, upcomingTasks } from '@domain/tasks/lists';
import { useLedger } from '@hooks/useLedger';
import { useViewer } from '@hooks/useViewer';

type Group = 'today' | 'upcoming' | 'done';

export type TaskItem =
  | { type: 'heading'; key: Group; count: number }
  | { type: 'nothingDue'; key: string }
  | { type: 'task'; key: string; task: Task };

const PAGE = 50;

/** A checked row shows its tick before it moves, so the next row never slides under a finger. */
const REGROUP_MS = 500;

/** The rows of Today, Upcoming and Done. Done grows a page at a time. */
export const useTaskItems = (): { items: TaskItem[]; showMore: () => void } => {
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
    () => ({
      today: dueTasks(grouped, today),
      upcoming: upcomingTasks(grouped, today),
      done: closedTasks(grouped, doneCount),
    }),
    [grouped, today, doneCount],
  );

  const items = useMemo((): TaskItem[] => {
    const itemsOf = (key: Group): TaskItem[] => {
      const rows = groups[key].flatMap(({ id }): TaskItem[] => {
        const task = findRecord(tasks, id);
        return task ? [{ type: 'task', key: id, task }] : [];
      });
      return rows.length > 0
        ? [{ type: 'heading', key, count: rows.length }, ...rows]
        : [];
    };
    const due = itemsOf('today');
    const rest = [...itemsOf('upcoming'), ...itemsOf('done')];
    return due.length === 0 && rest.length > 0
      ? [
          { type: 'heading', key: 'today', count: 0 },
          { type: 'nothingDue', key: 'nothingDue' },
          ...rest,
        ]
      : [...due, ...rest];
  }, [groups, tasks]);

  return { items, showMore: () => setDoneCount(groups.done.length + PAGE) };
};
