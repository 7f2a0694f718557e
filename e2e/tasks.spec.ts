import {
  button,
  expect,
  input,
  openList,
  openTab,
  pickDay,
  seed,
  startNew,
  test,
  text,
} from './fixtures';

const MONDAY = '2027-03-08';
const MONDAYS = { type: 'weekly', weekdays: [1] };

const due = day => `${day}T09:00:00+09:00`;
const startAt = (page, moment) =>
  page.clock.install({ time: new Date(`${moment}+09:00`) });
const box = (page, name) => page.getByRole('checkbox', { name, exact: true });
const row = (page, words) =>
  page.getByRole('button', { name: new RegExp(`^${words}`) });
const choose = (page, name) =>
  page.getByRole('radio', { name, exact: true }).click();

/** The server's tasks, oldest first. */
const stored = owner => async () =>
  (await owner.call('GET', '/tasks')).body.records.sort((a, b) =>
    a.dueAt.localeCompare(b.dueAt),
  );

/** Stands in for the browser's notifications, which a headless one never shows. */
const setPermission = (page, permission) =>
  page.addInitScript(state => {
    window.shown = [];
    window.Notification = class {
      static permission = state;
      static requestPermission = async () => state;
      constructor(title) {
        window.shown.push(Object.assign(this, { title, close() {} }));
      }
    };
  }, permission);

test('5. Recurring task', async ({ page, open, owner }) => {
  await startAt(page, `${MONDAY}T10:00`);
  await open(owner);
  await startNew(page, 'Task');
  await input(page, 'Title').fill('Bins');
  await choose(page, 'Weekly');
  await expect(box(page, 'Monday')).toBeChecked();
  await button(page, 'Save').click();

  await box(page, 'Bins').click();
  await openList(page, 'Tasks');
  await expect(text(page, 'Mon, Mar 15 · Every Mon')).toBeVisible();
  await expect(text(page, 'Done · Today · Every Mon')).toBeVisible();
  await expect.poll(stored(owner)).toMatchObject([
    { dueAt: due(MONDAY), doneAt: expect.stringContaining(MONDAY) },
    { dueAt: due('2027-03-15'), doneAt: null },
  ]);
});

test('check, uncheck and check leave one successor', async ({
  page,
  open,
  owner,
}) => {
  await seed(owner, {
    tasks: [{ title: 'Bins', dueAt: due(MONDAY), recurrence: MONDAYS }],
  });
  await startAt(page, '2027-03-11T10:00');
  await open(owner);
  await openList(page, 'Tasks');
  await box(page, 'Bins').click();
  await expect(box(page, 'Bins')).toHaveCount(2);
  await button(page, 'Undo').click();
  await expect(box(page, 'Bins')).toHaveCount(1);
  await box(page, 'Bins').click();
  await expect(text(page, 'Mon, Mar 15 · Every Mon')).toBeVisible();
  await expect(box(page, 'Bins')).toHaveCount(2);
});

test('an app left open overnight shows the new day’s tasks', async ({
  page,
  open,
  owner,
}) => {
  await seed(owner, {
    tasks: [{ title: 'Dentist', dueAt: due('2027-03-09') }],
  });
  await startAt(page, `${MONDAY}T23:00`);
  await open(owner);
  await expect(text(page, 'Mon, Mar 8')).toBeVisible();
  await expect(box(page, 'Dentist')).toBeHidden();
  await page.clock.fastForward('08:00:00');
  await expect(box(page, 'Dentist')).toBeVisible();
});

test('an overdue routine is skipped to today, then ended with its history kept', async ({
  page,
  open,
  owner,
}) => {
  await seed(owner, {
    tasks: [
      {
        title: 'Stretch',
        dueAt: due('2027-03-01'),
        recurrence: { type: 'daily' },
      },
    ],
  });
  await startAt(page, `${MONDAY}T10:00`);
  await open(owner);
  await openList(page, 'Tasks');
  await expect(text(page, 'Today · 7 missed · Every day')).toBeVisible();
  await button(page, 'Skip to today: Stretch').click();
  await row(page, 'Stretch Today').click();
  await button(page, 'End routine').click();
  await expect(text(page, 'Today · Every day')).toBeHidden();
  await expect
    .poll(stored(owner))
    .toMatchObject([
      ...Array(7).fill({ skipped: true, ended: false }),
      { dueAt: due(MONDAY), ended: true },
    ]);
  await button(page, 'Undo').click();
  await expect(text(page, 'Today · Every day')).toBeVisible();
});

