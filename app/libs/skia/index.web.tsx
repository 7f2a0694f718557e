import { logError } from '@libs/log';

import { useEffect, useSyncExternalStore } from 'react';

import wasmUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';

import type { DrawingComponent, PrepareDrawing } from './types';

export type { Shape } from './types';

/** CanvasKit is 8 MB, so it waits until the first screen is in use. */
const PREPARE_AFTER_MS = 2_000;

const Blank: DrawingComponent = () => null;
const Unavailable: DrawingComponent = ({ fallback }) => fallback;

const listeners = new Set<() => void>();
let current: DrawingComponent = Blank;
let loading: Promise<void> | null = null;

const subscribe = (listener: () => void): (() => void) => {
  listeners.add(listener);
  return () => listeners.delete(listener);
};

/** The download comes first: unlike an import or Skia's loader, it can be tried again. */
const loadDrawing = async (): Promise<DrawingComponent> => {
  const response = await fetch(wasmUrl);
  if (!response.ok) {
    throw new Error(`CanvasKit: ${response.status}`);
  }
  const url = URL.createObjectURL(await response.blob());
  const { LoadSkiaWeb } =
    await import('@shopify/react-native-skia/lib/module/web/LoadSkiaWeb');
  await LoadSkiaWeb({ locateFile: () => url });
  URL.revokeObjectURL(url);
  // Skia's modules read CanvasKit as they are evaluated.
  return (await import('./SkiaDrawing')).SkiaDrawing;
};

const load = (): void => {
  loading ??= loadDrawing()
    .catch(error => {
      logError('The charts could not be loaded', error);
      loading = null;
      return Unavailable;
    })
    .then(loaded => {
      current = loaded;
      listeners.forEach(listener => listener());
    });
};

export const prepareDrawing: PrepareDrawing = () => {
  const timer = setTimeout(load, PREPARE_AFTER_MS);
  addEventListener('online', load);
  return () => {
    clearTimeout(timer);
    removeEventListener('online', load);
  };
};

export const Drawing: DrawingComponent = props => {
  const Current = useSyncExternalStore(subscribe, () => current);
  useEffect(load, []);
  return <Current {...props} />;
};
