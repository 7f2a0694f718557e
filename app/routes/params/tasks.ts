import type { Draft } from '@domain/entities';

export type TasksParams = {
  Tasks: undefined;
  TaskEditor: { id?: string; draft?: Partial<Draft<'tasks'>> } | undefined;
};
