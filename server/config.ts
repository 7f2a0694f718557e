import path from 'node:path';

import envPaths from 'env-paths';
import { z } from 'zod';

const flag = (fallback: boolean) => z.stringbool().default(fallback);

const list = z
  .string()
  .transform(text => text.split(/[\s,]+/).filter(Boolean))
  .default([]);

const settingsSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z
    .string()
    .transform(folder => path.resolve(folder))
    .default(() => envPaths('life-organizer', { suffix: '' }).data),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// address')
    .optional(),
  /** The addresses of the proxies whose `X-Forwarded-For` is believed. */
  TRUST_PROXY: list.pipe(
    z.array(
      z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
        error: 'Expected an address or a range, such as 127.0.0.1',
      }),
    ),
  ),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('warn'),
  REGISTRATION_OPEN: flag(true),
  OPERATOR_CONTACT: z.string().optional(),
  RECORD_QUOTA_MB: z.coerce.number().int().min(0).default(200),
  PHOTO_QUOTA_MB: z.coerce.number().int().min(0).default(2_048),
  APPLE_CLIENT_IDS: list,
  GOOGLE_CLIENT_IDS: list,
  AI_BASE_URL: z.url({ protocol: /^https?$/ }).optional(),
  AI_MODEL: z.string().optional(),
  AI_API_KEY: z.string().optional(),
  AI_DAILY_LIMIT: z.coerce.number().int().min(0).default(50),
  /** Accept the local purchase although an AI endpoint is named. */
  ALLOW_LOCAL_PURCHASE: flag(false),
});

const configSchema = settingsSchema.refine(
  config => !config.AI_BASE_URL || config.AI_MODEL,
  { error: 'Needed along with AI_BASE_URL', path: ['AI_MODEL'] },
);

export type Config = z.infer<typeof configSchema>;

/** Reads the settings from the environment. A blank one counts as not set. */
export const readConfig = (env: Record<string, string | undefined>): Config => {
  const result = configSchema.safeParse(
    Object.fromEntries(
      Object.keys(settingsSchema.shape).map(name => [
        name,
        env[name]?.trim() || undefined,
      ]),
    ),
  );
  if (!result.success) {
    throw new Error(
      result.error.issues
        .map(issue => `${String(issue.path[0])}: ${issue.message}`)
        .join('\n'),
    );
  }
  return result.data;
};
