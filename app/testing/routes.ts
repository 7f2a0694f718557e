import { localDay } from '@domain/dates/days';
import { allRecords } from '@domain/ledger/table';
import * as en from '@resources/strings/en';

export const TABS = ['Log', 'Events', 'Lists', 'Insights', 'Settings'];

/** The parts of a tab besides the one that it opens on. */
export const PARTS = { Insights: ['Timeline', 'Goals', 'Review'] };

/** The entity whose record a route shows. */
export const SHOWS = {
  CheckIn: 'goal-entries',
  CostEditor: 'costs',
  EventDetail: 'events',
  EventEditor: 'events',
  ExpiryEditor: 'expiry-items',
  Goal: 'goals',
  GoalEditor: 'goals',
  Insight: 'insights',
  ProductEditor: 'products',
  ProjectDetail: 'projects',
  ProjectEditor: 'projects',
  RateEditor: 'rates',
  RepeatingCostEditor: 'repeating-costs',
  ShoppingEditor: 'shopping-items',
  TaskEditor: 'tasks',
  WishEditor: 'wishes',
};

export const today = localDay(Date.now());
const range = { from: `${today.slice(0, 4)}-01-01`, to: today };

const period = { unit: 'year', anchor: today.slice(0, 7) };

/** Parameters for the other routes that need some. */
export const PARAMS = {
  CategoryEditor: { name: 'groceries' },
  Subject: { title: 'Outdoors', subject: { tag: 'outdoors' } },
  Review: { period },
  ShareReview: { period },
  Records: { title: 'Records', query: { of: 'costs', range, currency: 'JPY' } },
  Scan: { target: 'expiry-items' },
};

/** What to open a route with: its own parameters, or the last record of the kind that it shows. */
export const paramsOf = (name, ledger) =>
  PARAMS[name] ?? {
    id: SHOWS[name] && allRecords(ledger[SHOWS[name]]).at(-1)?.id,
  };

/** The user's own part of a generated life, for `saveAll`. */
export const savingsOf = (life, userId) =>
  Object.entries(life).flatMap(([entity, records]) =>
    records
      .filter(record => record.ownerId === userId)
      .map(draft => ({ entity, draft })),
  );

/** The error screen, a missing value, or a string's key in place of its text. */
export const FAULT = new RegExp(
  `${en.common.crashed}|undefined|NaN|{{|^(${Object.keys(en).join('|')})\\.(?!csv)\\w`,
);
