import type { User } from '../sync/wire';

/** How long the local purchase lasts. */
export const PLAN_DAYS = 30;

/** The account may have been read some time ago, so its expiry is checked again. */
export const isSubscribed = (
  { subscriptionActive, subscriptionExpiresAt }: User,
  now: number,
): boolean =>
  subscriptionActive && Date.parse(subscriptionExpiresAt ?? '') > now;
