import { renameCategory } from '@domain/costs/categoryChanges';
import { paymentsOf } from '@domain/costs/repeating';
import { addDays, dateTimeAt, localInstant } from '@domain/dates/days';
import { generateAwkwardLife } from '@domain/demo/awkward/generate';
import { generateLife } from '@domain/demo/generate';
import { sendLife } from '@domain/demo/seed';
import { ENTITY_PATHS } from '@domain/entities';
import { toCsv } from '@domain/export/csv';
import { everythingFile } from '@domain/export/everything';
import { goalsOf, reportOf } from '@domain/goals/overview';
import { costsByEvent } from '@domain/ledger/links';
import { restoreOf } from '@domain/restore/restore';
import { settlementsOf } from '@domain/sharing/settlement';
import { check, savingsOf } from '@domain/tasks/changes';
import {
  pendingByRoutine,
  routineDays,
  routinesOf,
} from '@domain/tasks/routines';
import { finish } from '@domain/work';
import { itemsOf } from '@store/saving/imports';
import { phoneOf, syncAll } from '@store/testing';

import { startServer } from '../../server/testing';
import { periodsUpTo, viewerOf } from './testing/lives';
import { OF_THE_PERIOD, screensOf } from './testing/readings';

const TODAY = '2027-01-20';
const NOON = dateTimeAt(TODAY, '12:00');
const ALL_DAYS = { from: null, to: null };

const ledgerOn = phone => phone.state().records.ledger;
const userOn = phone => phone.state().account.user;
const sorted = rows => rows.map(row => JSON.stringify(row)).sort();

const FILES = {
  'one file': phone => [
    everythingFile(ledgerOn(phone), userOn(phone).id, TODAY),
  ],
  'CSV files': phone =>
    ENTITY_PATHS.map(entity => ({
      name: `${entity}.csv`,
      text: toCsv(ledgerOn(phone), entity, ALL_DAYS),
    })),
};

const planOf = (phone, files) =>
  finish(restoreOf(files, ledgerOn(phone), userOn(phone)));

const bringIn = async (phone, files) => {
  const plan = planOf(phone, files);
  expect(plan.unreadable).toEqual([]);
  const result = await phone.importAll('export', itemsOf(plan));
  expect(result).toMatchObject({ ok: true });
  await phone.writePayments();
  await syncAll(phone);
  expect(phone.state().records.rejected).toEqual([]);
  return result.entry;
};

/** Totals, goals, routines and settlements, with no ids in them. */
const figuresOn = (phone, life) => {
  const ledger = ledgerOn(phone);
  const { id: me } = userOn(phone);
  const viewer = viewerOf(life, TODAY, me);
  const range = { from: addDays(TODAY, -500), to: addDays(TODAY, 30) };
  return {
    periods: periodsUpTo(TODAY).map(period => {
      const screens = screensOf(ledger, viewer, period);
      return Object.entries(OF_THE_PERIOD).map(([name, read]) => ({
        [name]: read(screens),
      }));
    }),
    goals: sorted(
      goalsOf(ledger.goals).map(goal => [
        goal.title,
        reportOf(ledger, goal, viewer).periods.map(({ value, outcome }) => [
          value,
          outcome,
        ]),
      ]),
    ),
    routines: sorted(
      routinesOf(ledger.tasks).map(({ seriesId, latest, ended }) => [
        latest.title,
        ended,
        routineDays(ledger.tasks, TODAY, seriesId, range).map(
          ({ day, state }) => day + state,
        ),
      ]),
    ),
    settlements: sorted(
      phone
        .rows('events')
        .map(event => [
          event.title,
          event.settled,
          settlementsOf(
            event,
            costsByEvent(ledger.costs).get(event.id) ?? [],
          ).map(({ currency, total, people }) => [
            currency,
            total,
            people.find(({ userId }) => userId === me)?.net,
          ]),
        ]),
    ),
    wishes: sorted(
      phone
        .rows('wishes')
        .filter(wish => wish.ownerId === me)
        .map(({ title, phase }) => [title, phase]),
    ),
    preferences: phone
      .rows('preferences')
      .map(({ id, currency }) => [id === me, currency]),
  };
};

