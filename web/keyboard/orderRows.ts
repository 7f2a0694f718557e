const ROW = '[data-testid=cell]';

const sortRows = (list: Element): void => {
  const rows = [...list.querySelectorAll<HTMLElement>(`:scope > ${ROW}`)];
  const sorted = [...rows].sort((a, b) => a.offsetTop - b.offsetTop);
  if (sorted.every((row, index) => row === rows[index])) {
    return;
  }
  // Moving the row that has the focus would drop it, so the others move around it.
  const held = sorted.findIndex(row => row.contains(document.activeElement));
  list.prepend(...sorted.slice(0, Math.max(0, held)));
  list.append(...sorted.slice(held + 1));
};

/** FlashList reuses rows wherever they lie in the document. Tab needs them in the order shown. */
export const orderRows = (): void =>
  document.addEventListener(
    'keydown',
    ({ key }) => {
      if (key === 'Tab') {
        document.querySelectorAll(`:has(> ${ROW})`).forEach(sortRows);
      }
    },
    true,
  );
