import type { ReactNode } from 'react';

import type { Cost } from '@domain/entities/cost';

type ReceiptFieldProps = {
  imagePath: string | null;
  currency: string;
  /** Hands the form its photo, and the fields that were read from it. */
  onRead: (
    fields: Partial<
      Pick<Cost, 'amount' | 'currency' | 'date' | 'category' | 'note'>
    > &
      Pick<Cost, 'imagePath'>,
  ) => void;
};

export const ReceiptField = (_: ReceiptFieldProps): ReactNode => null;
