import { t } from 'i18next';

import { amountFrom, amountText, numberFrom, numberText } from '@components';
import type { Day } from '@domain/dates/days';
import type { Draft } from '@domain/entities';
import type { EventKind } from '@domain/entities/event';
import type { Goal } from '@domain/entities/goal';
import { startOfPeriodsAgo } from '@domain/goals/periods';
import type { Viewer } from '@domain/ledger/viewer';

export type GoalValues = Pick<Goal, 'title' | 'kind' | 'period' | 'endsOn'> & {
  target: string;
  currency: string;
  isMoney: boolean;
  unit: string;
  category: string | null;
  eventKind: EventKind | null;
  tag: string | null;
  eventId: string | null;
  projectId: string | null;
  seriesId: string | null;
  /** Null until one is chosen: the goal then starts with its history, or with today's period. */
  startsOn: Day | null;
  withHistory: boolean;
  /** The name that the form began with, or took from a starter. */
  givenTitle: string;
};

const currencyIn = (values: GoalValues): string | null =>
  values.kind === 'spend' || (values.kind === 'checkIn' && values.isMoney)
    ? values.currency
    : null;

export const typedFigure = (
  value: number | undefined,
  currency: string | null,
): string => (currency ? amountText(value, currency) : numberText(value));

export const valuesOf = (
  goal: Partial<Draft<'goals'>>,
  target: number | undefined,
  viewer: Viewer,
): GoalValues => {
  const values = {
    title: goal.title ?? '',
    kind: goal.kind ?? 'spend',
    period: goal.period ?? 'month',
    target: '',
    currency: goal.currency ?? viewer.currency,
    isMoney: goal.kind === 'checkIn' && Boolean(goal.currency),
    unit: goal.unit ?? '',
    category: goal.filter?.category || null,
    eventKind: goal.filter?.eventKind ?? null,
    tag: goal.filter?.tag || null,
    eventId: goal.filter?.eventId ?? null,
    projectId: goal.filter?.projectId ?? null,
    seriesId: goal.filter?.seriesId ?? null,
    startsOn: goal.startsOn ?? null,
    endsOn: goal.endsOn ?? null,
    withHistory: true,
    givenTitle: goal.title ?? '',
  };
  return { ...values, target: typedFigure(target, currencyIn(values)) };
};

/** What another kind makes of a form: the target goes, and so does a name that the user did not type. */
export const changesForKind = (
  { title, givenTitle }: GoalValues,
  kind: Goal['kind'],
): Partial<GoalValues> => ({
  kind,
  title: title === givenTitle ? '' : title,
  target: '',
  eventKind: null,
  tag: null,
});

/** A limit may be 0, to spend nothing; any other target is above it. */
export const targetFrom = (
  values: GoalValues,
): ReturnType<typeof numberFrom> => {
  const currency = currencyIn(values);
  const reading = currency
    ? amountFrom(values.target, currency, true)
    : numberFrom(values.target, values.kind === 'checkIn' ? 2 : 0);
  const { value = 1 } = reading;
  return value < 0 || (value === 0 && values.kind !== 'spend')
    ? { error: t('common.typed.notPositive') }
    : reading;
};

const filterOf = (values: GoalValues): Goal['filter'] => {
  const { kind, category, eventKind, tag, eventId, projectId, seriesId } =
    values;
  const conditions = {
    spend: { category, eventKind, tag, eventId, projectId },
    events: { eventKind, tag, projectId },
    tasks: { seriesId, eventKind, tag, projectId },
    checkIn: {},
  }[kind];
  return Object.fromEntries(
    Object.entries(conditions).filter(([, value]) => value),
  );
};

/** The goal that a form describes, with the targets that it had before. */
export const goalOf = (
  values: GoalValues,
  existing: Goal | undefined,
  viewer: Viewer,
): Goal => {
  const { kind, period, endsOn } = values;
  const currency = currencyIn(values);
  return {
    id: 'unsaved',
    ownerId: viewer.userId,
    updatedAt: viewer.today,
    targets: [],
    archived: false,
    pauses: [],
    pastFilters: [],
    ...existing,
    title: values.title.trim(),
    kind,
    period,
    startsOn:
      values.startsOn ??
      startOfPeriodsAgo(period, 0, viewer.today, viewer.weekStart),
    endsOn,
    filter: filterOf(values),
    currency,
    unit: (kind === 'checkIn' && !currency && values.unit.trim()) || null,
  };
};
