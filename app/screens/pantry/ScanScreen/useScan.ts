import { useRef, useState } from 'react';

import { codeTypeOf } from '@domain/pantry/barcode';
import type { CatalogueProduct } from '@domain/pantry/products';
import { meaningOf, type Scan, type ScanRefusal } from '@domain/pantry/scan';
import { useApi } from '@hooks/useApi';
import { useLedger } from '@hooks/useLedger';
import { tap } from '@libs/haptics';
import type { ScreenProps } from '@routes/types';
import { ApiError, needsConnection } from '@services/api/errors';

import { useOpenItem } from '../useOpenItem';

/** A code that was out of view for longer than this counts as shown anew. */
const HELD_MS = 2_000;

type ScanState =
  | { step: 'ready' }
  | { step: 'refused'; reason: ScanRefusal; isTyped: boolean }
  | { step: 'looking' | 'offline' | 'failed'; code: string };

export type Scanning = {
  state: ScanState;
  read: (scan: Scan) => void;
  lookUp: (code: string) => void;
  enterProduct: (code: string) => void;
  reset: () => void;
};

/** Follows a code through the user's products, then the catalogue, then "New product". */
export const useScan = ({
  navigation,
  route,
}: ScreenProps<'Scan'>): Scanning => {
  const { target } = route.params;
  const api = useApi();
  const ledger = useLedger();
  const openItem = useOpenItem();
  const [state, setState] = useState<ScanState>({ step: 'ready' });
  // Frames arrive faster than renders, so what has been seen is not kept in state.
  const seen = useRef({
    times: new Map<string, number>(),
    isLooking: false,
    hasLeft: false,
  });

  const leave = (open: () => void): void => {
    if (!seen.current.hasLeft && navigation.isFocused()) {
      seen.current.hasLeft = true;
      tap();
      open();
    }
  };

  const enterProduct = (code: string): void =>
    leave(() =>
      navigation.replace('ProductEditor', {
        draft: { code, codeType: codeTypeOf(code) },
        continueTo: target,
      }),
    );

  const lookUp = async (code: string): Promise<void> => {
    seen.current.isLooking = true;
    setState({ step: 'looking', code });
    try {
      const found = await api.call<CatalogueProduct>(
        'GET',
        `/products/lookup?code=${encodeURIComponent(code)}`,
      );
      leave(() => openItem(target, found));
    } catch (error) {
      if (error instanceof ApiError && error.status === 404) {
        enterProduct(code);
      } else {
        setState({ step: needsConnection(error) ? 'offline' : 'failed', code });
      }
    } finally {
      seen.current.isLooking = false;
    }
  };

  const read = (scan: Scan): void => {
    const { times, isLooking, hasLeft } = seen.current;
    const isTyped = scan.source === 'typed';
    const now = Date.now();
    const isHeld = !isTyped && now - (times.get(scan.text) ?? 0) < HELD_MS;
    if (hasLeft || (isLooking && !isHeld)) {
      return;
    }
    times.set(scan.text, now);
    if (isHeld) {
      return;
    }
    const meaning = meaningOf(scan, ledger);
    switch (meaning.kind) {
      case 'item':
        return leave(() =>
          navigation.replace('ExpiryEditor', { id: meaning.item.id }),
        );
      case 'product':
        return leave(() => openItem(target, meaning.product));
      case 'refused':
        return setState({ step: 'refused', reason: meaning.reason, isTyped });
      case 'lookup':
        lookUp(meaning.code);
    }
  };

  return {
    state,
    read,
    lookUp,
    enterProduct,
    reset: () =>
      setState(shown => (shown.step === 'refused' ? { step: 'ready' } : shown)),
  };
};
