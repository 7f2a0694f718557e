import { aRecord, aViewer, ledgerOf, PARTNER } from '../testing';
import { detailProblems } from './details';
import { eventsOn, eventsUnderWay, splitEvents } from './list';
import { eventItems } from './sections';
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

it('heads past events by year and month, and narrows them by words and filters', () => {
  const ledger = ledgerOf({
    events: [
      {
        title: 'Ski',
        startAt: at('2026-12-30'),
        kind: 'trip',
        rating: 5,
        note: 'Powder',
      },
      { title: 'Café', startAt: at('2027-01-02'), sharedWith: [PARTNER] },
      { title: 'Zoo', startAt: at('2027-02-09'), rating: 3 },
      { title: 'Rome', startAt: at('2027-06-01'), kind: 'trip' },
      { title: 'Fair', startAt: at('2027-03-14'), endAt: at('2027-03-17') },
    ].map(fields => aRecord('events', fields)),
  });
  const listed = filter =>
    eventItems(ledger, aViewer(), filter)
      .map(item => item.event?.title ?? item.key)
      .join(' ');

  expect(listed({})).toBe(
    'underWay Fair upcoming Rome 2027 2027-02 Zoo 2027-01 Café 2026 2026-12 Ski',
  );
  expect(listed({ text: 'CAFE' })).toBe('2027 2027-01 Café');
  expect(listed({ text: 'powder' })).toBe('2026 2026-12 Ski');
  expect(listed({ sharing: 'unsettled' })).toBe('2027 2027-01 Café');
  expect(listed({ kind: 'trip', rating: 'best' })).toBe('2026 2026-12 Ski');
  expect(listed({ kind: 'trip', rating: 'unrated' })).toBe('upcoming Rome');
});

it('finds a detail with no name, and one whose name is taken in any spelling', () => {
  expect(
    detailProblems([
      { key: 'weather', value: 'sun' },
      { key: '', value: '' },
      { key: ' ', value: '12 km' },
      { key: 'Weather ', value: 'rain' },
    ]),
  ).toEqual([null, null, 'unnamed', 'repeated']);
});
