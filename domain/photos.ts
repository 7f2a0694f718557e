import {
  type AnyRecord,
  ENTITIES,
  type Entity,
  ENTITY_PATHS,
} from './entities';
import { allRecords, type Ledger } from './ledger/table';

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

/** Whether any record holds a photo. It reads all the records that can. */
export const isPhotoHeld = (ledger: Ledger, path: string): boolean =>
  ENTITY_PATHS.filter(entity => ENTITIES[entity].photoField).some(entity =>
    allRecords<AnyRecord>(ledger[entity]).some(record =>
      photosOf(entity, record).includes(path),
    ),
  );
