export const rates = {
  title: 'Exchange rates',
  add: 'Add a rate',
  edit: 'Edit rate',
  empty: 'No rates yet',
  emptyHint:
    'Log a cost in another currency and a rate is proposed there, or add one here.',
  order:
    'A cost converts by your latest rate on or before its date, unless it or its event has a rate of its own.',
  credit:
    'Reference rates are of {{date}}, from Fawaz Ahmed’s exchange-api (CC0).',
  since: 'From {{date}}',
  converts_one: '{{count}} cost',
  converts_other: '{{count}} costs',
  from: 'Currency',
  to: 'Converted into',
  date: 'Holds from',
  field: '1 {{from}} in {{to}}',
  hint: 'The rate that you got, from your card or the exchange desk',
  changesNone: 'Saving changes no cost.',
  changes_one: 'Saving changes {{count}} cost, dated {{days}}.',
  changes_other: 'Saving changes {{count}} costs, dated {{days}}.',
  inUse_one:
    'This rate converts {{count}} cost. Changing or deleting it changes that cost.',
  inUse_other:
    'This rate converts {{count}} costs. Changing or deleting it changes them.',
  source: {
    reference: 'Reference rate of {{date}}. You can change it.',
    own: 'Your rate from {{date}}',
    event: 'The event’s rate',
    cost: 'Corrected on this cost alone',
    typed: 'This changes no other cost.',
    none: 'With no rate, totals name this cost apart.',
  },
  offer: {
    title: 'Count {{currencies}} too?',
    reference_one: 'Reference rate of {{date}}',
    reference_other: 'Reference rates of {{date}}',
    event_one: 'The event’s rate',
    event_other: 'The event’s rates',
    use_one: 'Use this rate',
    use_other: 'Use these rates',
    type: 'Type a rate',
    saved: 'Counted. Your rates are in Settings.',
  },
  event: {
    add: 'Set this event’s rate for {{from}}',
    addHint: 'In place of your usual rate',
    given: 'This event’s rate',
    remove: 'Remove the rate',
    yours: 'Your totals use your own rates',
  },
  netted: {
    title: 'Or settle it all in {{currency}}',
    even: 'At these rates you are even.',
  },
};
