const DAY_MS = 86_400_000;

export const plus = (day, count) =>
  new Date(Date.parse(day) + count * DAY_MS).toISOString().slice(0, 10);

export const apart = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

export const each = ({ from, to }) =>
  Array.from({ length: Math.max(0, apart(from, to) + 1) }, (_, index) =>
    plus(from, index),
  );

export const inside = (moment, { from, to }) =>
  moment.slice(0, 10) >= from && moment.slice(0, 10) <= to;

export const weekday = day => new Date(day).getUTCDay();

/** The month that holds a day, or the one `steps` later. */
export const monthAt = (day, steps = 0) => {
  const [year, month] = day.split('-').map(Number);
  const first = offset =>
    new Date(Date.UTC(year, month - 1 + steps + offset))
      .toISOString()
      .slice(0, 10);
  return { from: first(0), to: plus(first(1), -1) };
};

/** A month or year, or the one `steps` later. */
export const daysOf = ({ unit, anchor }, steps = 0) => {
  const year = Number(anchor.slice(0, 4)) + steps;
  return unit === 'month'
    ? monthAt(anchor, steps)
    : { from: `${year}-01-01`, to: `${year}-12-31` };
};

export const soFar = ({ from, to }, today) => ({
  from,
  to: to < today ? to : today,
});

export const sum = values => values.reduce((total, value) => total + value, 0);

export const middle = values => {
  const sorted = [...values].sort((a, b) => a - b);
  const centre = (sorted.length - 1) / 2;
  return (sorted[Math.floor(centre)] + sorted[Math.ceil(centre)]) / 2;
};
