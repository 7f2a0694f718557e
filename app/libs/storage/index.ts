import { createMMKV } from 'react-native-mmkv';

import { withJournal } from './journal';
import type { Storage } from './types';

export const storage: Storage = withJournal(
  createMMKV({ id: 'life-organizer' }),
);
