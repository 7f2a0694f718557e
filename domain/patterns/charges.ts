import { resolveCategory } from '../costs/categories';
import { ruleOn } from '../costs/rhythms';
import { countedAmount } from '../costs/shares';
import { repeatingFrom } from '../costs/startRepeating';
import {
  addDays,
  addMonths,
  type Day,
  type DayRange,
  daysBetween,
  isWithin,
  monthOf,
} from '../dates/days';
import type { Draft } from '../entities';
import type { Cost } from '../entities/cost';
import { foldLabel } from '../fold';
import { groupBy } from '../group';
import { eventOf } from '../ledger/links';
import { type Ledger, summarize } from '../ledger/table';
import type { Viewer } from '../ledger/viewer';
import { sumBy } from '../lists';
import { type Couple, householdIdFor } from '../sharing/household';
import { peopleAgain } from '../sharing/reach';
import { clampedDay } from '../tasks/recurrence';
import type { Charge, Pattern } from './pattern';

/** `slack` is the days that a payment may stray by; `least`, the payments needed. */
const CADENCES = {
  month: { days: 30.4, slack: 4, least: 3, perYear: 12 },
  week: { days: 7, slack: 1, least: 6, perYear: 52 },
};

type Cadence = Charge['cadence'];

const MOST_IN_A_MONTH = 6;
const LEAST_IF_VARYING = 6;
const LEAST_IF_UNNAMED = 4;

/** Costs by owner, event, category, currency and note. Those with no note are also filed by amount. */
const seriesOf = summarize((all: readonly Cost[]) => {
  const spellings = groupBy(
    all.filter(
      cost =>
        (!cost.eventId || cost.payerId === cost.ownerId) &&
        countedAmount(cost) > 0,
    ),
    cost =>
      `${cost.ownerId}${cost.eventId}${cost.currency}${cost.category}\n${cost.note}`,
  );
  return [...spellings.values()].flatMap(costs => {
    const { ownerId, eventId, currency, category, note } = costs[0];
    const key = `${currency}\n${foldLabel(note)}`;
    const byAmount = note.trim()
      ? []
      : groupBy(costs, cost => `${key}\n${cost.amount}`);
    return [[key, costs] as const, ...byAmount].map(([name, series]) => ({
      ownerId,
      eventId,
      category,
      name,
      costs: series,
    }));
  });
});

/** The middle of the last three, so that one late entry or a short month moves nothing. */
const usualDayOf = (costs: readonly Cost[]): number =>
  costs
    .slice(-3)
    .map(cost => Number(cost.date.slice(8)))
    .sort((a, b) => a - b)[1];

const nextAfter = (costs: readonly Cost[], cadence: Cadence): Day => {
  const { date } = costs[costs.length - 1];
  if (cadence === 'week') {
    return addDays(date, 7);
  }
  const usual = usualDayOf(costs);
  const [next] = [0, 1, 2]
    .map(step => addMonths(monthOf(date), step))
    .map(month => clampedDay(month, usual))
    .filter(day => daysBetween(date, day) > 15);
  return next;
};

/** Four gaps in five fit, and one of the last two does. */
const keeps = (gaps: readonly number[], cadence: Cadence): boolean => {
  const { days, slack } = CADENCES[cadence];
  const fits = (gap: number): boolean => Math.abs(gap - days) <= slack;
  return (
    gaps.filter(fits).length >= 0.8 * gaps.length && gaps.slice(-2).some(fits)
  );
};

