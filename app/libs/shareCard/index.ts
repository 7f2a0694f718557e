import Share from 'react-native-share';
import { captureRef } from 'react-native-view-shot';

import type { ShareCard } from './types';

export const shareCard: ShareCard = async (view, name) => {
  await Share.open({
    urls: [await captureRef(view, { format: 'png', result: 'data-uri' })],
    type: 'image/png',
    // A single `filename` gets its extension on Android but not on iOS.
    filenames: [`${name}.png`],
    useInternalStorage: true,
    failOnCancel: false,
  });
};
