import { v7 } from 'uuid';

/** A new record's id. Ids sort in the order they were made. */
export const newId = (): string => v7();
