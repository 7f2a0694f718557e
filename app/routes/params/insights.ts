import type { Query } from '@domain/reports/query';

export type InsightsParams = {
  Records: { title: string; query: Query };
};
