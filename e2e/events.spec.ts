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

test('an event takes a note and photos offline, and the partner sees them', async ({
  open,
  owner,
  partner,
}) => {
  await owner.put('events', {
    title: 'Hakone',
    startAt: '2026-02-06T14:00:00+09:00',
    endAt: '2026-02-07T11:00:00+09:00',
    sharedWith: [partner.id],
  });
  const page = await open(owner);
  await openTab(page, 'Events');
  await text(page, 'Hakone').click();
  await expect(page.getByText(/2:00.PM\s– .*11:00.AM/)).toBeVisible();
  await page.context().setOffline(true);
  await button(page, 'Edit event').click();
  await input(page, 'Note').fill('Snow on the bath');
  for (const name of ['Photo 1', 'Photo 2']) {
    const chooser = page.waitForEvent('filechooser');
    await button(page, 'Add a photo').click();
    await (await chooser).setFiles('web/public/icon-192.png');
    await expect(button(page, name)).toBeVisible();
  }
  await button(page, 'Save').click();
  await expect(text(page, 'Snow on the bath')).toBeVisible();
  await button(page, 'Back').click();
  const thumbnail = on =>
    on.getByRole('button', { name: /Hakone/ }).getByTestId('thumbnail');
  await expect(thumbnail(page)).toBeVisible();

  await page.context().setOffline(false);
  await expect
    .poll(async () => {
      const [{ imagePaths }] = await stored(partner, 'events');
      return (await partner.call('GET', `/media/${imagePaths[1]}`)).status;
    })
    .toBe(200);
  const theirs = await open(partner, {});
  await openTab(theirs, 'Insights');
  await theirs.getByRole('radio', { name: 'Timeline' }).click();
  await expect(thumbnail(theirs)).toBeVisible();
});

test('events are searched and filtered, and each row shows the user’s share', async ({
  open,
  owner,
  partner,
}) => {
  const { id } = await owner.put('events', {
    title: 'Kyoto',
    kind: 'trip',
    startAt: '2026-05-02T10:00:00+09:00',
    sharedWith: [partner.id],
  });
  await owner.put('costs', { eventId: id, amount: 9000, date: '2026-05-02' });
  await owner.put('events', { title: 'Zoo', startAt: '2026-04-01T10:00:00Z' });
  const page = await open(owner);
  await openTab(page, 'Events');
  const kyoto = page.getByRole('button', { name: /Kyoto.*¥4,500 of ¥9,000/ });
  await expect(kyoto).toBeVisible();
  await expect(text(page, '2 events · ¥4,500')).toBeVisible();

  await button(page, 'Filters').click();
  await page.getByRole('checkbox', { name: 'Trip' }).click();
  await button(page, 'Show 1 record').click();
  await expect(text(page, 'April')).toBeHidden();
  await input(page, 'Search events').fill('zoo');
  await expect(text(page, 'Nothing matches')).toBeVisible();
  await button(page, 'Remove Trip').click();
  await expect(text(page, 'Zoo')).toBeVisible();
  await expect(kyoto).toBeHidden();
});

test('a project or a detail cannot take a name that is in use', async ({
  open,
  owner,
}) => {
  await owner.put('projects', { name: 'Moving' });
  const page = await open(owner);
  await startNew(page, 'Event');
  await input(page, 'Title').fill('Walk');
  for (const [index, name] of ['weather', 'Weather', ''].entries()) {
    await button(page, 'Add a detail').click();
    await input(page, `Detail ${index + 1} name`).fill(name);
    await input(page, `Detail ${index + 1} value`).fill('sunny');
  }
  await button(page, 'Save').click();
  await expect(
    text(page, 'Another detail already has this name'),
  ).toBeVisible();
  await expect(text(page, 'Give this detail a name')).toBeVisible();
  await input(page, 'Detail 2 name').fill('sky');
  await input(page, 'Detail 3 name').fill('mood');
  await button(page, 'Save').click();

  await openList(page, 'Projects');
  await button(page, 'Add project').click();
  await input(page, 'Name').fill('moving ');
  await button(page, 'Save').click();
  await expect(
    text(page, 'You already have a project named “Moving”'),
  ).toBeVisible();
});
