import type { DayRange, Weekday } from '../dates/days';
import type { EventKind } from '../entities/event';

/** Whether a cost counts by what the viewer owes of it, or whole. */
export type Basis = 'mine' | 'total';

/**
 * Names a set of records in plain data. A chart's mark carries one, and the Records
 * screen lists what it names. Every condition given must hold.
 */
export type Query = {
  of: 'costs' | 'events' | 'tasks' | 'goal-entries';
  range?: DayRange;
  ids?: string[];
  /** Costs: the currency that they are counted in, converted where their event has a rate. */
  currency?: string;
  basis?: Basis;
  /** Costs: count each once, on its date, rather than by prorated shares. */
  onDate?: true;
  category?: string;
  weekday?: Weekday;
  eventId?: string;
  projectId?: string;
  /** These describe an event; a cost or task matches through its event. */
  eventKind?: EventKind;
  tag?: string;
  place?: string;
  dimension?: { key: string; value?: string };
  seriesId?: string;
  /** Tasks: only finished ones, by the day on which they were done. */
  done?: true;
  goalId?: string;
};
