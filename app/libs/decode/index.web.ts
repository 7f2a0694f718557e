import type { DecodeText } from './types';

export const decodeText: DecodeText = async bytes => {
  const { encodingOf } = await import('./encoding');
  return new TextDecoder(encodingOf(bytes)).decode(bytes);
};
