import type { Invite } from '@domain/sync/wire';
import { OPEN_INVITE } from '@store/slices/account';

import { useDeviceStorage, useDeviceValue } from './useDeviceStorage';
import { usePhone } from './usePhone';

/** The invite that this device made, while it can still be used, and a way to keep the next. */
export const useInvite = (): [
  Invite | undefined,
  (invite: Invite) => Promise<void>,
] => {
  const { now } = usePhone();
  const device = useDeviceStorage();
  const made = useDeviceValue<Invite>(OPEN_INVITE);
  return [
    made && Date.parse(made.expiresAt) > now() ? made : undefined,
    async invite => {
      await device.set(OPEN_INVITE, invite);
    },
  ];
};
