/** One key for the spellings of a label: `Food`, `food ` and `ＦＯＯＤ` fold alike. */
export const foldLabel = (label: string): string =>
  label.normalize('NFKC').trim().replace(/\s+/g, ' ').toLowerCase();

/** Keeps the first spelling of each label and drops blank ones. */
export const distinctLabels = (labels: Iterable<string>): string[] => {
  const spellings = new Map<string, string>();
  for (const label of labels) {
    const key = foldLabel(label);
    if (key && !spellings.has(key)) {
      spellings.set(key, label.trim());
    }
  }
  return [...spellings.values()];
};

/** Folds further, for searching: `cafe` finds `Café`. */
export const foldSearch = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .toLowerCase();
