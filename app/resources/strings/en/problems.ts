import { MIN_PASSWORD_LENGTH } from '@domain/accounts/credentials';
import type { ProblemCode } from '@domain/entities/problems';
import { LIMITS } from '@domain/limits';
import type { RejectionReason } from '@domain/sync/wire';

/** Why a field or a write was refused. The server's messages use these too. */
export const problems = {
  required: 'This cannot be empty',
  invalid: 'This value is not allowed here',
  tooLong: 'Use {{limit}} characters at most',
  tooMany: 'Use {{limit}} at most',
  tooSmall: 'Enter at least {{limit}}',
  tooLarge: 'Enter {{limit}} at most',
  badId: 'This must be a UUID',
  badDate: 'Enter a real date, such as 2027-01-31',
  badDateTime:
    'Enter a date and time with its offset, such as 2027-01-31T08:00:00+09:00',
  badTime: 'Enter a time, such as 08:30',
  dateOutOfRange: `Dates run from ${LIMITS.firstYear} to ${LIMITS.lastYear}`,
  badCurrency: 'Use a three-letter ISO 4217 currency code',
  amountNotWhole: 'An amount is a whole number of minor units',
  amountNotPositive: 'The amount must be more than 0',
  amountTooLarge:
    'The amount can be at most 99,999,999 of the currency’s smallest unit in use',
  rateNotPositive: 'The rate must be more than 0',
  sameCurrency: 'A rate needs two different currencies',
  percentInvalid: 'Enter a percentage from 0 to 100, with two decimals at most',
  splitsNot100: 'Splits must total 100%',
  splitsNotAmount: 'The shares must add up to the amount',
  splitsMixed: 'Split equally, by percent or by amounts, but not in two ways',
  personTwice: 'The same person is in this split twice',
  userOrGuest: 'Name either a user or a friend',
  periodIncomplete: 'Choose the first and the last day of the period',
  periodTooLong: `A period can be ${LIMITS.periodYears} years at most`,
  severalPeriods: 'A cost can be spread over one period only',
  endBeforeStart: 'The end cannot be before the start',
  weekdaysRequired: 'Choose at least one weekday',
  monthDayRequired: 'Choose a day of the month, from 1 to 31',
  badEmail: 'Enter an e-mail address, such as you@example.com',
  passwordTooShort: `Use at least ${MIN_PASSWORD_LENGTH} characters`,
  badCheckDigit: 'The check digit is wrong. Compare the code with the package.',
  codeLength:
    'Wrong length for this type: EAN-13 has 13 digits, EAN-8 has 8, UPC has 12 or 8.',
  forbidden: 'Only its owner can change this',
  settled: 'The event is settled, so it and its costs are locked',
  balancesChanged: 'The balances changed after you saw them',
  recordsFull:
    'Your records have filled their quota on the server. Delete some, or ask whoever runs it for more room',
  notPartner: 'This can involve only you and your partner',
  unlinked: 'An event from before an unlinking cannot be shared again',
  household: 'A Household stays shared for as long as you are linked',
  estimateChanged:
    'Its estimated cost changed before your approval arrived. Look at it again',
  partnerApproves: 'Only the partner can approve or reject a proposed wish',
} satisfies Record<ProblemCode | RejectionReason, string>;
