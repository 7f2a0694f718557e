import { apart, each, inside, middle, monthAt, plus, soFar } from './days';

/** Whether the user was logging on a day, as docs/using/insights.md puts it. */
const wasLogging = (costDays, today, day) => {
  const month = soFar(monthAt(day), today);
  const [before, own, after] = [-1, 0, 1].map(steps => {
    const range = monthAt(day, steps);
    return costDays.filter(other => inside(other, range));
  });
  const known = [...before, ...own];
  const isOver = month.to < today;
  if (isOver && (own.length === 0 || known.length + after.length === 1)) {
    return false;
  }
  const last = known.filter(other => other <= day).pop();
  if (!last || last === day || known.length < 3) {
    return Boolean(last);
  }
  const next = known.find(other => other > day) ?? plus(month.to, 1);
  const usual = middle(
    known.slice(1).map((other, index) => apart(known[index], other)),
  );
  return apart(last, next) - 1 <= Math.max(7, 4 * usual);
};

/** Makes the test of whether a range was fully logged. */
export const loggedTest = (shares, today) => {
  const costDays = [
    ...new Set(
      shares
        .filter(
          ({ cost, spread, day }) =>
            !spread && !cost.repeatingId && day <= today,
        )
        .map(({ day }) => day),
    ),
  ].sort();
  const logging = new Set(
    each({ from: costDays[0], to: today }).filter(day =>
      wasLogging(costDays, today, day),
    ),
  );
  return range => {
    const days = each(range);
    const missing = days.filter(day => !logging.has(day)).length;
    return (
      missing * 4 <= days.length &&
      (missing <= 7 || missing * 20 <= days.length)
    );
  };
};
