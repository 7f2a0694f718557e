export type TextFile = { name: string; type: string; text: string };

/** Hands a UTF-8 file to the user. Dismissing the share sheet is no failure. */
export type ShareFile = (file: TextFile) => Promise<void>;
