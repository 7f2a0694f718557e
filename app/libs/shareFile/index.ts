import RNFS from 'react-native-fs';
import Share from 'react-native-share';

import type { ShareFile } from './types';

/** react-native-share can give other apps only what is in the cache folder. */
const FOLDER = `${RNFS.CachesDirectoryPath}/exports`;

export const shareFile: ShareFile = async ({ name, type, text }) => {
  // The receiving app may read a file after the sheet has closed, so it goes at the next export.
  if (await RNFS.exists(FOLDER)) {
    await RNFS.unlink(FOLDER);
  }
  await RNFS.mkdir(FOLDER);
  const path = `${FOLDER}/${name}`;
  // RNFS's encoder throws on half a surrogate pair.
  const whole = text.replace(/[\ud800-\udfff]/gu, '\ufffd');
  await RNFS.writeFile(path, whole, 'utf8');
  await Share.open({ url: `file://${path}`, type, failOnCancel: false });
};
