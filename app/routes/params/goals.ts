import type { Draft } from '@domain/entities';

export type GoalsParams = {
  Goal: { id: string };
  GoalEditor: { id?: string; draft?: Partial<Draft<'goals'>> } | undefined;
  CheckIn: { id?: string; draft?: Partial<Draft<'goal-entries'>> } | undefined;
  Memories: undefined;
};
