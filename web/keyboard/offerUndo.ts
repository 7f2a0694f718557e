export const TOAST_ACTION = '[data-testid=toast-action]';

/**
 * A snackbar lies at the end of the document and is gone in seconds. So its action is the
 * next stop for Tab, once, and Tab then goes on from where it was.
 */
export const offerUndo = (): void => {
  let offered: HTMLElement | undefined;
  let place: HTMLElement | undefined;

  const handleKey = (event: KeyboardEvent): void => {
    const action = document.querySelector<HTMLElement>(TOAST_ACTION);
    if (
      event.key !== 'Tab' ||
      !action ||
      document.querySelector('[aria-modal]')
    ) {
      return;
    }
    if (action !== offered && !event.shiftKey) {
      event.preventDefault();
      offered = action;
      place = document.activeElement as HTMLElement;
      action.focus();
    } else if (action === document.activeElement && place) {
      if (event.shiftKey) {
        event.preventDefault();
      }
      place.focus();
      place = undefined;
    }
  };

  document.addEventListener('keydown', handleKey, true);
};
