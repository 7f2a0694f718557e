import { addDays, dayOf } from '../dates/days';
import { chanceOf } from '../demo/chance';
import { isOpen } from '../entities/task';
import { allRecords } from '../ledger/table';
import {
  canPostpone,
  check,
  edit,
  endRoutine,
  moveTo,
  skip,
  skipToToday,
  uncheck,
  undo,
} from './changes';
import { agendaOf, daysBehind, findTask, openTasks } from './lists';
import { dueAtOn } from './recurrence';
import { routineDays, routinesOf } from './routines';
import {
  applied,
  aTask,
  DAILY,
  daysOf,
  MONDAYS,
  noon,
  rule,
  tableOf,
} from './testing';

const SIGNS = { done: 'd', skipped: 's', missed: 'm', toCome: '.' };

/** One routine in 2027, seen on `today`. Days are written `03-08`. */
const routine = (first, recurrence, today, stored = _ => []) => {
  const start = aTask(`2027-${first}`, { recurrence });
  const records = stored(start);
  const days = (from, to) =>
    routineDays(life.tasks, `2027-${life.today}`, start.id, {
      from: `2027-${from}`,
      to: `2027-${to}`,
    });
  const life = {
    today,
    tasks: tableOf(...(records.length ? records : [start])),
    on: day => days(day, day)[0].task(),
    signs: (from, to) =>
      days(from, to)
        .map(({ state }) => SIGNS[state])
        .join(''),
    listed: () =>
      daysOf(openTasks(life.tasks, `2027-${life.today}`))
        .map(day => day.slice(5))
        .join(' '),
    apply: change => {
      life.tasks = applied(life.tasks, change);
      return change;
    },
    do: (action, day, ...rest) =>
      life.apply(
        action(
          {
            tasks: life.tasks,
            today: `2027-${life.today}`,
            task: life.on(day),
          },
          ...rest,
        ),
      ),
    check: day => life.do(check, day, noon(`2027-${life.today}`)),
    move: (day, to, later = false, fields = {}) =>
      life.do(edit, day, { dueAt: noon(`2027-${to}`), ...fields }, later),
  };
  return life;
};

describe('checking', () => {
  it('counts from the due day, however late', () => {
    const life = routine('03-08', MONDAYS, '03-11');
    expect(life.check('03-08').next).toBe('2027-03-15');
    expect(life.listed()).toBe('03-15');
  });

  it('leaves one open successor after check, uncheck and check', () => {
    const life = routine('03-08', MONDAYS, '03-08');
    life.check('03-08');
    life.do(uncheck, '03-08');
    expect(life.listed()).toBe('03-08');
    life.check('03-08');
    expect(daysOf(allRecords(life.tasks).filter(isOpen))).toEqual([
      '2027-03-15',
    ]);
  });

  it('lists one task when two checks are taken back', () => {
    const life = routine('01-06', DAILY, '01-06');
    life.check('01-06');
    life.apply(undo(life.check('01-07')));
    life.do(uncheck, '01-06');
    expect(life.listed()).toBe('01-06');
    expect(life.check('01-06').next).toBe('2027-01-07');
    expect(life.listed()).toBe('01-07');
  });

  it('never overwrites a successor that was finished', () => {
    const life = routine('03-08', MONDAYS, '03-08');
    life.check('03-08');
    life.check('03-15');
    life.do(uncheck, '03-08');
    life.check('03-08');
    expect(life.listed()).toBe('03-22');
  });

  it.each([
    [MONDAYS, '03-15'],
    [null, ''],
  ])('replaces a hidden successor once the rule is %j', (recurrence, next) => {
    const life = routine('03-08', DAILY, '03-08');
    life.apply(undo(life.check('03-08')));
    life.do(edit, '03-08', { recurrence }, true);
    life.check('03-08');
    expect(life.listed()).toBe(next);
  });
});

