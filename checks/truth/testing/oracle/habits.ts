import {
  daysOf,
  each,
  inside,
  monthAt,
  plus,
  soFar,
  sum,
  weekday,
} from './days';
import { begun } from './events';
import { isWhole, within } from './money';

/** Every task, with an undone one for each day that a weekly routine has left unwritten. */
export const tasksOf = (life, today) => {
  const unwritten = life.tasks
    .filter(
      task =>
        task.seriesId && !life.tasks.some(next => next.previousId === task.id),
    )
    .flatMap(last =>
      each({ from: plus(last.dueAt.slice(0, 10), 1), to: today })
        .filter(day => last.recurrence.weekdays.includes(weekday(day)))
        .map(day => ({ ...last, dueAt: day, doneAt: null, skipped: false })),
    );
  return [...life.tasks, ...unwritten].map(task => {
    const day = task.dueAt.slice(0, 10);
    return {
      ...task,
      day,
      counts: Boolean(task.doneAt) || (!task.skipped && day < today),
      isOnTime: Boolean(task.doneAt) && task.doneAt.slice(0, 10) <= day,
    };
  });
};

const dueIn = ({ tasks }, range) =>
  tasks.filter(task => inside(task.day, range));

const spansOf = ({ today, weekStart }, { period, startsOn }) =>
  each({ from: startsOn, to: today })
    .filter(
      day =>
        day === startsOn ||
        (period === 'week' ? weekday(day) === weekStart : day.endsWith('-01')),
    )
    .map(day => {
      const from = plus(day, -((weekday(day) - weekStart + 7) % 7));
      return period === 'week' ? { from, to: plus(from, 6) } : monthAt(day);
    });

/** What a goal of "at least" counts, as days with their amounts. */
const stepsOf = ({ life, tasks, now }, { id, kind, filter }) =>
  ({
    events: begun({ life, now })
      .filter(event => event.kind === filter.eventKind)
      .map(event => ({ day: event.startAt.slice(0, 10), amount: 1 })),
    tasks: tasks
      .filter(task => task.seriesId === filter.seriesId && task.doneAt)
      .map(({ day }) => ({ day, amount: 1 })),
    checkIn: life['goal-entries']
      .filter(entry => entry.goalId === id)
      .map(entry => ({ day: entry.date, amount: entry.value })),
  })[kind];

/** Whether a goal's period was met or missed, if either, and the day that settled it. */
const judge = (world, goal, span) => {
  const [{ value: target }] = goal.targets;
  const isPartial = span.from < goal.startsOn;
  const range = soFar(
    { ...span, from: isPartial ? goal.startsOn : span.from },
    world.today,
  );
  const isOver = span.to < world.today;
  if (goal.kind === 'spend') {
    const all = within(world.parts, range);
    const { category } = goal.filter;
    const spent = world.total(
      all.filter(part => !category || part.category === category),
    );
    const hasCosts =
      all.length > 0 || world.life.costs.some(cost => inside(cost.date, range));
    return {
      day: range.to,
      met: spent.amount <= target && isOver && hasCosts && isWhole(spent),
      missed: spent.amount > target && !isPartial,
    };
  }
  const steps = within(stepsOf(world, goal), range);
  const by = to =>
    sum(within(steps, { ...range, to }).map(step => step.amount));
  const reached = each(range).find(day => by(day) >= target);
  const undone = dueIn(world, range).filter(
    task => task.seriesId === goal.filter.seriesId && !task.doneAt,
  );
  const excused = undone.every(task => task.skipped) ? undone.length : 0;
  return {
    day: reached ?? range.to,
    met: Boolean(reached),
    missed: isOver && !isPartial && by(range.to) + excused < target,
  };
};

export const verdictsOf = world =>
  world.life.goals.map(goal => [
    goal.title,
    spansOf(world, goal).map(span => judge(world, goal, span)),
  ]);

const count = (list, key) => list.filter(item => item[key]).length;

export const habits = {
  tasksDone: ({ tasks }, period) =>
    tasks.filter(task => task.doneAt && inside(task.doneAt, daysOf(period)))
      .length,

  completion: (world, period) => {
    const due = dueIn(world, daysOf(period));
    return { done: count(due, 'doneAt'), counted: count(due, 'counts') };
  },

  routines: (world, period) => {
    const due = dueIn(world, daysOf(period)).filter(
      task => task.seriesId && (task.counts || task.skipped),
    );
    return Object.fromEntries(
      [...new Set(due.map(task => task.title))].map(title => {
        const own = due.filter(task => task.title === title);
        return [
          title,
          {
            kept: count(own, 'isOnTime'),
            due: count(own, 'counts'),
            skipped: count(own, 'skipped'),
          },
        ];
      }),
    );
  },

  goals: ({ verdicts }, period) =>
    Object.fromEntries(
      verdicts
        .map(([title, all]) => {
          const own = all.filter(({ day }) => inside(day, daysOf(period)));
          return [
            title,
            { met: count(own, 'met'), missed: count(own, 'missed') },
          ];
        })
        .filter(([, { met, missed }]) => met + missed > 0),
    ),
};
