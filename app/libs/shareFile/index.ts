import RNFS from 'react-native-fs';
import Share from 'react-native-share';

import type { ShareFile } from './types';

/** react-native-share can give other apps only what is in the cache folder. */
const FOLDER = `${RNFS.CachesDirectoryPath}/exports`;

const PIECE_BYTES = 2 ** 18;

/**
 * react-native-fs encodes text in JavaScript, which holds the app up for seconds. The engine's own
 * encoders do it here, and the screen gets its turn between pieces.
 */
const writeText = async (path: string, text: string): Promise<void> => {
  // Half a surrogate pair has no UTF-8.
  const whole = text.replace(/[\ud800-\udfff]/gu, '\ufffd');
  const bytes = unescape(encodeURIComponent(whole));
  await RNFS.writeFile(path, '', 'base64');
  for (let start = 0; start < bytes.length; start += PIECE_BYTES) {
    await RNFS.appendFile(
      path,
      btoa(bytes.slice(start, start + PIECE_BYTES)),
      'base64',
    );
  }
};

export const shareFile: ShareFile = async ({ name, type, text }) => {
  // The receiving app may read a file after the sheet has closed, so it goes at the next export.
  if (await RNFS.exists(FOLDER)) {
    await RNFS.unlink(FOLDER);
  }
  await RNFS.mkdir(FOLDER);
  const path = `${FOLDER}/${name}`;
  await writeText(path, text);
  await Share.open({ url: `file://${path}`, type, failOnCancel: false });
};
