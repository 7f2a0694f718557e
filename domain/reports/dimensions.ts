import {
  dayOf,
  type DayRange,
  isWithin,
  type Month,
  monthOf,
} from '../dates/days';
import type { LifeEvent } from '../entities/event';
import { groupBy } from '../group';
import { labelsOf } from './match';

export type Measure = { value: number; unit: string };

export type Dimension = {
  key: string;
  label: string;
  count: number;
  /** Most of its values are measures, such as "12 km". */
  isNumeric: boolean;
};

/** The values given in one unit. */
export type MeasureSum = {
  unit: string;
  months: Set<Month>;
  values: { event: LifeEvent; value: number }[];
};

const GROUPED = /^([-+]?[1-9]\d{0,2}(?:,\d{3})+(?:\.\d+)?) ?(\D*)$/;
const PLAIN = /^([-+]?(?:\d+(?:[.,]\d+)?|\.\d+)) ?(\D*)$/;

/** Reads folded text such as `12 km`, `12,5km` or `1,200 m`. */
export const measureOf = (text: string): Measure | null => {
  const grouped = GROUPED.exec(text);
  const match = grouped ?? PLAIN.exec(text);
  return (
    match && {
      value: Number(match[1].replace(/,/g, grouped ? '' : '.')),
      unit: match[2],
    }
  );
};

/** The custom dimensions in use, most used first. */
export const dimensionsOf = (events: readonly LifeEvent[]): Dimension[] => {
  const found = new Map<
    string,
    { label: string; ids: Set<string>; lean: number }
  >();
  for (const event of events) {
    labelsOf(event).dimensions.forEach(({ key, value }, index) => {
      if (value) {
        const entry = found.get(key) ?? {
          label: event.dimensions[index].key,
          ids: new Set(),
          lean: 0,
        };
        found.set(key, entry);
        entry.ids.add(event.id);
        entry.lean += measureOf(value) ? 1 : -1;
      }
    });
  }
  return Array.from(found, ([key, { label, ids, lean }]) => ({
    key,
    label,
    count: ids.size,
    isNumeric: lean > 0,
  })).sort((a, b) => b.count - a.count);
};

/** A sum for each unit, as km and miles are never added. A bare number takes the only unit in use. */
export const measureSums = (
  events: readonly LifeEvent[],
  key: string,
): MeasureSum[] => {
  const measures = events.flatMap(event =>
    labelsOf(event).dimensions.flatMap(dimension => {
      const measure = dimension.key === key && measureOf(dimension.value);
      return measure ? [{ event, ...measure }] : [];
    }),
  );
  const units = [...new Set(measures.map(({ unit }) => unit).filter(Boolean))];
  return Array.from(
    groupBy(measures, ({ unit }) => (units.length === 1 ? units[0] : unit)),
    ([unit, values]) => ({
      unit,
      months: new Set(values.map(({ event }) => monthOf(event.startAt))),
      values,
    }),
  ).sort((a, b) => b.values.length - a.values.length);
};

/** The sum for the events that start in a range, and their ids. */
export const sumWithin = (
  { unit, values }: MeasureSum,
  range: DayRange,
): Measure & { ids: string[] } => {
  const within = values.filter(({ event }) =>
    isWithin(dayOf(event.startAt), range),
  );
  return {
    unit,
    value: within.reduce((sum, { value }) => sum + value, 0),
    ids: [...new Set(within.map(({ event }) => event.id))],
  };
};
