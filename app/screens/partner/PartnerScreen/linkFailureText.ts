import i18next from 'i18next';

import { codeOf, failureText } from '@hooks/failures';
import { partner } from '@resources/strings/en/partner';
import { needsConnection } from '@services/api/errors';

const isLinkError = (code: string): code is keyof typeof partner.errors =>
  code in partner.errors;

/** The sentence for a call about the link that failed. */
export const linkFailureText = (error: unknown): string => {
  const code = codeOf(error) ?? '';
  if (needsConnection(error)) {
    return i18next.t('common.needsConnection');
  }
  if (code === 'invalid') {
    return i18next.t('partner.errors.wrongCode');
  }
  return isLinkError(code)
    ? i18next.t(`partner.errors.${code}`)
    : failureText(error);
};
