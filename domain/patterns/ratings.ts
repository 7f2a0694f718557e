import { sum } from 'simple-statistics';

import { addDays } from '../dates/days';
import { isOuting, type LifeEvent } from '../entities/event';
import { type Ledger, recordsWithin } from '../ledger/table';
import type { Viewer } from '../ledger/viewer';
import { labelsOf } from '../reports/match';
import type { Label, Trial, Trials } from './pattern';
import { contrastOf, exactUpperTail, upperTail } from './statistics';

/** Events are few, so they get three years. */
const DAYS = 3 * 365;
const LEAST_EVENTS = 5;
const LEAST_STARS = 0.5;
const EXACT_UP_TO = 20;
const STARS = [1, 2, 3, 4, 5];

type Group = { label: Label; events: Set<LifeEvent> };

const starsOf = (event: LifeEvent): number => event.rating as number;

const groupsOf = (events: readonly LifeEvent[]): Group[] => {
  const groups = new Map<string, Group>();
  const file = (key: string, label: Label, event: LifeEvent): void => {
    if (!groups.get(key)?.events.add(event)) {
      groups.set(key, { label, events: new Set([event]) });
    }
  };
  for (const event of events) {
    const { place, tags, dimensions } = labelsOf(event);
    tags.forEach((tag, index) =>
      file(`tag ${tag}`, { tag: event.tags[index] }, event),
    );
    if (place) {
      file(`place ${place}`, { place: event.place.trim() }, event);
    }
    dimensions.forEach(({ key, value }, index) => {
      if (value) {
        const dimension = event.dimensions[index];
        file(`dimension ${key}\n${value}`, { dimension }, event);
      }
    });
  }
  return [...groups.values()].filter(
    group =>
      Math.min(group.events.size, events.length - group.events.size) >=
      LEAST_EVENTS,
  );
};

/** Two-sided. Ratings bunch at the top, so a small group that looks unusual gets the exact test. */
const chanceOf = (
  size: number,
  total: number,
  all: readonly number[],
  allStars: number,
  unit: number,
): number => {
  const excess = total - (size * allStars) / all.length;
  const variance = (unit * size * (all.length - size)) / (all.length - 1);
  const rough = upperTail({ excess: Math.abs(excess) - 0.5, variance });
  const smaller = Math.min(size, all.length - size);
  if (rough > 0.01 || smaller > EXACT_UP_TO) {
    return 2 * rough;
  }
  const stars = smaller === size ? total : allStars - total;
  const counts = STARS.map(
    star => all.filter(rating => rating === star).length,
  );
  return (
    2 *
    (excess > 0 === (smaller === size)
      ? exactUpperTail(counts, smaller, stars - smaller)
      : exactUpperTail(counts.reverse(), smaller, 5 * smaller - stars))
  );
};

/** Says the same as a group: nearly all its events are among those, or it is their complement. */
const echoes = ({ events }: Group, told: Group, total: number): boolean => {
  const shared = [...events].filter(event => told.events.has(event)).length;
  return (
    shared >= 0.8 * events.size ||
    (shared === 0 && events.size + told.events.size >= 0.9 * total)
  );
};

/** Tags, places and dimensions whose events rate above or below the other rated events. */
export const searchRatings = (ledger: Ledger, { today }: Viewer): Trials => {
  const range = { from: addDays(today, -DAYS), to: today };
  const events = recordsWithin(ledger, 'events', range).filter(
    event => event.rating !== null && isOuting(event),
  );
  const all = events.map(starsOf);
  const allStars = sum(all);
  const unit = all.length && contrastOf([all[0]], all).variance;
  const told: Group[] = [];

  const trials = groupsOf(events).map((group): Trial => {
    const count = group.events.size;
    const total = sum([...group.events].map(starsOf));
    const otherCount = all.length - count;
    const [average, others] = [total / count, (allStars - total) / otherCount];
    return {
      p: chanceOf(count, total, all, allStars, unit),
      confirm: () => {
        if (
          Math.abs(average - others) < LEAST_STARS ||
          told.some(other => echoes(group, other, all.length))
        ) {
          return null;
        }
        told.push(group);
        const ids = [...group.events].map(event => event.id);
        const rest = events.filter(event => !group.events.has(event));
        return {
          kind: 'rating',
          label: group.label,
          average,
          count,
          others,
          otherCount,
          otherQuery: { of: 'events', ids: rest.map(({ id }) => id), range },
          query: { of: 'events', ids, range },
        };
      },
    };
  });
  return { trials };
};
