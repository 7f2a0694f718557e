import type { ShareFile } from './types';

const KEEP_MS = 60_000;

/** A download. */
export const shareFile: ShareFile = async ({ name, type, text }) => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_MS);
};
