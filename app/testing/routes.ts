import { localDay } from '@domain/dates/days';

export const TABS = ['Log', 'Events', 'Lists', 'Insights', 'Settings'];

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
  ShoppingEditor: 'shopping-items',
  TaskEditor: 'tasks',
  WishEditor: 'wishes',
};

export const today = localDay(Date.now());
const range = { from: `${today.slice(0, 4)}-01-01`, to: today };

const period = { unit: 'year', anchor: today.slice(0, 7) };

/** Parameters for the other routes that need some. */
export const PARAMS = {
  Breakdown: { title: 'Tags', facet: { by: 'tag' } },
  CategoryReport: { category: 'groceries' },
  CostRanking: { by: 'event' },
  EventGroup: { title: 'Trips', conditions: { eventKind: 'trip' } },
  MeasureReport: { title: 'Distance', dimension: 'distance' },
  Review: { period },
  ShareReview: { period },
  Records: { title: 'Records', query: { of: 'costs', range, currency: 'JPY' } },
  Scan: { target: 'expiry-items' },
};
