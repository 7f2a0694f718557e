import type { DecodeTexts } from './types';

export const decodeTexts: DecodeTexts = async bytes => {
  const { encodingsOf } = await import('./encoding');
  return encodingsOf(bytes).map(name => new TextDecoder(name).decode(bytes));
};
