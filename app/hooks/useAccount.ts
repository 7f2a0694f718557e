import { useSelector } from 'react-redux';

import type { User } from '@domain/sync/wire';
import type { State } from '@store/core';

/** Stands in while a signed-in screen is on its way out. */
const NOBODY: User = {
  id: '',
  email: '',
  displayName: '',
  partnerId: null,
  partnerName: null,
  linkedAt: null,
  hasPassword: false,
  pushToken: null,
  subscriptionActive: false,
  subscriptionExpiresAt: null,
  createdAt: new Date(0).toISOString(),
};

export const useAccount = (): User =>
  useSelector((state: State) => state.account.user ?? NOBODY);
