import { t } from 'i18next';

import { numberFrom } from '@components';
import { format } from '@config/format';
import { decimalMark } from '@config/locale';
import type { Exchange } from '@domain/entities/rate';
import { LIMITS } from '@domain/limits';
import { RATE_DECIMALS } from '@domain/money/rates';

/** `1 EUR = 162.5 JPY` */
export const equationText = ({ from, to, rate }: Exchange): string =>
  `1 ${from} = ${format.number(rate, RATE_DECIMALS)} ${to}`;

/** A rate as its field shows it. */
export const rateText = (rate: number | undefined): string =>
  rate
    ?.toFixed(RATE_DECIMALS)
    .replace(/\.?0+$/, '')
    .replace('.', decimalMark) ?? '';

/** A typed rate, or the sentence that says why it is none. */
export const rateFrom = (text: string): ReturnType<typeof numberFrom> => {
  const reading = numberFrom(text, RATE_DECIMALS);
  if (reading.value === undefined) {
    return text.trim() ? reading : { error: t('problems.required') };
  }
  if (reading.value > LIMITS.rate) {
    return {
      error: t('problems.tooLarge', { limit: format.number(LIMITS.rate) }),
    };
  }
  return reading.value > 0 ? reading : { error: t('problems.rateNotPositive') };
};
