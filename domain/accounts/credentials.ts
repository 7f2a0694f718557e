import { z } from 'zod';

import { LIMITS } from '../limits';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 200;

/** ` Ana@Example.com ` and its full-width form are `ana@example.com`. */
export const email = z
  .string()
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .min(1)
  .max(254)
  .regex(/^[^\s@\p{C}]+@[^\s@\p{C}]+$/u, { error: 'badEmail' });

const password = z.string().min(1).max(MAX_PASSWORD_LENGTH);

const newPassword = z
  .string()
  .min(MIN_PASSWORD_LENGTH, { error: 'passwordTooShort' })
  .max(MAX_PASSWORD_LENGTH);

export const displayName = z
  .string()
  .trim()
  .max(LIMITS.name)
  .regex(/^\P{Cc}*$/u)
  .nullish();

export const loginSchema = z.object({ email, password });

export const registrationSchema = z.object({
  email,
  password: newPassword,
  displayName,
});

export const passwordChangeSchema = z.object({
  /** Left out only by an account that has no password yet. */
  currentPassword: z.string().max(MAX_PASSWORD_LENGTH).optional(),
  newPassword,
});
