import Share from 'react-native-share';
import { captureRef } from 'react-native-view-shot';

import type { ShareCard } from './types';

export const shareCard: ShareCard = async (view, name) => {
  await Share.open({
    url: await captureRef(view, { format: 'png', result: 'data-uri' }),
    type: 'image/png',
    filename: name,
    useInternalStorage: true,
    failOnCancel: false,
  });
};
