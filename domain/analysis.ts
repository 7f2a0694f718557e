import { z } from 'zod';

/** How long an analysis may take. A model at home can need minutes. */
export const ANALYSIS_MS = 4 * 60_000;

/** What the app sends to be analysed: sentences in its language, shown to the user as they are. */
export const summarySchema = z.object({
  language: z.string(),
  range: z.object({ from: z.string(), to: z.string() }),
  sections: z.array(
    z.object({
      title: z.string(),
      lines: z.array(z.string()),
      /** Figures for a model to reason from, rather than findings. */
      background: z.boolean().optional(),
    }),
  ),
});

export type AnalysisSummary = z.infer<typeof summarySchema>;