describe('a routine that has fallen behind', () => {
  const behind = () => {
    const life = routine('01-02', DAILY, '01-02');
    life.check('01-02');
    life.today = '01-05';
    return life;
  };

  it('shows its latest day, with the earlier ones missed', () => {
    const life = behind();
    const [task] = agendaOf(life.tasks, '2027-01-05');
    expect(life.listed()).toBe('01-05');
    expect(daysBehind(life.tasks, '2027-01-05', task)).toBe(2);
    expect(life.signs('01-01', '01-07')).toBe('dmm...');
  });

  it('catches up with one check', () => {
    const life = behind();
    expect(life.check('01-05').next).toBe('2027-01-06');
    expect(life.signs('01-01', '01-07')).toBe('dmmd..');
  });

  it('skips each day, and takes that back', () => {
    const life = behind();
    const change = life.do(skipToToday, '01-05');
    expect(life.signs('01-01', '01-05')).toBe('dss.');
    life.apply(undo(change));
    expect(life.signs('01-01', '01-05')).toBe('dmm.');
  });

  it('has any day ticked or skipped, past or to come', () => {
    const life = behind();
    life.check('01-04');
    life.do(skip, '01-03');
    life.do(skip, '01-08');
    expect(life.signs('01-02', '01-09')).toBe('dsd...s.');
    expect(life.listed()).toBe('01-05');
  });

  it('finds a day by its id before it has a record', () => {
    const life = behind();
    for (const day of ['01-03', '01-04', '01-05']) {
      const task = life.on(day);
      expect(findTask(life.tasks, '2027-01-05', task.id)).toEqual(task);
    }
  });

  it('keeps the days that it missed when its rule changes', () => {
    const life = behind();
    life.move('01-05', '01-11', true, { recurrence: MONDAYS });
    life.today = '01-12';
    expect(life.signs('01-01', '01-18')).toBe('dmmm.');
  });
});

describe('moving one occurrence', () => {
  it.each([
    ['03-14', rule('weekly', { weekdays: [0], interval: 2 }), '03-15', '03-28'],
    ['01-15', rule('monthly', { monthDay: 15 }), '01-11', '02-15'],
  ])('keeps the schedule from %s by %j', (due, recurrence, to, next) => {
    const life = routine(due, recurrence, to);
    life.do(moveTo, due, `2027-${to}`);
    life.check(to);
    expect(life.listed()).toBe(next);
  });

  it('goes on after a successor is moved back to its predecessor’s day', () => {
    const life = routine('03-08', MONDAYS, '03-08');
    life.check('03-08');
    life.move('03-15', '03-08');
    const [task] = openTasks(life.tasks, '2027-03-08');
    const subject = { tasks: life.tasks, today: '2027-03-08', task };
    life.apply(check(subject, noon('2027-03-08')));
    expect(life.signs('03-08', '03-22')).toBe('dd.');
  });

  it('stays listed when it is moved past later ones', () => {
    const life = routine('03-08', DAILY, '03-08');
    life.move('03-08', '03-11');
    life.today = '03-10';
    expect(life.listed()).toBe('03-10 03-11');
  });

  it('moves the later ones when asked, also through days that had an id', () => {
    const life = routine('03-08', rule('everyNDays', { interval: 4 }), '03-08');
    life.check('03-08');
    life.move('03-12', '03-10', true, { recurrence: DAILY });
    for (const day of ['03-10', '03-11', '03-12']) {
      life.today = day;
      life.check(day);
    }
    expect(life.signs('03-08', '03-13')).toBe('dddd.');
  });

  it('goes on after a program moves the schedule back', () => {
    const life = routine('03-08', rule('everyNDays', { interval: 4 }), '03-08');
    life.check('03-08');
    life.tasks = tableOf(life.on('03-08'), {
      ...life.on('03-12'),
      updatedAt: noon('2027-03-08'),
      dueAt: noon('2027-03-11'),
      scheduledOn: null,
      recurrence: DAILY,
    });
    life.check('03-11');
    expect(life.listed()).toBe('03-12');
  });

  it('is not offered for tomorrow when the routine is due then', () => {
    const on = recurrence => aTask('2027-03-08', { recurrence });
    expect(
      [null, MONDAYS, DAILY].map(each => canPostpone(on(each), '2027-03-08')),
    ).toEqual([true, true, false]);
  });
});

