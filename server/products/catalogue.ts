import { cleanCode, codeTypeOf, keysOf } from '@domain/pantry/barcode';
import type { CatalogueProduct } from '@domain/pantry/products';

import type { Db } from '../database/tables';
import type { CatalogueEntry } from './entry';

/** Finds a code in any of its forms, and answers with the form that was asked for. */
export const lookUp = async (
  db: Db,
  code: string,
): Promise<CatalogueProduct | undefined> => {
  const keys = keysOf(code);
  const entries = await db
    .selectFrom('catalogue')
    .selectAll()
    .where('code', 'in', keys)
    .execute();
  const [entry] = entries.sort(
    (a, b) => keys.indexOf(a.code) - keys.indexOf(b.code),
  );
  return (
    entry && { ...entry, code: cleanCode(code), codeType: codeTypeOf(code) }
  );
};

/** Adds or replaces entries, whose codes must differ, in one statement. */
export const storeEntries = async (
  db: Db,
  entries: CatalogueEntry[],
): Promise<void> => {
  await db
    .insertInto('catalogue')
    .values(entries)
    .onConflict(conflict =>
      conflict.column('code').doUpdateSet(({ ref }) => ({
        name: ref('excluded.name'),
        brand: ref('excluded.brand'),
        category: ref('excluded.category'),
      })),
    )
    .execute();
};

export const catalogueSize = async (db: Db): Promise<number> => {
  const { size } = await db
    .selectFrom('catalogue')
    .select(({ fn }) => fn.countAll<number>().as('size'))
    .executeTakeFirstOrThrow();
  return size;
};
