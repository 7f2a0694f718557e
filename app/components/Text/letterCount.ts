/** How many Latin letters wide a text is. A full-width character counts as two. */
export const letterCount = (text: string): number =>
  text.replace(/[\u2e80-\uffff]/g, '..').length;
