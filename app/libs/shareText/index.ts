import Share from 'react-native-share';

import type { ShareText } from './types';

export const shareText: ShareText = async message => {
  await Share.open({ message, failOnCancel: false });
  return 'shared';
};
