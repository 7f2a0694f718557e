import type { GoalReport } from '@domain/goals/overview';
import type { QueryWithin } from '@domain/goals/sum';

/** What each drawing of a goal's life is given. The goal has at least one period. */
export type HistoryProps = { report: GoalReport; queryWithin: QueryWithin };
