import { captureRef } from 'react-native-view-shot';

import type { ShareCard } from './types';

export const shareCard: ShareCard = async (view, name) => {
  const link = document.createElement('a');
  link.href = await captureRef(view, { format: 'png', result: 'data-uri' });
  link.download = `${name}.png`;
  link.click();
};
