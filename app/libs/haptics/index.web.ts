import type * as phone from './index';

/** A browser stays still. */
export const tap: typeof phone.tap = () => {};