test('a missed day is ticked afterwards, from the task report', async ({
  page,
  open,
  owner,
}) => {
  await seed(owner, {
    tasks: [
      { title: 'Run', dueAt: due('2027-03-06'), recurrence: { type: 'daily' } },
    ],
  });
  await startAt(page, `${MONDAY}T10:00`);
  await open(owner);
  await box(page, 'Run').click();
  await expect(text(page, 'Done. Next: Tomorrow')).toBeVisible();
  await openTab(page, 'Insights');
  await button(page, 'Report: Task completion').click();
  await button(page, 'Records: Run').click();
  await expect(text(page, 'Missed · Yesterday · Every day')).toBeVisible();
  await box(page, 'Run').nth(1).click();
  await expect(text(page, '2 of 3 done on their day')).toBeVisible();
});

test('a new task takes three taps, and a daily habit with its goal five', async ({
  page,
  open,
  owner,
}) => {
  await startAt(page, `${MONDAY}T10:00`);
  await open(owner);
  const add = async (title, ...choices) => {
    await button(page, 'Add').click();
    await button(page, 'Task').click();
    await expect(input(page, 'Title')).toBeFocused();
    await page.keyboard.type(title);
    for (const choice of [...choices, button(page, 'Save')]) {
      await expect(choice).toBeInViewport({ ratio: 1 });
      await choice.click();
    }
    await expect(box(page, title)).toBeVisible();
  };
  await add('Call');
  await add(
    'Read',
    page.getByRole('radio', { name: 'Daily' }),
    page.getByRole('switch', { name: 'Track it as a goal' }),
  );

  await expect.poll(stored(owner)).toHaveLength(2);
  const habit = (await stored(owner)()).find(task => task.recurrence);
  expect((await owner.call('GET', '/goals')).body.records).toMatchObject([
    { title: 'Read', period: 'day', filter: { seriesId: habit.id } },
  ]);
});

test('a task with no day keeps its note, and never turns overdue', async ({
  page,
  open,
  owner,
}) => {
  await startAt(page, `${MONDAY}T10:00`);
  await open(owner);
  await startNew(page, 'Task');
  await input(page, 'Title').fill('Shelves');
  await choose(page, 'No day');
  await input(page, 'Note').fill('Oak, 80 cm');
  await button(page, 'Save').click();
  await expect.poll(stored(owner)).toMatchObject([{ undated: true }]);
  await page.clock.fastForward('48:00:00');
  await openList(page, 'Tasks');
  await expect(text(page, 'Anytime')).toBeVisible();
  await expect(button(page, 'Shelves Oak, 80 cm')).toBeVisible();
});

test('a routine is postponed from its row, and keeps its schedule until the later ones move', async ({
  page,
  open,
  owner,
}) => {
  await seed(owner, {
    tasks: [{ title: 'Bins', dueAt: due(MONDAY), recurrence: MONDAYS }],
  });
  await startAt(page, `${MONDAY}T10:00`);
  await open(owner);
  await openList(page, 'Tasks');
  await button(page, 'Postpone to tomorrow: Bins').click();
  await expect(text(page, 'Upcoming')).toBeVisible();
  await row(page, 'Bins Tomorrow · Every Mon').click();
  await pickDay(page, row(page, 'Due'), '2027-03-12');
  await expect(page.getByText('Next: Mon, Mar 15')).toBeVisible();
  await page.getByRole('switch', { name: 'Move the later ones too' }).click();
  await button(page, 'Save').click();
  await box(page, 'Bins').click();
  await expect(text(page, 'Fri, Mar 19 · Every Fri')).toBeVisible();
});

