import { useMemo } from 'react';

import { useSelector } from 'react-redux';

import type { ImportEntry } from '@domain/import/history';
import type { State } from '@store/core';
import { type Importer, importsIn } from '@store/saving/imports';

import { usePhone } from './usePhone';

export { type ImportItem, itemsOf } from '@store/saving/imports';

/** Stores and undoes imports. `history` has this device's, the latest first. */
export const useImports = (): Importer & { history: ImportEntry[] } => {
  const { importAll, undoImport } = usePhone();
  const device = useSelector((state: State) => state.account.device);
  const history = useMemo(() => importsIn(device), [device]);
  return { importAll, undoImport, history };
};
