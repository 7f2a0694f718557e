export const insights = {
  chart: {
    records: 'Records',
    previous: 'Previous mark',
    next: 'Next mark',
    unavailable: 'The drawing could not load. Reload when you are online.',
  },
  range: {
    label: 'Range',
    month: 'Month',
    year: 'Year',
    all: 'All time',
    named: '{{year}}',
    back: { month: 'Previous month', year: 'Previous year' },
    forward: { month: 'Next month', year: 'Next year' },
  },
};
