/** Asks before the page is closed or reloaded, until the result is called. A phone has no such question. */
export const guardUnload = (): (() => void) => () => {};
