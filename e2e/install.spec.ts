import { once } from 'node:events';
import http from 'node:http';

import {
  button,
  expect,
  expectPainted,
  input,
  openTab,
  signIn,
  startNew,
  stored,
  test,
  text,
} from './fixtures';
import { launchIn, sentBeforeSignIn, whenCached } from './installed';

const TITLE = 'The next release';

const addCost = async (page, amount) => {
  await startNew(page, 'Cost');
  await input(page, 'Amount').fill(amount);
  await button(page, 'Save').click();
  await expect(button(page, 'Save')).toBeHidden();
};

const amountsOf = async owner =>
  (await stored(owner, 'costs')).map(cost => cost.amount).sort();

/** Stands before the server, so that it can go away, refuse to sync, or have a new release. */
const frontOf = async server => {
  const line = { isReleased: false, canSync: true };
  const EDITS = {
    '/app/index.html': page => page.replace(/(?<=<title>)[^<]+/, TITLE),
    '/app/sw.js': worker => worker.replace(/revision:"/g, '$&next'),
  };
  const front = http.createServer(async (request, response) => {
    const { method, headers, url } = request;
    const edit = line.isReleased && EDITS[url.split('?')[0]];
    if (edit) {
      const file = await fetch(server.url + url);
      response.setHeader('content-type', file.headers.get('content-type'));
      response.end(edit(await file.text()));
    } else if (url === '/sync' && !line.canSync) {
      response.destroy();
    } else {
      request.pipe(
        http.request(server.url + url, { method, headers }, answer =>
          answer.pipe(response.writeHead(answer.statusCode, answer.headers)),
        ),
      );
    }
  });
  await once(front.listen(0, '127.0.0.1'), 'listening');
  const close = () => front.close().closeAllConnections();
  return { line, close, url: `http://127.0.0.1:${front.address().port}` };
};

const setHidden = (page, hidden) =>
  page.evaluate(value => {
    Object.defineProperty(document, 'hidden', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, hidden);

test('at most 500 kB is sent before the sign-in form, and the splash needs no script', async ({
  page,
  server,
}) => {
  const script = page.waitForResponse(/assets\/index.*\.js$/);
  const kb = await sentBeforeSignIn(page, server.url);
  expect(kb).toBeGreaterThan(100);
  expect(kb).toBeLessThanOrEqual(500);
  expect((await script).headers()).toMatchObject({
    'content-encoding': 'br',
    'cache-control': expect.stringContaining('immutable'),
  });

  await page.route('**/*.js', route => route.abort());
  await page.reload();
  await expect(page.locator('#bootsplash img')).toBeVisible();
});

test('with the server gone, a restarted browser saves a cost from its shortcut and draws a chart', async ({
  server,
  owner,
}, testInfo) => {
  const front = await frontOf(server);
  const profile = testInfo.outputPath('profile');
  const before = await launchIn(profile);
  const [first] = before.pages();
  await signIn(first, front.url, owner);
  await whenCached(first);
  const devtools = await before.newCDPSession(first);
  const { installabilityErrors } = await devtools.send(
    'Page.getInstallabilityErrors',
  );
  expect(installabilityErrors).toEqual([]);
  const { data } = await devtools.send('Page.getAppManifest');
  await before.close();
  front.close();

  const after = await launchIn(profile);
  const [page] = after.pages();
  await page.goto(front.url + JSON.parse(data).shortcuts[0].url);
  await expect(input(page, 'Amount')).toBeFocused();
  await page.keyboard.type('640');
  await button(page, 'Save').click();
  await expect(text(page, '1 edit is waiting to sync')).toBeVisible();
  await openTab(page, 'Insights');
  await expectPainted(page);
  const cached = await page.evaluate(async () => {
    const [name] = await window.caches.keys();
    return (await (await window.caches.open(name)).keys()).map(
      ({ url }) => url,
    );
  });
  expect(cached.filter(url => !url.startsWith(`${front.url}/app/`))).toEqual(
    [],
  );
  await after.close();
});

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });

  test('a new release waits for an open form, and keeps the queue', async ({
    page,
    server,
    owner,
  }) => {
    const { url, line, close } = await frontOf(server);
    await signIn(page, url, owner);
    await whenCached(page);
    line.canSync = false;
    await startNew(page, 'Cost');
    await input(page, 'Amount').fill('500');

    line.isReleased = true;
    await setHidden(page, false);
    await expect
      .poll(() =>
        page.evaluate('navigator.serviceWorker.ready.then(r => !!r.waiting)'),
      )
      .toBe(true);
    await setHidden(page, true);
    await setHidden(page, false);
    await button(page, 'Save').click();
    await openTab(page, 'Settings');
    await expect(text(page, 'A new version is ready')).toBeVisible();
    await expect(page).not.toHaveTitle(TITLE);

    await setHidden(page, true);
    await expect(page).toHaveTitle(TITLE);
    await expect(text(page, '1 edit is waiting to sync')).toBeVisible();
    line.canSync = true;
    await expect.poll(() => amountsOf(owner)).toEqual([500]);
    close();
  });
});

