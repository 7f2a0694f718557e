import type { Cost } from '../entities/cost';
import { type Ledger, remember, type Shelf, shelvesOf } from '../ledger/table';

/** The phone picks a photo's id, so a cost holds its final path before the upload. */
export const photoPathOf = (ownerId: string, id: string): string =>
  `${ownerId}_${id}`;

const pathsOn = remember(
  (shelf: Shelf<Cost>) => new Set(shelf.rows.map(cost => cost.imagePath)),
);

/** Whether any cost holds a photo. Reads the newest shelves first. */
export const isPhotoHeld = (
  ledger: Pick<Ledger, 'costs'>,
  path: string,
): boolean =>
  [...shelvesOf(ledger.costs)]
    .reverse()
    .some(({ shelf }) => pathsOn(shelf).has(path));
