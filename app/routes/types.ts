import type { ComponentType } from 'react';

import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Rhythm } from '@domain/costs/rhythms';
import type { Draft, Entity } from '@domain/entities';
import type { CatalogueProduct } from '@domain/pantry/products';
import type { Facet } from '@domain/reports/events';
import type { Period } from '@domain/reports/period';
import type { Query } from '@domain/reports/query';
import type { ReviewPeriod } from '@domain/review/periods';
import type { GroupOrder } from '@domain/subjects/events';
import type { CostFacet } from '@domain/subjects/parts';
import type { Span } from '@domain/subjects/span';
import type { Subject } from '@domain/subjects/subject';

/** A stored record's id, and fields to lay over it or to start a new one with. */
type EditorParams<E extends Entity> = {
  id?: string;
  draft?: Partial<Draft<E>>;
  /** The draft is the user's own work, so leaving it asks first. */
  isUnsaved?: boolean;
};

export type InsightsPart = 'overview' | 'timeline' | 'goals' | 'review';

export type TabParams = {
  Log: undefined;
  Events: undefined;
  Lists: undefined;
  Insights: { part: InsightsPart } | undefined;
  Settings: undefined;
};

/** The list that a scanned product is added to. */
export type ScanTarget = 'expiry-items' | 'shopping-items';

export type ItemParams<E extends ScanTarget> = EditorParams<E> & {
  /** Found in the catalogue; it joins the user's products when the item is saved. */
  found?: CatalogueProduct;
};

export type StackParams = {
  Home: NavigatorScreenParams<TabParams> | undefined;
  Costs: undefined;
  /** With a `rhythm`, the cost starts out as one that repeats. */
  CostEditor: (EditorParams<'costs'> & { rhythm?: Rhythm }) | undefined;
  Categories: undefined;
  /** A category need have no record, so it goes by its name. */
  CategoryEditor: { name?: string } | undefined;
  RepeatingCosts: undefined;
  RepeatingCostEditor: EditorParams<'repeating-costs'> | undefined;
  EventDetail: { id: string };
  EventEditor: EditorParams<'events'> | undefined;
  Household: undefined;
  Projects: undefined;
  ProjectDetail: { id: string };
  ProjectEditor: EditorParams<'projects'> | undefined;
  Partner: undefined;
  Wishes: undefined;
  WishEditor: EditorParams<'wishes'> | undefined;

  Tasks: undefined;
  TaskEditor: EditorParams<'tasks'> | undefined;

  Records: { title: string; query: Query };
  CostReport: undefined;
  Subject: {
    title: string;
    subject: Subject;
    span?: Span;
    /** A ranking to lead with. */
    costsBy?: CostFacet;
    eventsBy?: { facet: Facet; order: GroupOrder };
  };
  /** It compares events, so it starts at all time unless given a period. */
  ValueReport: { period?: Period } | undefined;
  TaskReport: undefined;

  Goal: { id: string };
  GoalEditor: EditorParams<'goals'> | undefined;
  CheckIn: EditorParams<'goal-entries'> | undefined;
  Memories: undefined;

  Review: { period: ReviewPeriod };
  ShareReview: { period: ReviewPeriod };
  Patterns: undefined;
  /** This month, unless a period is given. */
  Analyse: { period: ReviewPeriod } | undefined;
  Insight: { id: string };

  Expiry: undefined;
  ExpiryEditor: ItemParams<'expiry-items'> | undefined;
  Shopping: undefined;
  ShoppingEditor:
    (ItemParams<'shopping-items'> & { isListed?: boolean }) | undefined;
  Products: undefined;
  ProductEditor:
    (EditorParams<'products'> & { continueTo?: ScanTarget }) | undefined;
  Scan: { target: ScanTarget };

  Rates: undefined;
  RateEditor: EditorParams<'rates'> | undefined;
  Paywall: undefined;
  Export: undefined;
  ExportEverything: undefined;
  Import: { earlierCopy?: boolean } | undefined;

  SyncState: undefined;
  Password: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;

export type Screens = {
  [Name in keyof StackParams]: ComponentType<ScreenProps<Name>>;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
