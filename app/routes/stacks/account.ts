import { DeleteAccountScreen } from '@screens/account/DeleteAccountScreen/DeleteAccountScreen';
import { PasswordScreen } from '@screens/account/PasswordScreen/PasswordScreen';
import { SyncStateScreen } from '@screens/account/SyncStateScreen/SyncStateScreen';

import type { Screens } from '../types';

export const accountScreens: Partial<Screens> = {
  SyncState: SyncStateScreen,
  Password: PasswordScreen,
  DeleteAccount: DeleteAccountScreen,
};
