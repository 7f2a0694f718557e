import { aRecord, ledgerOf } from '../testing';
import { eventsOn, eventsUnderWay, splitEvents } from './list';
import { splitTags, suggest, vocabularyOf } from './suggest';

const at = day => `${day}T10:00:00+09:00`;
const { events } = ledgerOf({
  events: [
    { title: 'old', startAt: at('2026-05-01'), tags: ['Beach', 'rain'] },
    {
      title: 'recent',
      startAt: at('2027-03-01'),
      tags: ['beach '],
      dimensions: [{ key: 'With', value: 'family' }],
    },
    {
      title: 'now',
      startAt: at('2027-02-27'),
      endAt: at('2027-03-15'),
      place: 'Café',
    },
    { title: 'later', startAt: at('2027-06-01') },
  ].map(fields => aRecord('events', fields)),
});
const titles = list => list.map(event => event.title);

it('lists upcoming events soonest first, then past ones latest first', () => {
  const { upcoming, past } = splitEvents(events, {
    today: '2027-03-15',
    now: 0,
  });
  expect([titles(upcoming), titles(past)]).toEqual([
    ['now', 'later'],
    ['recent', 'old'],
  ]);
});

it('finds an event under way on its last day', () => {
  expect(titles(eventsUnderWay(events, '2027-03-15'))).toEqual(['now']);
});

it('keeps a settled event on its day, but does not offer it for costs', () => {
  const settled = ledgerOf({
    events: [aRecord('events', { startAt: at('2027-03-01'), settled: true })],
  }).events;
  expect(eventsOn(settled, '2027-03-01')).toHaveLength(1);
  expect(eventsUnderWay(settled, '2027-03-01')).toEqual([]);
});

it('suggests earlier words, one spelling each', () => {
  const { tags, places, valuesOf } = vocabularyOf(events);
  expect(suggest(tags, '')).toEqual(['beach', 'rain']);
  expect(suggest(tags, '', ['BEACH'])).toEqual(['rain']);
  expect(suggest(places, 'cafe')).toEqual(['Café']);
  expect(valuesOf('ｗｉｔｈ')).toEqual(['family']);
});

it('reads several tags at once', () => {
  expect(splitTags('#sea #street food, rain、温泉')).toEqual([
    'sea',
    'street food',
    'rain',
    '温泉',
  ]);
});