test('a new task’s rule follows its due day, weekly or yearly', async ({
  page,
  open,
  owner,
}) => {
  await startAt(page, `${MONDAY}T10:00`);
  await open(owner);
  await startNew(page, 'Task');
  await input(page, 'Title').fill('Boiler');
  await choose(page, 'Weekly');
  await pickDay(page, row(page, 'Due'), '2027-03-12');
  await expect(box(page, 'Friday')).toBeChecked();
  await expect(box(page, 'Monday')).not.toBeChecked();

  await choose(page, 'Yearly');
  await pickDay(page, row(page, 'Due'), '2027-10-01');
  await button(page, 'Save').click();
  await openList(page, 'Tasks');
  await expect(text(page, 'Fri, Oct 1 · Yearly on Oct 1')).toBeVisible();
  await expect
    .poll(stored(owner))
    .toMatchObject([
      { recurrence: { type: 'monthly', interval: 12, monthDay: 1 } },
    ]);
});

test('the day done is given, and corrected', async ({ page, open, owner }) => {
  await seed(owner, {
    tasks: [{ title: 'Bins', dueAt: due(MONDAY), recurrence: MONDAYS }],
  });
  await startAt(page, '2027-03-11T10:00');
  await open(owner);
  await openList(page, 'Tasks');
  await row(page, 'Bins').click();
  await pickDay(page, row(page, 'Done on'), '2027-03-12');
  await button(page, 'Save').click();
  await expect(text(page, 'Choose today or an earlier day')).toBeVisible();
  await pickDay(page, row(page, 'Done on'), '2027-03-10');
  await button(page, 'Save').click();

  await row(page, 'Bins Done · Yesterday').click();
  await pickDay(page, row(page, 'Done on'), MONDAY);
  await button(page, 'Save').click();
  await expect
    .poll(stored(owner))
    .toMatchObject([
      { doneAt: expect.stringContaining(MONDAY) },
      { dueAt: due('2027-03-15'), doneAt: null },
    ]);
});

test('the editor previews each way to repeat, and says what is wrong', async ({
  page,
  open,
  owner,
}) => {
  await startAt(page, `${MONDAY}T10:00`);
  await open(owner);
  await startNew(page, 'Task');
  await input(page, 'Title').fill('Rent');
  await choose(page, 'Daily');
  await expect(
    text(page, 'Next: Tomorrow · Wed, Mar 10 · Thu, Mar 11'),
  ).toBeVisible();
  await choose(page, 'Every N days');
  await input(page, 'Every how many days').fill('１０');
  await expect(
    text(page, 'Next: Thu, Mar 18 · Sun, Mar 28 · Wed, Apr 7'),
  ).toBeVisible();

  await choose(page, 'Weekly');
  await box(page, 'Monday').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('day');

  await choose(page, 'Monthly');
  await input(page, 'Day of the month').fill('32');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('31');
  await expect(input(page, 'Day of the month')).toHaveAttribute(
    'aria-invalid',
    'true',
  );
  await input(page, 'Day of the month').fill('31');
  await expect(
    text(page, 'Next: Fri, Apr 30 · Mon, May 31 · Wed, Jun 30'),
  ).toBeVisible();
  await button(page, 'Save').click();
  await expect.poll(stored(owner)).toMatchObject([
    {
      dueAt: due('2027-03-31'),
      recurrence: { type: 'monthly', monthDay: 31 },
    },
  ]);
});

test('with notifications denied, tasks show under a banner', async ({
  page,
  open,
  owner,
}) => {
  await seed(owner, { tasks: [{ title: 'Call', dueAt: due('2020-01-01') }] });
  await setPermission(page, 'denied');
  await open(owner);
  await expect(page.getByText('Notifications are off')).toBeVisible();
  await expect(box(page, 'Call')).toBeVisible();
  await button(page, 'Turn on').click();
  await expect(page.getByText('browser’s settings')).toBeVisible();
});

test('a reminder comes at its time, and opens its task', async ({
  page,
  open,
  owner,
}) => {
  await seed(owner, {
    tasks: [{ title: 'Call', dueAt: due(MONDAY), reminderTime: '18:30' }],
  });
  await setPermission(page, 'granted');
  await startAt(page, `${MONDAY}T18:00`);
  await open(owner);
  await expect(box(page, 'Call')).toBeVisible();
  await page.clock.runFor(1000);
  expect(await page.evaluate(() => window.shown)).toEqual([]);
  await page.clock.fastForward('30:00');
  await page.waitForFunction(() => window.shown.length === 1);
  await page.evaluate(() => window.shown[0].onclick());
  await expect(input(page, 'Title')).toHaveValue('Call');
  await button(page, 'Mark done').click();
  await expect(box(page, 'Call')).toBeChecked();
});