test('storage that is cleared under open tabs gets back what they hold', async ({
  page,
  open,
  owner,
  server,
}) => {
  await owner.put('tasks', { title: 'Synced before' });
  await page.addInitScript(
    'navigator.storage.persist = async () => (window.isAsked = true)',
  );
  await open(owner);
  expect(await page.evaluate('window.isAsked')).toBe(true);
  const context = page.context();
  await context.route('**/sync', route => route.abort());
  const other = await context.newPage();
  await other.goto(`${server.url}/app/`);
  await addCost(other, '100');
  await addCost(page, '200');

  const devtools = await context.newCDPSession(page);
  await devtools.send('Storage.clearDataForOrigin', {
    origin: server.url,
    storageTypes: 'indexeddb',
  });
  await addCost(page, '300');
  await other.close();
  await page.reload();
  await expect(text(page, '3 edits are waiting to sync')).toBeVisible();
  await button(page, 'Add').waitFor();
  await openTab(page, 'Lists');
  await button(page, 'Tasks').click();
  await expect(text(page, 'Synced before')).toBeVisible();
  await context.unroute('**/sync');
  await expect.poll(() => amountsOf(owner)).toEqual([100, 200, 300]);
});

test('a reload keeps the screen, and Back then closes a sheet and leads out screen by screen', async ({
  open,
  owner,
}) => {
  const page = await open(owner);
  const heading = name => page.getByRole('heading', { name, exact: true });
  await openTab(page, 'Lists');
  await button(page, 'Costs').click();
  await page.reload();
  await expect(heading('Costs')).toBeVisible();
  await page.goBack();
  await expect(heading('Lists')).toBeVisible();
  await page.goBack();
  await expect(heading('Log')).toBeVisible();

  const goals = page.getByRole('radio', { name: 'Goals' });
  await openTab(page, 'Insights');
  await goals.click();
  await page.reload();
  await openTab(page, 'Log');
  await openTab(page, 'Insights');
  await expect(goals).toBeChecked();
  await openTab(page, 'Log');

  await startNew(page, 'Cost');
  await page
    .getByRole('button', { name: /Currency|JPY/ })
    .first()
    .click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(input(page, 'Amount')).toBeVisible();
  await page.goBack();
  await expect(heading('Log')).toBeVisible();
});

test('screens clear the safe areas, and a form a keyboard that covers the page', async ({
  page,
  open,
  owner,
}) => {
  const footOf = async part => {
    const { y, height } = await part.boundingBox();
    return y + height;
  };
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Emulation.setSafeAreaInsetsOverride', {
    insets: { top: 59, bottom: 34 },
  });
  await open(owner);
  const title = page.getByRole('heading', { name: 'Log', exact: true });
  expect((await title.boundingBox()).y).toBeGreaterThan(59);
  expect(await footOf(page.getByRole('tablist'))).toBe(844 - 34);

  await startNew(page, 'Cost');
  await input(page, 'Note').focus();
  // As Safari does: the page keeps its height, and only the part in view shrinks.
  await page.evaluate(() => {
    Object.defineProperty(window.visualViewport, 'height', { value: 400 });
    window.visualViewport.dispatchEvent(new Event('resize'));
  });
  await expect.poll(() => footOf(button(page, 'Save'))).toBe(400 - 12);
  expect(await footOf(input(page, 'Note'))).toBeLessThanOrEqual(
    (await button(page, 'Save').boundingBox()).y,
  );
});
