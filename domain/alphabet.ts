/** Sorts text as the device's language does. On Hermes, `localeCompare` makes a collator each time. */
export const alphabetically: (a: string, b: string) => number =
  new Intl.Collator().compare;
