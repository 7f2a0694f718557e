import { t } from 'i18next';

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
    return t('account.errors.device');
  }
  if (error.kind !== 'refused') {
    return t('account.errors.unreachable');
  }
  const isElsewhere = error.status === 404 || error.status === 405;
  const sentence =
    SENTENCES[error.code as keyof typeof SENTENCES] ??
    (isElsewhere ? 'notOurServer' : 'server');
  return t(`account.errors.${sentence}`);
};
