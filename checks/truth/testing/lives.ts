import { addDays, addMonths, localInstant, monthOf } from '@domain/dates/days';
import {
  generateAwkwardLife,
  generateNewLife,
} from '@domain/demo/awkward/generate';
import { aViewer, ledgerOf, ME, PARTNER } from '@domain/testing';

/** More seeds search further: `LIVES=500 npx jest checks/truth`. */
const LIVES = Number(process.env.LIVES ?? 12);

/** The user at eleven in the morning. */
export const viewerOf = (life, today, userId = ME) =>
  aViewer({
    userId,
    today,
    now: Number(localInstant(today, '11:00')),
    currency: life.preferences[0].currency,
    weekStart: life.preferences[0].weekStart,
  });

/** This month and the fifteen before it, and their years. */
export const periodsUpTo = today => [
  ...Array.from({ length: 16 }, (_, back) => ({
    unit: 'month',
    anchor: addMonths(monthOf(today), -back),
  })),
  ...[0, -12].map(step => ({
    unit: 'year',
    anchor: addMonths(monthOf(today), step),
  })),
];

/** Each is seen on another day, and every sixth is three days old. */
export const lives = (count = LIVES) =>
  Array.from({ length: count }, (_, seed) => {
    const today = addDays('2027-01-06', (seed * 53) % 730);
    const generate = seed % 6 === 5 ? generateNewLife : generateAwkwardLife;
    const life = generate({ seed, today, userId: ME, partnerId: PARTNER });
    return {
      seed,
      life,
      ledger: ledgerOf(life),
      viewer: viewerOf(life, today),
      periods: periodsUpTo(today),
    };
  });
