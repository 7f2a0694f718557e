/** Turns a file's bytes into text, in the encoding that they seem to have. */
export type DecodeText = (bytes: Uint8Array) => Promise<string>;
