import type { DayRange, Weekday } from '../dates/days';
import type { EventKind } from '../entities/event';
import type { TaskOutcome } from '../tasks/outcome';

/** Whether a cost counts by what the viewer owes of it, or whole. */
export type Basis = 'mine' | 'total';

/**
 * Names a set of records in plain data. A chart's mark carries one, and the Records
 * screen lists what it names. Every condition given must hold.
 */
export type Query = {
  of: 'costs' | 'events' | 'tasks' | 'goal-entries';
  range?: DayRange;
  /** Days of the range that do not count. */
  exceptDays?: DayRange[];
  ids?: string[];
  /** Spread costs, by id: further days on which that one does not count. */
  exceptDaysOf?: Record<string, DayRange[]>;
  /** Costs: counted in this currency (default: the viewer's), by their event's rate if need be. */
  currency?: string;
  /** Costs: `mine` unless given. */
  basis?: Basis;
  /** Costs: count each once, on its date, rather than by prorated shares. */
  onDate?: true;
  /** Costs and events that a search for these words finds. */
  text?: string;
  /** The names under which the app shows categories, so that `text` finds them by those too. */
  shownAs?: Record<string, string>;
  /** Costs with this note, in any spelling: a shop, as a rule. Blank means those with none. */
  note?: string;
  category?: string;
  /** Costs that hold any of these names themselves, whatever those have been renamed to since. */
  categoryNames?: string[];
  exceptCategories?: string[];
  /** Costs: only the payments of repeating costs and those like them, or only the others. */
  fixed?: boolean;
  weekday?: Weekday;
  eventId?: string;
  /** Any of these events. */
  eventIds?: string[];
  /** Linked to an event, whichever it is, but for a Household. */
  anyEvent?: true;
  projectId?: string;
  /** These describe an event; a cost or task matches through its event. */
  eventKind?: EventKind;
  tag?: string;
  place?: string;
  dimension?: { key: string; value?: string };
  seriesId?: string;
  /**
   * Tasks: only finished ones, by the day on which they were done, or with `seriesId` the routine's day.
   * Events: only those that have begun.
   */
  done?: true;
  outcomes?: TaskOutcome[];
  goalId?: string;
};

/** The conditions of a query, for a function that knows what it counts. */
export type Conditions = Omit<Query, 'of'>;

/** How money is counted. */
export type Counting = Pick<Query, 'basis' | 'currency'>;
