import type { Conditions } from '@domain/reports/query';
import type { Span } from '@domain/subjects/span';
import type { Report } from '@hooks/useReport';
import type { StackParams } from '@routes/types';

/** What every part of a subject's page is made from. */
export type SubjectView = Omit<StackParams['Subject'], 'span'> & {
  span: Span;
  /** The subject's, with how money is counted. */
  conditions: Conditions;
  report: Report;
};
