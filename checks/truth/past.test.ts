import { renameCategory } from '@domain/costs/categoryChanges';
import { addDays, dateTimeAt, localInstant } from '@domain/dates/days';
import {
  generateAwkwardLife,
  offlineEdits,
} from '@domain/demo/awkward/generate';
import { sendLife } from '@domain/demo/seed';
import { archiveGoal, restoreGoal } from '@domain/goals/archive';
import { reviseGoal } from '@domain/goals/revise';
import { rangeOf } from '@domain/reports/period';
import { check, endRoutine, savingsOf } from '@domain/tasks/changes';
import { pendingByRoutine } from '@domain/tasks/routines';
import { phoneOf, syncAll } from '@store/testing';

import { startServer } from '../../server/testing';
import { periodsUpTo, viewerOf } from './testing/lives';
import { OF_THE_PERIOD, screensOf } from './testing/readings';

const TODAY = '2027-01-20';
const NOON = dateTimeAt(TODAY, '12:00');
const CLOSED = periodsUpTo(TODAY).filter(period => rangeOf(period).to < TODAY);

const ledgerOn = phone => phone.state().records.ledger;
const saveAll = async (phone, savings) => {
  for (const { entity, draft, options } of savings) {
    expect(await phone.save(entity, draft, options)).toMatchObject({
      ok: true,
    });
  }
};
const editGoals = (phone, edit) =>
  saveAll(
    phone,
    phone.rows('goals').map(goal => ({ entity: 'goals', draft: edit(goal) })),
  );

/** Things that happen to a life, in this order. None is an edit of a closed period. */
const HAPPENINGS = {
  'new costs, today and ahead': async ({ phone }) => {
    await phone.add('costs', { date: TODAY, currency: 'CZK' });
    await phone.add('costs', { date: addDays(TODAY, 45), currency: 'USD' });
  },
  'a rate from today on': ({ phone }) =>
    phone.add('rates', { from: 'EUR', to: 'USD', rate: 2, date: TODAY }),
  'two offline phones': async ({ phone, tablet, life }) => {
    const devices = [phone, tablet];
    for (const [index, edits] of offlineEdits(life).entries()) {
      devices[index].line.state = 'down';
      for (const { cost, patch } of edits) {
        await devices[index].edit('costs', cost, patch);
      }
    }
    devices.forEach(device => (device.line.state = 'up'));
    await syncAll(tablet, phone);
  },
  'catching up on routines, and ending them': async ({ phone }) => {
    for (const change of [subject => check(subject, NOON), endRoutine]) {
      for (const days of pendingByRoutine(
        ledgerOn(phone).tasks,
        TODAY,
      ).values()) {
        const task = days.findLast(({ day }) => day <= TODAY) ?? days[0];
        await saveAll(
          phone,
          savingsOf(
            change({
              tasks: ledgerOn(phone).tasks,
              today: TODAY,
              task: task.task(),
            }),
          ),
        );
      }
    }
  },
  'renaming a category': ({ phone, viewer }) =>
    saveAll(
      phone,
      renameCategory(
        ledgerOn(phone),
        viewer,
        { from: 'fun', to: 'fun times' },
        NOON,
      ),
    ),
  'new targets and filters': ({ phone, viewer }) =>
    editGoals(phone, goal =>
      reviseGoal(
        ledgerOn(phone),
        goal,
        { ...goal, filter: { category: 'gifts', eventKind: 'trip' } },
        7,
        viewer,
      ),
    ),
  'archiving goals': ({ phone }) =>
    editGoals(phone, goal => archiveGoal(goal, TODAY)),
  'resuming them': ({ phone }) =>
    editGoals(phone, goal => restoreGoal(goal, TODAY)),
  'the partner’s leaving': async ({ partner, leaving }) =>
    expect((await partner.call('DELETE', leaving)).status).toBeLessThan(300),
  'seven weeks': ({ viewer }) =>
    Object.assign(viewer, { today: addDays(TODAY, 49), now: Infinity }),
};

/** Every figure of every closed period. The renamed category is read by its old name. */
const pastOn = (phone, viewer) =>
  JSON.parse(
    JSON.stringify(
      CLOSED.map(period => {
        const screens = screensOf(ledgerOn(phone), viewer, period);
        return [
          period,
          ...Object.entries(OF_THE_PERIOD).map(([name, read]) => ({
            [name]: read(screens),
          })),
        ];
      }),
    ).replaceAll('fun times', 'fun'),
  );

it.each([
  [1, '/partner'],
  [2, '/account'],
  [3, '/partner'],
])(
  'keeps the past of life %i, whose partner deletes %s',
  async (seed, leaving) => {
    const server = await startServer({
      now: () => Number(localInstant(TODAY, '12:00')),
    });
    try {
      const [user, partner] = await server.partners();
      const life = generateAwkwardLife({
        seed,
        today: TODAY,
        userId: user.id,
        partnerId: partner.id,
      });
      await sendLife(server.url, life, [user, partner]);
      const [phone, tablet, theirs] = await Promise.all(
        [user, user, partner].map(({ user: who }) => phoneOf(server, who)),
      );
      const viewer = viewerOf(life, TODAY, user.id);
      const theirViewer = viewerOf(life, TODAY, partner.id);
      const [past, theirPast] = [
        pastOn(phone, viewer),
        pastOn(theirs, theirViewer),
      ];

      for (const [after, happen] of Object.entries(HAPPENINGS)) {
        await happen({ life, phone, tablet, partner, leaving, viewer });
        await syncAll(phone);
        expect({ after, past: pastOn(phone, viewer) }).toEqual({ after, past });
      }
      expect(phone.rows('events').flatMap(event => event.sharedWith)).toEqual(
        [],
      );
      await syncAll(tablet);
      expect(pastOn(tablet, viewer)).toEqual(past);
      if (leaving === '/partner') {
        await syncAll(theirs);
        expect(pastOn(theirs, theirViewer)).toEqual(theirPast);
      }

      const { cost } = offlineEdits(life)[0][0];
      await phone.edit('costs', cost, { date: '2026-12-15' });
      expect(pastOn(phone, viewer)).not.toEqual(past);
    } finally {
      await server.close();
    }
  },
);
