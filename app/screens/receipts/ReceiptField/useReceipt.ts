import { useEffect, useRef, useState } from 'react';

import { useNavigation } from '@react-navigation/native';

import { numberLocale } from '@config/locale';
import type { Cost } from '@domain/entities/cost';
import type { ReceiptDraft } from '@domain/receipts/draft';
import { useAccount } from '@hooks/useAccount';
import { useBilling } from '@hooks/useBilling';
import { usePhotos } from '@hooks/usePhotos';
import type { Picked, PickProblem } from '@libs/imagePicker/types';
import type { ApiError } from '@services/api/errors';
import { isUnusable } from '@services/receipts/photos';

type ReadFields = Partial<Pick<Cost, keyof ReceiptDraft>>;

/** Hands the form its photo, and the fields that were read from it. */
export type OnRead = (fields: ReadFields & Pick<Cost, 'imagePath'>) => void;

type Reading = 'read' | 'noAmount' | 'noDate' | 'nothing';
type Failure = 'offline' | 'timeout' | 'limit' | 'full' | 'failed';
type Refusal = PickProblem | 'tooLarge' | 'notStored';

export type Status = Reading | Failure | Refusal | 'reading';

type Receipt = {
  status: Status | null;
  attach(picked: Picked): Promise<void>;
  read(path: string): Promise<void>;
  remove(): void;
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
  const account = useAccount();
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
      billing.restore().catch(() => undefined);
      navigation.navigate('Paywall');
    }
  };

  const read = async (path: string): Promise<void> => {
    wanted.current = path;
    setStatus('reading');
    try {
      const request = { path, currency, locale: numberLocale };
      const fields = fieldsOf(await photos.read(request));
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
    read,
    attach: async picked => {
      if ('problem' in picked) {
        return setStatus(picked.problem);
      }
      const path = await photos.keep(account.id, picked.photo);
      if (!path) {
        return setStatus('notStored');
      }
      latest.current({ imagePath: path });
      await read(path);
    },
    remove: () => {
      wanted.current = null;
      setStatus(null);
      onRead({ imagePath: null });
    },
  };
};
