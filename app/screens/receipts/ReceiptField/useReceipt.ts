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

type ReadFields = Partial<Pick<Cost, keyof ReceiptDraft>>;

/** Hands the form its photo, and the fields that were read from it. */
export type OnRead = (fields: ReadFields & Pick<Cost, 'imagePath'>) => void;

type Reading = 'read' | 'noAmount' | 'noDate' | 'nothing';
type Failure = 'offline' | 'timeout' | 'limit' | 'full' | 'failed';
type Refusal = 'notAnImage' | 'tooLarge';

export type Status = Reading | Failure | Refusal | 'reading';

type Receipt = {
  status: Status | null;
  /** Null takes the photo off. */
  attach(path: string | null): void;
};

const readingOf = ({ amount, date }: ReadFields): Reading => {
  if (amount) {
    return date ? 'read' : 'noDate';
  }
  return date ? 'noAmount' : 'nothing';
};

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
export const useReceipt = (currency: string, onRead: OnRead): Receipt => {
  const navigation = useNavigation();
  const { call } = usePhone();
  const billing = useBilling();
  const photos = usePhotos();
  const [status, setStatus] = useState<Status | null>(null);
  const latest = useRef(onRead);
  /** The photo whose reading is still wanted. */
  const wanted = useRef<string | null>(null);

  useEffect(() => {
    latest.current = onRead;
  });
  useEffect(
    () => () => {
      wanted.current = null;
    },
    [],
  );

  const fail = (error: ApiError): void => {
    if (isUnusable(error)) {
      latest.current({ imagePath: null });
      setStatus(error.code as Refusal);
      return;
    }
    setStatus(failureOf(error));
    if (error.code === 'subscriptionRequired') {
      // The phone's copy of the account is out of date.
      billing.restore().catch(logUnlessOffline);
      navigation.navigate('Paywall');
    }
  };

  const read = async (path: string): Promise<void> => {
    try {
      const request = { path, currency, locale: numberLocale };
      const fields = fieldsOf(await readReceipt(call, photos.upload, request));
      if (wanted.current === path) {
        latest.current({ ...fields, imagePath: path });
        setStatus(readingOf(fields));
      }
    } catch (error) {
      if (wanted.current === path) {
        fail(error as ApiError);
      }
    }
  };

  return {
    status,
    attach: path => {
      wanted.current = path;
      setStatus(path ? 'reading' : null);
      onRead({ imagePath: path });
      if (path) {
        read(path);
      }
    },
  };
};
