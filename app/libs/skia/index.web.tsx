import { lazy, Suspense } from 'react';

import wasmUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';

import type { DrawingComponent } from './types';

export type { Shape } from './types';

/** Skia's modules read CanvasKit as they are evaluated, so it comes first. */
const loadDrawing = async (): Promise<DrawingComponent> => {
  const { LoadSkiaWeb } =
    await import('@shopify/react-native-skia/lib/module/web/LoadSkiaWeb');
  await LoadSkiaWeb({ locateFile: () => wasmUrl });
  return (await import('./SkiaDrawing')).SkiaDrawing;
};

const Unavailable: DrawingComponent = ({ fallback }) => fallback;

const LazyDrawing = lazy(async () => ({
  default: await loadDrawing().catch(() => Unavailable),
}));

/** CanvasKit is 8 MB, so it loads with the first chart rather than with the app. */
export const Drawing: DrawingComponent = props => (
  <Suspense>
    <LazyDrawing {...props} />
  </Suspense>
);
