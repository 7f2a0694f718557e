import { useEffect, useRef, useState } from 'react';

import { useNavigation } from '@react-navigation/native';

import { numberLocale } from '@config/locale';
import type { Cost } from '@domain/entities/cost';
import type { ReceiptDraft } from '@domain/receipts/draft';
import { useBilling } from '@hooks/useBilling';
import { usePhone } from '@hooks/usePhone';
import { isUnusable, usePhotos } from '@hooks/usePhotos';
import { type ApiError, logUnlessOffline } from '@services/api/errors';
import { readReceipt } from '@services/readReceipt';

export type ReadFields = Partial<Pick<Cost, keyof ReceiptDraft>>;

/** The cost's form, as a receipt needs it. */
export type ReceiptForm = Pick<Cost, 'imagePath' | 'currency' | 'date'> & {
  amount?: number;
  /** Null takes the photo off. */
  attach(path: string | null): void;
  /** Takes out what an earlier reading filled in and the user left alone. Gives the currency that remains. */
  clear(): string;
  /** Fills in only what the user has not entered. */
  fillBlanks(read: ReadFields): void;
  /** Takes the amount and date, whatever the user has entered. */
  overwrite(read: ReadFields): void;
};

export type Failure =
  | 'offline'
  | 'timeout'
  | 'limit'
  | 'full'
  | 'failed'
  | 'notAnImage'
  | 'tooLarge';

type Progress = { isReading?: boolean; read?: ReadFields; failure?: Failure };

type Receipt = Progress &
  Pick<ReceiptForm, 'attach'> & { attachAndRead(path: string): void };

const failureOf = ({ kind, code }: ApiError): Failure => {
  if (kind === 'offline') {
    return 'offline';
  }
  if (kind === 'timeout' || code === 'aiTimeout') {
    return 'timeout';
  }
  if (code === 'photosFull') {
    return 'full';
  }
  return code === 'aiLimit' ? 'limit' : 'failed';
};

/** An amount is in minor units, so it is of use only with its currency. */
const fieldsOf = (draft: ReceiptDraft): ReadFields =>
  Object.fromEntries(
    Object.entries({ ...draft, amount: draft.currency && draft.amount }).filter(
      ([, value]) => value !== null,
    ),
  );

/** Attaches a photo at once, so that it outlasts any failure, then has it read. */
export const useReceipt = (form: ReceiptForm): Receipt => {
  const navigation = useNavigation();
  const { call } = usePhone();
  const billing = useBilling();
  const photos = usePhotos();
  const [progress, setProgress] = useState<Progress>({});
  const latest = useRef(form);
  /** The photo whose reading is still wanted. */
  const wanted = useRef<string | null>(null);

  useEffect(() => {
    latest.current = form;
  });
  useEffect(
    () => () => {
      wanted.current = null;
    },
    [],
  );

  const fail = (error: ApiError): void => {
    if (isUnusable(error)) {
      latest.current.attach(null);
      setProgress({ failure: error.code as Failure });
      return;
    }
    setProgress({ failure: failureOf(error) });
    if (error.code === 'subscriptionRequired') {
      // The phone's copy of the account is out of date.
      billing.restore().catch(logUnlessOffline);
      navigation.navigate('Paywall');
    }
  };

  return {
    ...progress,
    attach: path => {
      wanted.current = null;
      setProgress({});
      form.attach(path);
    },
    attachAndRead: async path => {
      wanted.current = path;
      setProgress({ isReading: true });
      const currency = form.clear();
      form.attach(path);
      try {
        const request = { path, currency, locale: numberLocale };
        const read = fieldsOf(await readReceipt(call, photos.upload, request));
        if (wanted.current === path) {
          latest.current.fillBlanks(read);
          setProgress({ read });
        }
      } catch (error) {
        if (wanted.current === path) {
          fail(error as ApiError);
        }
      }
    },
  };
};
