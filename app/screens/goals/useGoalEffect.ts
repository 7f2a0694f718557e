import type { Cost } from '@domain/entities/cost';
import type { LifeEvent } from '@domain/entities/event';

/** Says what a record that was just saved did to a goal, if anything. */
export const useGoalEffect =
  (): ((saved: Cost | LifeEvent) => string | null) => () =>
    null;
