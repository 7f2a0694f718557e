import { useEffect, useState } from 'react';

import { logError } from '@libs/log';
import type { TextFile } from '@libs/shareFile/types';
import { EARLIER_COPY, type LeftCopy } from '@store/leftCopies';
import type { Phone } from '@store/phone';

import { useDeviceValue } from './useDeviceStorage';
import { usePhone } from './usePhone';

export type { LeftCopy };

type LeftCopies = {
  copies: LeftCopy[];
  fileOf(copy: LeftCopy): Promise<TextFile>;
  remove(copy: LeftCopy): Promise<void>;
};

type EarlierCopy = { read(): Promise<TextFile>; dismiss(): void };

/** The export's code is fetched only now, since a browser gets this file before the sign-in form. */
const fileOf = async (phone: Phone, copy: LeftCopy): Promise<TextFile> => {
  const { everythingFile } = await import('@domain/export/everything');
  return everythingFile(await phone.readCopy(copy), copy.userId);
};

/** For the sign-in screen: the records that ended sessions have left. A deleted account's go by themselves. */
export const useLeftCopies = (): LeftCopies => {
  const phone = usePhone();
  const [copies, setCopies] = useState<LeftCopy[]>([]);

  useEffect(() => {
    const list = async (): Promise<void> => {
      const found = await phone.leftCopies();
      if (found.length > 0) {
        setCopies(found);
        await Promise.all(found.map(phone.checkCopy));
        setCopies(await phone.leftCopies());
      }
    };
    list().catch(error => logError('The device could not be read', error));
  }, [phone]);

  return {
    copies,
    fileOf: copy => fileOf(phone, copy),
    remove: async copy => {
      await phone.removeCopy(copy);
      setCopies(await phone.leftCopies());
    },
  };
};

/** The records that this device holds of an earlier account with the user's e-mail, until they are brought in or turned down. */
export const useEarlierCopy = (): EarlierCopy | null => {
  const phone = usePhone();
  const copy = useDeviceValue<LeftCopy | false>(EARLIER_COPY);
  return copy
    ? {
        read: () => fileOf(phone, copy),
        dismiss: () => phone.device.set(EARLIER_COPY, false),
      }
    : null;
};
