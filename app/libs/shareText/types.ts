/** Hands text to another app, or else to the clipboard. Dismissing the share sheet is no failure. */
export type ShareText = (text: string) => Promise<'shared' | 'copied'>;
