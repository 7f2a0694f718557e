import { logError } from '../log';
import type { Install } from './types';

/** Chrome's `beforeinstallprompt`. */
type Offer = Event & { prompt(): Promise<unknown> };

/** Copying the build for offline use waits until the first screen is in use. */
const REGISTER_AFTER_MS = 3_000;
const CHECK_EVERY_MS = 3_600_000;

const stepByHand = (): Install | null => {
  if (!isSecureContext) {
    return { step: 'insecure' };
  }
  if (matchMedia('(display-mode: standalone)').matches) {
    return null;
  }
  const isApple = 'standalone' in navigator;
  return { step: isApple ? 'share' : 'menu' };
};

const listeners = new Set<() => void>();
let current = stepByHand();

export const installStep = (): Install | null => current;

export const onInstallStep = (listener: () => void): (() => void) => {
  listeners.add(listener);
  return () => listeners.delete(listener);
};

const setStep = (step: Install | null): void => {
  current = current?.step === 'update' ? current : step;
  listeners.forEach(listener => listener());
};

const watchOffer = (): void => {
  addEventListener('beforeinstallprompt', event => {
    const take = (): void => {
      // An offer can be taken only once.
      setStep(stepByHand());
      (event as Offer).prompt();
    };
    setStep({ step: 'offered', take });
  });
  addEventListener('appinstalled', () => setStep(null));
};

/** No form, sheet or typed text. An untouched form counts too: it may be waiting for the camera. */
const hasNothingOpen = (): boolean =>
  !document.querySelector('[data-testid=editor], [aria-modal]') &&
  ![...document.querySelectorAll('input')].some(
    input => input.type !== 'checkbox' && input.value,
  );

/**
 * A new release waits beside the old one. It is taken up when the page is reloaded, when the
 * user asks, or when the page is out of sight with nothing open. The queue is stored all along.
 */
const watchReleases = (registration: ServiceWorkerRegistration): void => {
  const { serviceWorker } = navigator;
  let isControlled = serviceWorker.controller !== null;
  let isAsked = false;

  const take = (): void => {
    isAsked = true;
    if (registration.waiting) {
      registration.waiting.postMessage({ type: 'SKIP_WAITING' });
    } else {
      location.reload();
    }
  };

  const takeUnseen = (): void => {
    if (current?.step === 'update' && document.hidden && hasNothingOpen()) {
      take();
    }
  };

  const offer = (): void => {
    setStep({ step: 'update', take });
    takeUnseen();
  };

  const watchInstalling = (): void =>
    registration.installing?.addEventListener(
      'statechange',
      () => isControlled && registration.waiting && offer(),
    );

  const check = (): Promise<unknown> =>
    registration
      .update()
      .catch(error => logError('No check for a new release', error));

  serviceWorker.addEventListener('controllerchange', () => {
    if (isAsked) {
      location.reload();
    } else if (isControlled) {
      // Another tab has taken it up.
      offer();
    }
    isControlled = true;
  });
  registration.addEventListener('updatefound', watchInstalling);
  watchInstalling();
  document.addEventListener('visibilitychange', () =>
    document.hidden ? takeUnseen() : check(),
  );
  setInterval(check, CHECK_EVERY_MS);

  if (isControlled && registration.waiting) {
    (hasNothingOpen() ? take : offer)();
  }
};

export const startWorker = (): void => {
  watchOffer();
  // Missing on plain HTTP.
  const { serviceWorker } = navigator as Partial<Navigator>;
  setTimeout(
    () =>
      serviceWorker
        ?.register(`${import.meta.env.BASE_URL}sw.js`)
        .then(watchReleases)
        // The app works without it, and the next launch tries again.
        .catch(error => logError('The app is not kept for offline use', error)),
    serviceWorker?.controller ? 0 : REGISTER_AFTER_MS,
  );
};
