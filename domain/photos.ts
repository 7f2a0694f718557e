import {
  type AnyRecord,
  ENTITIES,
  type Entity,
  ENTITY_PATHS,
} from './entities';
import { type Ledger, summarize } from './ledger/table';

/** The phone picks a photo's id, so a record holds its final path before the upload. */
export const photoPathOf = (ownerId: string, id: string): string =>
  `${ownerId}_${id}`;

/** The paths in a record's `photoField`, if its entity declares one. */
export const photosOf = (
  entity: Entity,
  record: Partial<AnyRecord> | null | undefined,
): string[] => {
  const { photoField } = ENTITIES[entity];
  const held = photoField && (record as Record<string, unknown>)?.[photoField];
  return held ? ([] as string[]).concat(held as string | string[]) : [];
};

const PATH_READERS = ENTITY_PATHS.filter(
  entity => ENTITIES[entity].photoField,
).map(entity => {
  const read = summarize((records: readonly AnyRecord[]) =>
    records.flatMap(record => photosOf(entity, record)),
  );
  return (ledger: Ledger) => read(ledger[entity]).flat();
});

/** The paths of all the photos that records hold. It reads every record that can hold one. */
export const heldPhotos = (ledger: Ledger): Set<string> =>
  new Set(PATH_READERS.flatMap(read => read(ledger)));
