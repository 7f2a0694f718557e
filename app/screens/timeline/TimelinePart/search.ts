import type { Day } from '@domain/dates/days';
import type { TimelineFilter } from '@domain/timeline/filter';

/** What the user has typed and chosen. Insights holds it, so that it outlasts a look at another part. */
export type Search = Pick<
  TimelineFilter,
  'text' | 'types' | 'projectId' | 'category' | 'tag'
> & { from?: Day; to?: Day };
