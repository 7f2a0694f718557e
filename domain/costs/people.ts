import { foldLabel } from '../fold';
import { groupBy } from '../group';

/** A user, or with a null `userId` a guest. Guests with no name count as one. */
export type Person = { userId: string | null; name: string | null };

export const userWith = (userId: string): Person => ({ userId, name: null });

/** The same for every spelling of a guest's name. */
export const personKey = ({ userId, name }: Person): string =>
  userId ?? `guest ${foldLabel(name ?? '')}`;

export const payerOf = (cost: {
  payerId: string | null;
  payerName: string | null;
}): Person => ({ userId: cost.payerId, name: cost.payerName });

/** Each person once, as they first appear. */
export const distinctPeople = (people: readonly Person[]): Person[] =>
  Array.from(groupBy(people, personKey).values(), ([{ userId, name }]) => ({
    userId,
    name,
  }));
