import type { ShareCard } from './types';

/** As sharp as a phone's picture, whatever the display. */
const SCALE = 3;

export const shareCard: ShareCard = async (view, name) => {
  const { default: html2canvas } = await import('html2canvas-pro');
  const canvas = await html2canvas(view as unknown as HTMLElement, {
    scale: SCALE,
  });
  const link = document.createElement('a');
  link.href = canvas.toDataURL();
  link.download = `${name}.png`;
  link.click();
};
