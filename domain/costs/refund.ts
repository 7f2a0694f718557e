import type { Draft } from '../entities';
import type { Cost } from '../entities/cost';
import { repeatedOf } from './repeating';

/** A refund of all of a cost, which undoes it in every total, share and balance. */
export const refundOf = (cost: Cost): Partial<Draft<'costs'>> => ({
  ...repeatedOf(cost),
  refund: true,
  eventId: cost.eventId,
  rate: cost.rate,
});
