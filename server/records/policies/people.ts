import type { Cost } from '@domain/entities/cost';
import type { Split } from '@domain/entities/split';
import { DELETED_PARTNER } from '@domain/sharing/unlinking';

import type { PolicyContext } from './policy';

type Naming = Pick<Cost, 'payerId' | 'splits'>;
export type Person = string | null | undefined;

export const peopleOf = (cost: Partial<Naming> | null): Person[] => [
  cost?.payerId,
  ...(cost?.splits ?? []).map(row => row.userId),
];

/** A record may go on naming whom it named before. */
export const isStranger = (
  person: Person,
  named: readonly Person[],
  { userId, partnerId }: PolicyContext,
): boolean =>
  Boolean(person) &&
  ![userId, partnerId, DELETED_PARTNER, ...named].includes(person);

/** The owner paid, unless the caller says who did. */
export const withPayer = (
  cost: Record<string, unknown>,
): Record<string, unknown> =>
  'payerId' in cost
    ? cost
    : { ...cost, payerId: cost.payerName ? null : cost.ownerId };

export const onlyPeople = ({ payerId, splits }: Naming): Naming => ({
  payerId,
  splits: splits.map(({ userId }) => ({ userId }) as Split),
});
