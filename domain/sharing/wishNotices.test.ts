import { aRecord, ME, PARTNER } from '../testing';
import { noticeOf } from './wishNotices';

const user = { id: ME, linkedAt: '2027-01-01T00:00:00.000Z' };
const wish = (ownerId, phase, fields = {}) =>
  aRecord('wishes', {
    ownerId,
    phase,
    updatedAt: '2027-02-01T00:00:00.000Z',
    ...fields,
  });
const approved = ownerId =>
  wish(ownerId, 'approved', { approvedBy: ownerId === ME ? PARTNER : ME });

it.each([
  ['a new idea of the partner', null, wish(PARTNER, 'idea'), 'added'],
  ['a new proposal', null, wish(PARTNER, 'proposed'), 'proposed'],
  [
    'an idea proposed later',
    wish(PARTNER, 'idea'),
    wish(PARTNER, 'proposed'),
    'proposed',
  ],
  [
    'a proposal that was edited',
    wish(PARTNER, 'proposed'),
    wish(PARTNER, 'proposed'),
    null,
  ],
  [
    'a wish from before the link',
    null,
    wish(PARTNER, 'proposed', { updatedAt: '2026-12-01T00:00:00Z' }),
    null,
  ],
  ['my wish approved', wish(ME, 'proposed'), approved(ME), 'approved'],
  [
    'my wish rejected',
    wish(ME, 'proposed'),
    wish(ME, 'idea', { rejected: true }),
    'rejected',
  ],
  [
    'my wish withdrawn on my other phone',
    wish(ME, 'proposed'),
    wish(ME, 'idea'),
    null,
  ],
  ['my approved wish edited', approved(ME), approved(ME), null],
  [
    'my own approval, from my other phone',
    wish(PARTNER, 'proposed'),
    approved(PARTNER),
    null,
  ],
  ['my own wish, from my other phone', null, wish(ME, 'proposed'), null],
  ['a deletion', wish(PARTNER, 'idea'), null, null],
])('%s', (_, before, after, kind) => {
  expect(noticeOf(user, before, after)).toBe(kind);
});
