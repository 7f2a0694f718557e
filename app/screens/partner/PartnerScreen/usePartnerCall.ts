import { useState } from 'react';

import i18next from 'i18next';

import { partner } from '@resources/strings/en/partner';
import { needsConnection } from '@services/api/errors';

import { codeOf, failureText } from '../../account/failures';

type PartnerCall = {
  run: (call: () => Promise<void>) => Promise<void>;
  isBusy: boolean;
  error?: string;
};

const isLinkError = (code: string): code is keyof typeof partner.errors =>
  code in partner.errors;

const sentenceOf = (error: unknown): string => {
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

/** One call about the link, with the sentence for its refusal. */
export const usePartnerCall = (): PartnerCall => {
  const [state, setState] = useState<Omit<PartnerCall, 'run'>>({
    isBusy: false,
  });
  return {
    ...state,
    run: async call => {
      setState({ isBusy: true });
      const error = await call().then(() => undefined, sentenceOf);
      setState({ isBusy: false, error });
    },
  };
};
