import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { costsByEvent } from '@domain/ledger/links';
import { findPatterns } from '@domain/patterns/find';
import { balancesOf, settlementsOf } from '@domain/sharing/settlement';

import { lives } from './testing/lives';
import { evidenceFor, EXPECTED, netsOf, worldOf } from './testing/oracle';
import { READINGS, screensOf } from './testing/readings';

const all = lives().map(each => ({
  ...each,
  world: worldOf(each.life, each.viewer),
}));
const cases = all.flatMap(({ seed, ledger, viewer, periods, world }) =>
  periods.map(period => ({
    seed,
    period,
    world,
    screens: screensOf(ledger, viewer, period),
  })),
);

it.each(Object.keys({ ...READINGS, ...EXPECTED }))(
  '%s agrees with the oracle',
  name => {
    const answers = new Set();
    for (const { seed, period, world, screens } of cases) {
      const value = EXPECTED[name](world, period);
      expect({ seed, period, value: READINGS[name](screens) }).toEqual({
        seed,
        period,
        value,
      });
      answers.add(JSON.stringify(value));
    }
    // Lives that never gave grounds for a claim would prove nothing about it.
    expect(answers.size).toBeGreaterThan(1);
  },
);

it('gives every pattern the figures that its records have, with no money left out', () => {
  const kinds = new Set();
  for (const { seed, ledger, viewer, world } of all) {
    const { patterns } = findPatterns(ledger, viewer);
    for (const pattern of patterns) {
      expect({
        seed,
        ...pattern,
        unrated: 0,
        payments: pattern.charge?.costs.length,
      }).toMatchObject({
        seed,
        kind: pattern.kind,
        ...evidenceFor(world, pattern, patterns),
      });
      kinds.add(pattern.kind);
    }
  }
  expect([...kinds]).toEqual(
    expect.arrayContaining(['weekday', 'shift', 'routine', 'charge', 'price']),
  );
});

it('gives every user and guest of every event their balance', () => {
  for (const { seed, life, ledger } of all) {
    for (const event of life.events) {
      const costs = costsByEvent(ledger.costs).get(event.id) ?? [];
      const nets = balancesOf(settlementsOf(event, costs))
        .filter(({ net }) => net)
        .map(({ currency, userId, name, net }) => [
          `${currency} ${userId ?? name?.toLowerCase() ?? ''}`,
          net,
        ]);
      expect([seed, Object.fromEntries(nets)]).toEqual([
        seed,
        netsOf(life, event),
      ]);
    }
  }
});

it('has an oracle that imports nothing of the app', () => {
  const folder = path.join(__dirname, 'testing/oracle');
  for (const file of readdirSync(folder)) {
    expect(readFileSync(path.join(folder, file), 'utf8')).not.toMatch(
      /from '(?!\.\/)/,
    );
  }
});
