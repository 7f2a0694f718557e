import { chromium, expect } from '@playwright/test';

import { LAUNCH, PHONE } from './browser';

/** A browser whose profile lies in a folder and outlives it, with service workers on. */
export const launchIn = (profile, options = {}) =>
  chromium.launchPersistentContext(profile, {
    ...LAUNCH,
    ...PHONE,
    serviceWorkers: 'allow',
    ...options,
  });

/** Waits until the service worker has copied the build and serves the page. */
export const whenCached = page =>
  expect
    .poll(() => page.evaluate('navigator.serviceWorker.controller?.state'), {
      timeout: 60_000,
    })
    .toBe('activated');

/** Opens the app as a first visit does, and answers with the kilobytes sent until the sign-in form is whole. */
export const sentBeforeSignIn = async (page, url) => {
  await page.goto(`${url}/app/`);
  await page.locator('input[type=password]').waitFor();
  await page.locator('#bootsplash').waitFor({ state: 'detached' });
  return page.evaluate(
    `performance.getEntries().reduce((sum, entry) => sum + (entry.transferSize ?? 0), 0) / 1000`,
  );
};
