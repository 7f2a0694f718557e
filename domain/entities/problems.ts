import type { z } from 'zod';

const PROBLEM_CODES = [
  'required',
  'invalid',
  'tooLong',
  'tooMany',
  'tooSmall',
  'tooLarge',
  'badId',
  'badDate',
  'badDateTime',
  'badTime',
  'dateOutOfRange',
  'badCurrency',
  'amountNotWhole',
  'amountNotPositive',
  'amountTooLarge',
  'rateNotPositive',
  'sameCurrency',
  'percentInvalid',
  'splitsNot100',
  'splitsNotAmount',
  'splitsMixed',
  'personTwice',
  'userOrGuest',
  'periodIncomplete',
  'periodTooLong',
  'severalPeriods',
  'endBeforeStart',
  'weekdaysRequired',
  'monthDayRequired',
  'badEmail',
  'passwordTooShort',
  'codeLength',
  'badCheckDigit',
] as const;

export type ProblemCode = (typeof PROBLEM_CODES)[number];

/** Why a field was refused. `field` is a path such as `splits.0.percent`. */
export type Problem = { field: string; code: ProblemCode; limit?: number };

const isProblemCode = (text: string): text is ProblemCode =>
  (PROBLEM_CODES as readonly string[]).includes(text);

const causeOf = (issue: z.core.$ZodIssue): Omit<Problem, 'field'> => {
  if (isProblemCode(issue.message)) {
    return { code: issue.message };
  }
  if (issue.code === 'too_big') {
    const limit = Number(issue.maximum);
    if (issue.origin === 'string') {
      return { code: 'tooLong', limit };
    }
    return { code: issue.origin === 'array' ? 'tooMany' : 'tooLarge', limit };
  }
  if (issue.code === 'too_small') {
    return issue.origin === 'number'
      ? { code: 'tooSmall', limit: Number(issue.minimum) }
      : { code: 'required' };
  }
  const isMissing = /received (undefined|null)$/.test(issue.message);
  return { code: isMissing ? 'required' : 'invalid' };
};

export const problemsOf = (error: z.ZodError): Problem[] =>
  error.issues.map(issue => ({
    field: issue.path.join('.'),
    ...causeOf(issue),
  }));
