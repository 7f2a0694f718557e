import { foldLabel } from '../fold';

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
export const distinctPeople = (people: readonly Person[]): Person[] => {
  const byKey = new Map<string, Person>();
  for (const { userId, name } of people) {
    const key = personKey({ userId, name });
    byKey.set(key, byKey.get(key) ?? { userId, name });
  }
  return [...byKey.values()];
};