/** Ticks each routine's latest day, which derives its next occurrence. */
const tickRoutines = async phone => {
  for (const days of pendingByRoutine(ledgerOn(phone).tasks, TODAY).values()) {
    const task = (days.findLast(({ day }) => day <= TODAY) ?? days[0]).task();
    const subject = { tasks: ledgerOn(phone).tasks, today: TODAY, task };
    await phone.saveAll(savingsOf(check(subject, NOON)));
  }
};

/** Gives a life the derived ids that the app makes in use, and a deleted and a redated payment. */
const liveIn = async (phone, life) => {
  await tickRoutines(phone);
  const viewer = viewerOf(life, TODAY, userOn(phone).id);
  const names = { from: 'fun', to: 'fun times' };
  await phone.saveAll(renameCategory(ledgerOn(phone), viewer, names, NOON));
  const gym = await phone.add('repeating-costs', {
    currency: viewer.currency,
    startsOn: '2026-08-01',
  });
  await phone.writePayments();
  const [, deleted, redated] = paymentsOf(gym, TODAY);
  await phone.remove('costs', deleted);
  await phone.edit('costs', redated, { date: '2026-12-24', note: "'=1+1" });
  await syncAll(phone);
};

const LIVES = {
  demo: setting => generateLife({ ...setting, years: 1 }),
  awkward: generateAwkwardLife,
};

it.each([
  ['demo', 1, 'one file'],
  ['demo', 2, 'CSV files'],
  ['awkward', 1, 'one file'],
  ['awkward', 2, 'CSV files'],
  ['awkward', 3, 'one file'],
])('brings %s life %i back whole from %s', async (kind, seed, files) => {
  const server = await startServer({
    now: () => Number(localInstant(TODAY, '12:00')),
  });
  try {
    const [user, partner] = await server.partners();
    const life = LIVES[kind]({
      seed,
      today: TODAY,
      userId: user.id,
      partnerId: partner.id,
    });
    await sendLife(server.url, life, [user, partner]);
    const old = await phoneOf(server, user.user);
    await liveIn(old, life);
    const figures = figuresOn(old, life);
    const exported = FILES[files](old);
    const expectNothingNew = (phone, again) =>
      expect(planOf(phone, again)).toMatchObject({
        records: [],
        deletedCostIds: [],
      });
    expectNothingNew(old, exported);

    const newcomer = await server.register();
    const phone = await phoneOf(server, newcomer.user);
    const entry = await bringIn(phone, exported);
    expect(figuresOn(phone, life)).toEqual(figures);
    expect(JSON.stringify(phone.everything())).not.toMatch(
      new RegExp(`${user.id}|${partner.id}`),
    );
    expect(phone.rows('costs').map(({ note }) => note)).toContain("'=1+1");
    expectNothingNew(phone, exported);

    // A new device writes every payment that it does not find.
    const tablet = await phoneOf(server, newcomer.user);
    await tablet.writePayments();
    await syncAll(tablet);
    expect(figuresOn(tablet, life)).toEqual(figures);

    await partner.call('DELETE', '/partner');
    await syncAll(old);
    expectNothingNew(old, exported);
    expectNothingNew(phone, FILES[files](old));
    expectNothingNew(old, FILES[files](phone));

    // Both go on, and derive the same next occurrences.
    await tickRoutines(old);
    await tickRoutines(phone);
    expect(planOf(phone, FILES[files](old)).records).toEqual([]);

    expect(await phone.undoImport(entry.id)).toBe(0);
    await syncAll(phone);
    expect(phone.rows('costs')).toEqual([]);
    expect(phone.state().records.rejected).toEqual([]);
  } finally {
    await server.close();
  }
});
