import { aRecord, ledgerOf, ME, PARTNER } from '../testing';
import { linkChange, splitByLock } from './bulkEdit';

it('leaves out settled costs and a partner’s, and counts each once', () => {
  const event = aRecord('events', { settled: true });
  const costs = [{}, { eventId: event.id }, { ownerId: PARTNER }].map(fields =>
    aRecord('costs', fields),
  );
  expect(splitByLock(ledgerOf({ events: [event] }), ME, costs)).toEqual({
    free: [costs[0]],
    settled: 1,
    partners: 1,
  });
});

it('takes a cost off its event only for no link at all', () => {
  const none = { eventId: null, projectId: null };
  expect(linkChange({ ...none, projectId: 'p' })).toEqual({ projectId: 'p' });
  expect(linkChange({ ...none, eventId: 'e' })).toEqual({ eventId: 'e' });
  expect(linkChange(none)).toEqual(none);
});
