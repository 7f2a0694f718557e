import { ANALYSIS_MS, type AnalysisSummary } from '@domain/analysis';
import { newId } from '@domain/ids';

import type { Client } from './api/client';
import { needsConnection } from './api/errors';

/** A request that fails sooner than this never reached the server. */
const UNREACHED_MS = 5_000;

/** Waits for an analysis through as many requests as it takes. Their id makes them one call. */
export const requestAnalysis = async (
  call: Client,
  summary: AnalysisSummary,
  isWanted: () => boolean,
): Promise<string> => {
  const path = `/ai/analyse?id=${newId()}`;
  const deadline = Date.now() + ANALYSIS_MS;
  for (;;) {
    const askedAt = Date.now();
    try {
      const request = { method: 'POST', path, body: summary } as const;
      return (await call<{ text: string }>(request)).text;
    } catch (error) {
      const wasCutOff =
        needsConnection(error) && Date.now() - askedAt >= UNREACHED_MS;
      if (!wasCutOff || Date.now() >= deadline || !isWanted()) {
        throw error;
      }
    }
  }
};
