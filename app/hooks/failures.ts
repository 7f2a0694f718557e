import i18next from 'i18next';

import { ApiError } from '@services/api/errors';

const SENTENCES = {
  wrongPassword: 'wrongPassword',
  emailTaken: 'emailTaken',
  registrationClosed: 'registrationClosed',
  tooManyAttempts: 'tooManyAttempts',
  storageFull: 'storageFull',
  badIdToken: 'platform',
  platformOff: 'platform',
  platformUnreachable: 'platform',
} as const;

export const codeOf = (error: unknown): string | null =>
  error instanceof ApiError ? error.code : null;

/** The sentence for an account call that failed. What is no `ApiError` came from storage. */
export const failureText = (error: unknown): string => {
  if (!(error instanceof ApiError)) {
    return i18next.t('account.errors.device');
  }
  if (error.kind !== 'refused') {
    return i18next.t('account.errors.unreachable');
  }
  const isElsewhere = error.status === 404 || error.status === 405;
  const sentence =
    SENTENCES[error.code as keyof typeof SENTENCES] ??
    (isElsewhere ? 'notOurServer' : 'server');
  return i18next.t(`account.errors.${sentence}`);
};
