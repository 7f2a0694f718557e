import { keepsToFigures } from './figures';

const SOURCE = `You spent ¥20,000 and $1,234.50. That is 10% less.
3 events, rated 4.5. Taxi: €12.00 on 2027-02-08`;

it.each([
  'A calm month, with one thing to try.',
  'You spent ¥20,000, which is 10 percent less.',
  '支出は２０，０００円、つまり2万円で、イベントは三回でした。',
  'That is $1234.5, or 1.234,50 $, and €12 for a taxi on February 8, 2027.',
  'Three events, rated 4.5.',
  '1. Walk more.\n7) Cook.',
])('takes %j', text => expect(keepsToFigures(text, SOURCE)).toBe(true));

it.each([
  'You spent ¥21,000.',
  'About $1,200.',
  'You spent $20,000.',
  'You saved ¥10.',
  'Up 3%.',
  '3倍になりました。',
  'Around 3k.',
  '3万円でした。',
  '五千円でした。',
  'Five events.',
  'Twice as much.',
  'Rated 4.',
  'You spent ¥٩٩.',
])('refuses %j', text => expect(keepsToFigures(text, SOURCE)).toBe(false));

it('lets a text give bare numbers their sign', () => {
  expect(keepsToFigures('Food cost ¥1,200.', 'food: 1200')).toBe(true);
  expect(keepsToFigures('Food cost ¥1,300.', 'food: 1200')).toBe(false);
});
