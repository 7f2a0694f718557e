import '@kayahr/text-encoding/encodings/shift_jis';
import '@kayahr/text-encoding/encodings/utf-16be';
import '@kayahr/text-encoding/encodings/utf-16le';
import '@kayahr/text-encoding/encodings/windows-1252';
import { TextDecoder } from '@kayahr/text-encoding/no-encodings';

import { encodingsOf } from './encoding';
import type { DecodeTexts } from './types';

const PIECE_BYTES = 2 ** 16;

/** Hermes has no decoder of its own, so the screen gets its turn between pieces. */
const decode = async (bytes: Uint8Array, encoding: string): Promise<string> => {
  const decoder = new TextDecoder(encoding);
  const pieces: string[] = [];
  for (let start = 0; start < bytes.length; start += PIECE_BYTES) {
    const piece = bytes.subarray(start, start + PIECE_BYTES);
    pieces.push(decoder.decode(piece, { stream: true }));
    await new Promise<void>(resolve => setTimeout(resolve, 0));
  }
  return pieces.join('') + decoder.decode();
};

export const decodeTexts: DecodeTexts = bytes =>
  Promise.all(encodingsOf(bytes).map(encoding => decode(bytes, encoding)));
