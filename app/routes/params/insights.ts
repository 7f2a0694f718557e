import type { Facet } from '@domain/reports/events';
import type { Period } from '@domain/reports/period';
import type { Conditions, Query } from '@domain/reports/query';

export type InsightsParams = {
  Records: { title: string; query: Query };
  CostReport: undefined;
  CategoryReport: { category: string };
  CostRanking: { by: 'event' | 'project' | 'cost' };
  EventReport: undefined;
  Breakdown: { title: string; facet: Facet };
  MeasureReport: { title: string; dimension: string };
  /** These two compare events, so they start at all time unless given a period. */
  EventGroup: { title: string; conditions: Conditions; period?: Period };
  ValueReport: { period?: Period } | undefined;
  RecencyReport: undefined;
  TaskReport: undefined;
};
