/** Turns a file's bytes into text, in each encoding that they may have. The likeliest is first. */
export type DecodeTexts = (bytes: Uint8Array) => Promise<string[]>;