const chargeOf = (key: string, unsorted: readonly Cost[]): Charge | null => {
  const costs = [...unsorted].sort((a, b) => (a.date < b.date ? -1 : 1));
  const latest = costs[costs.length - 1];
  const gaps = costs
    .slice(1)
    .map((cost, index) => daysBetween(costs[index].date, cost.date));
  const changes = gaps.filter(
    (_, index) => costs[index].amount !== costs[index + 1].amount,
  ).length;
  const varies = changes > gaps.length / 3;
  const cadence = (['month', 'week'] as const).find(
    each => costs.length >= CADENCES[each].least && keeps(gaps, each),
  );
  if (
    !cadence ||
    (varies && costs.length < LEAST_IF_VARYING) ||
    (!latest.note.trim() && costs.length < LEAST_IF_UNNAMED)
  ) {
    return null;
  }
  const amount = varies
    ? Math.round(sumBy(costs, cost => cost.amount) / costs.length)
    : latest.amount;
  const yearly = amount * CADENCES[cadence].perYear;
  return {
    key,
    cadence,
    costs,
    latest,
    varies,
    amount,
    yearly,
    dueOn: nextAfter(costs, cadence),
  };
};

/** The viewer's repeating charges in a range, ended ones too, dearest first. */
export const chargesWithin = (
  ledger: Pick<Ledger, 'categories' | 'costs' | 'events'>,
  { userId }: Viewer,
  range: DayRange,
): Charge[] => {
  // Null marks a series that is too frequent to be a charge.
  const series = new Map<string, Cost[] | null>();
  const found = seriesOf(ledger.costs, { range })
    .flat()
    .filter(each => !each.eventId || eventOf(ledger, each)?.household);
  for (const { ownerId, category, name, costs } of found) {
    const key = `${resolveCategory(ledger, category)}\n${name}`;
    const earlier = series.get(key);
    if (ownerId === userId && earlier !== null) {
      series.set(
        key,
        costs.length > MOST_IN_A_MONTH
          ? null
          : (earlier ?? []).concat(
              costs.filter(({ date }) => isWithin(date, range)),
            ),
      );
    }
  }
  const charges: Charge[] = [];
  const taken = new Set<Cost>();
  series.forEach((costs, key) => {
    const charge =
      costs &&
      costs.length >= CADENCES.month.least &&
      !taken.has(costs[0]) &&
      chargeOf(key, costs);
    if (charge) {
      charges.push(charge);
      charge.costs.forEach(cost => taken.add(cost));
    }
  });
  return charges.sort((a, b) => b.yearly - a.yearly);
};

/** A charge that is still running, and its latest change of price. */
export const chargePatterns = (charge: Charge, today: Day): Pattern[] => {
  const { cadence, costs, latest, varies, dueOn } = charge;
  if (daysBetween(dueOn, today) > CADENCES[cadence].days) {
    return [];
  }
  const query = {
    of: 'costs',
    ids: costs.map(cost => cost.id),
    range: { from: costs[0].date, to: latest.date },
    currency: latest.currency,
    basis: 'total',
    onDate: true,
  } satisfies Pattern['query'];
  const amounts = costs.map(cost => cost.amount);
  const first =
    amounts.map(amount => amount === latest.amount).lastIndexOf(false) + 1;
  // An old price was paid twice running: one odd payment is no change of price.
  const hasChanged =
    !varies && first >= 2 && amounts[first - 1] === amounts[first - 2];
  const running: Pattern = { kind: 'charge', charge, query };
  if (!hasChanged) {
    return [running];
  }
  const change = { was: amounts[first - 1], since: costs[first].date };
  return [running, { kind: 'price', charge, query, ...change }];
};

/** The repeating cost that goes on from a charge's last payment, on its usual day. */
export const repeatingFromCharge = (
  ledger: Ledger,
  viewer: Viewer,
  couple: Couple,
  { costs, latest, cadence }: Charge,
): Draft<'repeating-costs'> => {
  const people = peopleAgain(ledger, couple, latest);
  const spread = latest.splits.filter(row => row.mode === 'period');
  const rule = ruleOn(latest.date, cadence);
  return {
    ...repeatingFrom(
      ledger,
      viewer,
      { ...latest, ...people, splits: [...people.splits, ...spread] },
      cadence === 'month' ? { ...rule, monthDay: usualDayOf(costs) } : rule,
    ),
    household: householdIdFor(ledger, couple, latest, viewer.today) !== null,
  };
};
