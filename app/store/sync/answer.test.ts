import { aRecord } from '@domain/testing';

import { readAnswer } from './answer';

const cost = aRecord('costs', { note: 'a\tb\nc' });
const correction = { entity: 'tasks', id: 'stale', record: null };
const last = JSON.stringify({ cursor: 'a.1', changes: [correction] });
const text = [
  `costs\t${cost.id}\t2027-03\t${JSON.stringify(cost)}`,
  'costs\tgone\t\t',
  last,
].join('\n');

const changesOf = answer =>
  readAnswer(answer).changes.map(({ entity, id, record }) => ({
    entity,
    id,
    record,
  }));

it('puts the lines after the answer’s own changes', () => {
  expect(changesOf(text)).toEqual([
    correction,
    { entity: 'costs', id: cost.id, record: cost },
    { entity: 'costs', id: 'gone', record: null },
  ]);
});

it.each([last, `${last}\n`])('reads an answer that is all JSON', answer => {
  expect(changesOf(answer)).toEqual([correction]);
});

it('throws wherever the answer is cut short', () => {
  for (let length = 0; length < text.length; length += 1) {
    expect(() => readAnswer(text.slice(0, length))).toThrow();
  }
});

it('throws on a page that is not the server’s', () => {
  expect(() => readAnswer(`Welcome\n${last}`)).toThrow();
});
