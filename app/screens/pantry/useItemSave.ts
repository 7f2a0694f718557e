import type { Draft, RecordOf } from '@domain/entities';
import { newId } from '@domain/ids';
import type { CatalogueProduct } from '@domain/pantry/products';
import {
  resultOf,
  type SaveResult,
  type Saving,
  useRecordWriter,
} from '@hooks/useRecordWriter';
import type { ScanTarget } from '@routes/types';

type ItemSave<E extends ScanTarget> = (
  draft: Draft<E>,
) => Promise<SaveResult<RecordOf<E>>>;

/** Saves an item together with the product found for it, whose next scan then works offline. */
export const useItemSave = <E extends ScanTarget>(
  entity: E,
  found: CatalogueProduct | undefined,
): ItemSave<E> | undefined => {
  const { saveAll } = useRecordWriter();

  return (
    found &&
    (async draft => {
      const productId = newId();
      const result = await saveAll([
        { entity: 'products', draft: { ...found, id: productId } },
        { entity, draft: { ...draft, productId } } as Saving,
      ]);
      return resultOf(result, 1);
    })
  );
};
