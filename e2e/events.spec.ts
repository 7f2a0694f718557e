import {
  button,
  expect,
  input,
  openList,
  openTab,
  pickDay,
  seed,
  startNew,
  stored,
  test,
  text,
} from './fixtures';

test('an event takes earlier words, refuses an early end, and gathers costs and tasks', async ({
  open,
  owner,
}) => {
  await seed(owner, {
    events: [
      {
        startAt: '2026-03-01T10:00:00+09:00',
        place: 'Kamakura',
        tags: ['beach'],
        dimensions: [{ key: 'weather', value: 'sunny' }],
      },
    ],
  });
  const page = await open(owner);
  await startNew(page, 'Event');
  await input(page, 'Title').fill('Day out');
  await button(page, 'Kamakura').click();
  await button(page, 'beach').click();
  await input(page, 'Tags').fill('walk');
  await button(page, 'weather').click();
  await button(page, 'sunny').click();
  await page.getByRole('radio', { name: '4 stars' }).click();
  await pickDay(
    page,
    page.getByRole('button', { name: /^End:/ }),
    '2020-01-01',
  );
  await button(page, 'Save').click();
  await expect(
    text(page, 'The end cannot be before the start'),
  ).toBeInViewport();
  await pickDay(
    page,
    page.getByRole('button', { name: /^End:/ }),
    '2100-01-01',
  );
  await button(page, 'Save').click();

  await startNew(page, 'Cost');
  await input(page, 'Amount').fill('800');
  await page.getByRole('checkbox', { name: 'Part of Day out' }).click();
  await button(page, 'Save').click();

  await openTab(page, 'Events');
  await text(page, 'Day out').click();
  await button(page, 'Add cost').click();
  await input(page, 'Amount').fill('1200');
  await button(page, 'Save').click();
  await expect(text(page, '¥2,000').first()).toBeVisible();
  await button(page, 'Add task').click();
  await page.keyboard.type('Pack towels');
  await button(page, 'Save').click();

  await expect.poll(() => stored(owner, 'tasks')).toHaveLength(1);
  const event = (await stored(owner, 'events')).find(
    ({ title }) => title === 'Day out',
  );
  expect(event).toMatchObject({
    place: 'Kamakura',
    rating: 4,
    tags: ['beach', 'walk'],
    dimensions: [{ key: 'weather', value: 'sunny' }],
  });
  expect(await stored(owner, 'tasks')).toMatchObject([
    { title: 'Pack towels', eventId: event.id },
  ]);
});

test('deleting an event keeps its costs, and Undo brings the links back', async ({
  open,
  owner,
}) => {
  const event = await owner.put('events', { title: 'Picnic' });
  await owner.put('costs', { eventId: event.id, amount: 640 });
  const page = await open(owner);
  await openTab(page, 'Events');
  await text(page, 'Picnic').click();
  await button(page, 'Edit event').click();
  await button(page, 'Delete').click();
  await expect(text(page, 'No events yet')).toBeVisible();
  expect(await stored(owner, 'costs')).toHaveLength(1);
  await button(page, 'Undo').click();
  await expect(
    page.getByRole('button', { name: /Picnic.*¥640/ }),
  ).toBeVisible();
});

test('a project totals its own costs and those of its events', async ({
  open,
  owner,
}) => {
  const page = await open(owner);
  await openList(page, 'Projects');
  await button(page, 'Add project').click();
  await input(page, 'Name').fill('Moving');
  await button(page, 'Save').click();
  await text(page, 'Moving').click();
  await button(page, 'Add event').click();
  await input(page, 'Title').fill('Van day');
  await button(page, 'Save').click();
  await button(page, 'Add cost').click();
  await input(page, 'Amount').fill('300');
  await button(page, 'Save').click();
  await text(page, 'Van day').click();
  await button(page, 'Add cost').click();
  await input(page, 'Amount').fill('9000');
  await button(page, 'Save').click();
  await button(page, 'Back').click();
  await expect(text(page, '¥9,300')).toBeVisible();
});

test('an event shows its latest costs above the settlement, and the rest on request', async ({
  open,
  owner,
}) => {
  const event = await owner.put('events', { title: 'Tour' });
  await seed(owner, {
    costs: Array.from({ length: 9 }, (_, index) => ({
      eventId: event.id,
      date: `2026-03-0${index + 1}`,
      note: `Stop ${index + 1}`,
    })),
  });
  const page = await open(owner);
  await openTab(page, 'Events');
  await text(page, 'Tour').click();
  await expect(text(page, 'Stop 9')).toBeInViewport();
  await expect(text(page, 'Stop 1')).toBeHidden();
  await button(page, 'Show all 9: Costs').click();
  await button(page, 'Mark settled').scrollIntoViewIfNeeded();
  await expect(text(page, 'Stop 1')).toBeVisible();
});

test('a new event or task on another day is confirmed, since Log does not show it', async ({
  open,
  owner,
}) => {
  const page = await open(owner);
  await startNew(page, 'Event');
  await input(page, 'Title').fill('Wedding');
  await pickDay(
    page,
    page.getByRole('button', { name: /^Start:/ }),
    '2100-01-01',
  );
  await button(page, 'Save').click();
  await expect(text(page, 'Saved · Fri, Jan 1, 2100')).toBeVisible();
  await startNew(page, 'Task');
  await input(page, 'Title').fill('Book the hall');
  await page.getByRole('radio', { name: 'Tomorrow' }).click();
  await button(page, 'Save').click();
  await expect(text(page, 'Saved · Tomorrow')).toBeVisible();
});
