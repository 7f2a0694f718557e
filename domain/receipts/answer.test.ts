import { draftFromAnswer } from './answer';

const HINTS = { currency: 'JPY', today: '2027-03-15' };

it.each([
  [
    { total: 19.99, currency: 'usd' },
    { amount: 1999, currency: 'USD' },
  ],
  [{ total: '1,200.50', currency: 'EUR' }, { amount: 120050 }],
  [
    { total: 870, currency: null },
    { amount: 870, currency: 'JPY' },
  ],
  [{ total: 870.5 }, { amount: null }],
  [{ total: -5 }, { amount: null }],
  [{ total: 1e9 }, { amount: null }],
  [
    { total: 12, currency: 'dollars' },
    { amount: null, currency: null },
  ],
  [{ date: '2027-02-30' }, { date: null }],
  [{ date: '2027-02-28' }, { date: '2027-02-28' }],
  [{ category: 'Eating Out' }, { category: 'eating out' }],
  [
    { category: 'spaceships', note: { a: 1 } },
    { category: null, note: null },
  ],
])('takes %j as %j', (answer, draft) => {
  expect(draftFromAnswer(JSON.stringify(answer), HINTS)).toMatchObject(draft);
});

it('finds the object in a code fence, and drops other fields', () => {
  const text = 'Here:\n```json\n{"total": 5, "ownerId": "x"}\n```';
  expect(draftFromAnswer(text, HINTS)).toEqual({
    amount: 5,
    currency: 'JPY',
    date: null,
    category: null,
    note: null,
  });
});

it.each(['I cannot read this.', '{"total": ', '42'])('refuses %j', text => {
  expect(draftFromAnswer(text, HINTS)).toBeNull();
});
