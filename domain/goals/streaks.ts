import type { GoalOutcome } from './outcome';

type Judged = { outcome: GoalOutcome };

/** `isLeast`: money with no rate could make it longer. */
export type StreakLength = { count: number; isLeast: boolean };

export type TrackRecord = {
  current: number;
  best: number;
  met: number;
  missed: number;
  /** Met periods among the decided ones, from 0 to 1; null until one is decided. */
  share: number | null;
};

/** A period that could turn out missed is not counted across. */
const endsStreak = ({ outcome }: Judged): boolean =>
  outcome === 'missed' || outcome === 'noRate';

/** The met periods of each streak, oldest first. The last is the current one, and may be empty. */
const streaksOf = <P extends Judged>(periods: readonly P[]): P[][] => {
  const streaks: P[][] = [[]];
  for (const period of periods) {
    const streak = streaks[streaks.length - 1];
    if (period.outcome === 'met') {
      streak.push(period);
    } else if (endsStreak(period) && streak.length > 0) {
      streaks.push([]);
    }
  }
  return streaks;
};

export const trackRecordOf = (periods: readonly Judged[]): TrackRecord => {
  const lengths = streaksOf(periods).map(streak => streak.length);
  const [met, missed] = (['met', 'missed'] as const).map(
    wanted => periods.filter(({ outcome }) => outcome === wanted).length,
  );
  return {
    current: lengths[lengths.length - 1],
    best: lengths.reduce((a, b) => Math.max(a, b)),
    met,
    missed,
    share: met + missed > 0 ? met / (met + missed) : null,
  };
};

/** The current and the best streak, as far as they can be claimed. */
export const streakLengths = (
  periods: readonly Judged[],
): Record<'current' | 'best', StreakLength> => {
  const sure = trackRecordOf(periods);
  const atBest = trackRecordOf(
    periods.map(each =>
      each.outcome === 'noRate' ? { outcome: 'met' } : each,
    ),
  );
  return {
    current: { count: sure.current, isLeast: atBest.current > sure.current },
    best: { count: sure.best, isLeast: atBest.best > sure.best },
  };
};

type Streak<P> = { periods: P[]; isCurrent: boolean };

/** The longest streaks, longest first, and the current one. Single periods show only for want of better. */
export const bestStreaks = <P extends Judged>(
  periods: readonly P[],
  most: number,
): Streak<P>[] =>
  streaksOf(periods)
    .map((streak, index, all) => ({
      periods: streak,
      isCurrent: index === all.length - 1,
    }))
    .filter(streak => streak.periods.length > 0)
    .reverse()
    .sort((a, b) => b.periods.length - a.periods.length)
    .filter(
      (streak, rank) =>
        streak.isCurrent ||
        rank === 0 ||
        (rank < most && streak.periods.length > 1),
    );
