import { type Case, FAINT, PLANTED } from '../domain/patterns/testing/planted';
import { patternsOf, shareOf } from '../domain/patterns/testing/simulate';

/** The method was tuned on seeds below 1,000. */
const FIRST_SEED = 100_000;
const LEDGERS = 200;

const report = (name: string, holds: (seed: number) => boolean): number => {
  const share = shareOf(FIRST_SEED, LEDGERS, holds);
  console.log(`${(share * 100).toFixed(1).padStart(6)}%  ${name}`);
  return share;
};

/** Measures false and true findings on simulated years. It needs no outside data. */
export const check = async (): Promise<boolean> => {
  const found = ({ name, plant, is }: Case): number =>
    report(name, seed => patternsOf(seed, plant).some(is));

  console.log(`Patterns, on ${LEDGERS} simulated years each`);
  const wrong = report(
    'Any finding, with nothing planted',
    seed => patternsOf(seed).length > 0,
  );
  const shares = PLANTED.map(found);
  console.log('Smaller sizes, with no target');
  FAINT.forEach(found);
  return wrong <= 0.05 && shares.every(share => share >= 0.9);
};
