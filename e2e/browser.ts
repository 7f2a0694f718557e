import { existsSync } from 'node:fs';
import path from 'node:path';

const onPath = name =>
  (process.env.PATH ?? '')
    .split(path.delimiter)
    .map(folder => path.join(folder, name))
    .find(existsSync);

/** `CHROMIUM`, else the one on the PATH, else Playwright's own. */
export const LAUNCH = {
  executablePath: process.env.CHROMIUM ?? onPath('chromium'),
  args: ['--disable-quic'],
};

export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  timezoneId: 'Asia/Tokyo',
  // It would copy the whole build for each test, and hide requests from `page.route`.
  serviceWorkers: 'block' as const,
};
