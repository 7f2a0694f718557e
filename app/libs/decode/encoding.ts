import { analyse } from 'chardet';

/** Those that a phone can decode, as chardet names them. */
const ENCODINGS = /^(UTF-8|UTF-16[BL]E|Shift_JIS|ISO-8859-1|windows-1252)$/;

const SAMPLE_BYTES = 2 ** 14;

/** chardet's best guess. It is slow, so it gets a sample, from where the text stops being ASCII. */
export const encodingOf = (bytes: Uint8Array): string => {
  const first = bytes.findIndex(byte => byte > 127);
  const start = first < SAMPLE_BYTES / 2 ? 0 : first;
  return (
    analyse(bytes.subarray(start, start + SAMPLE_BYTES)).find(({ name }) =>
      ENCODINGS.test(name),
    )?.name ?? 'UTF-8'
  );
};