describe('ending', () => {
  it('holds when the last day is unchecked and checked again', () => {
    const life = routine('01-06', DAILY, '01-06');
    life.check('01-06');
    life.do(endRoutine, '01-07');
    life.do(uncheck, '01-06');
    expect(life.check('01-06').next).toBeNull();
    expect(life.listed()).toBe('');
  });

  it('works from an older day, keeps the history, and can be undone', () => {
    const life = routine('01-02', DAILY, '01-02');
    life.check('01-02');
    life.today = '01-05';
    life.do(uncheck, '01-02');
    const change = life.do(endRoutine, '01-02');
    expect(routinesOf(life.tasks)).toMatchObject([{ ended: true }]);
    expect(life.signs('01-01', '01-31')).toBe('mmm');
    life.apply(undo(change));
    expect(life.listed()).toBe('01-05');
  });

  it('is not reversed by ticking or unchecking a past day', () => {
    const life = routine('01-02', DAILY, '01-04');
    life.do(endRoutine, '01-04');
    life.today = '02-01';
    life.check('01-03');
    life.do(uncheck, '01-03');
    life.check('01-02');
    expect(life.signs('01-01', '02-28')).toBe('dm');
  });
});

describe('occurrences stored by 1.1', () => {
  const after = (previous, day, fields = {}) =>
    aTask(`2027-${day}`, {
      recurrence: DAILY,
      seriesId: previous.id,
      previousId: previous.id,
      updatedAt: '1970-01-01T00:00:00.001Z',
      ...fields,
    });

  it('keep their ids, and gain no misses between them', () => {
    const life = routine('01-02', DAILY, '01-07', first => [
      { ...first, skipped: true },
      after(first, '01-06'),
    ]);
    const { id } = life.on('01-06');
    life.check('01-06');
    expect(life.on('01-06').id).toBe(id);
    expect(life.signs('01-01', '01-07')).toBe('sd.');
  });

  it('are taken over by the day that they wait for', () => {
    const life = routine('01-02', DAILY, '01-02', first => [
      first,
      after(first, '01-03'),
    ]);
    life.check('01-02');
    expect(allRecords(life.tasks)).toHaveLength(2);
    expect(life.listed()).toBe('01-03');
  });

  it('count once beside a record of the same day from another device', () => {
    const life = routine('01-02', DAILY, '01-04');
    life.check('01-04');
    const twin = after(life.on('01-02'), '01-03', {
      doneAt: noon('2027-01-03'),
      updatedAt: noon('2027-01-03'),
    });
    life.tasks = tableOf(...allRecords(life.tasks), twin);
    expect(life.signs('01-02', '01-05')).toBe('mdd.');
  });
});

it('reads nothing from before the last month to list and check today’s', () => {
  const life = routine('01-01', DAILY, '06-10');
  life.check('06-10');
  const unread = {
    get rows() {
      throw new Error('An old month was read');
    },
  };
  const tasks = Object.fromEntries(
    Object.entries(life.tasks).map(([key, shelf]) => [
      key,
      key < '2027-05' ? unread : shelf,
    ]),
  );
  const today = '2027-06-11';
  const [task] = agendaOf(tasks, today);
  expect(check({ tasks, today, task }, noon(today)).writes).toHaveLength(2);
});

it.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'agrees with a plain diary through random use (seed %i)',
  seed => {
    const chance = chanceOf(seed);
    const step = chance.pick([1, 1, 2, 7]);
    const life = routine('01-20', rule('daily', { interval: step }), '01-20');
    const diary = new Map();
    const all = Array.from({ length: 400 }, (_, index) =>
      addDays('2027-01-20', index * step),
    );
    for (let turn = 0; turn < 80; turn += 1) {
      const today = addDays(`2027-${life.today}`, chance.pick([0, 0, 1, 1, 5]));
      life.today = today.slice(5);
      const come = all.filter(day => day <= today).length;
      const near = all.slice(Math.max(0, come - 5), come + 2);
      const day = chance.pick(near);
      const sign = chance.pick(['d', 'd', 's', undefined]);
      const action = { d: check, s: skip }[sign] ?? uncheck;
      const change = life.do(action, day.slice(5), dueAtOn(day, '12:00'));
      if (chance.happens(0.2)) {
        life.apply(undo(change));
      } else {
        diary.set(day, sign);
      }

      const shown = all.slice(0, come + 3);
      expect(life.signs('01-01', shown.at(-1).slice(5))).toBe(
        shown
          .map(each => diary.get(each) ?? (each < today ? 'm' : '.'))
          .join(''),
      );
      expect(
        openTasks(life.tasks, today).map(task => dayOf(task.dueAt)),
      ).toEqual([all.slice(come - 1).find(each => !diary.get(each))]);
    }
  },
);
