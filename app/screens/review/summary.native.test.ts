import '@config/i18n';

import { format } from '@config/format';
import { pictureOf } from '@domain/review/picture';
import { reviewOf } from '@domain/review/review';

import { lives } from '../../../checks/truth/testing/lives';
import { EXPECTED, worldOf } from '../../../checks/truth/testing/oracle';
import { factsOf } from './ShareCard/facts';
import { summaryOf } from './summary';

const categories = { label: category => category };
const dollars = cents => format.money(Math.abs(cents), 'USD');
const said = (text, pattern) => pattern.exec(text)?.[1] ?? null;

it('says in the analysis and on the shared image what the oracle finds, and no more', () => {
  for (const { seed, life, ledger, viewer, periods } of lives(2)) {
    const world = worldOf(life, viewer);
    for (const period of periods) {
      const truth = name => EXPECTED[name](world, period);
      const review = reviewOf(ledger, viewer, period);
      const text = summaryOf(review, [], viewer, categories)
        .sections.flatMap(({ lines }) => lines)
        .join('\n');
      const { figures, lines } = factsOf(
        review,
        pictureOf(ledger, viewer, review),
        true,
        categories,
      );
      const image = [...figures, ...lines]
        .map(({ label, value }) => `${label}: ${value}`)
        .join('\n');
      const [spent, change, move, { count }] = [
        'spent',
        'change',
        'largestMove',
        'events',
      ].map(truth);
      const amount = spent.amount ? dollars(spent.amount) : null;

      expect({
        seed,
        period,
        spent: [
          said(text, /You spent \D*(\$[\d,]+\.\d\d)/),
          said(image, /Spent: \D*(\$[\d,]+\.\d\d)/),
        ],
        isLeftOut: [
          /You also spent CZK/.test(text),
          /Spent: .*CZK/.test(image),
        ],
        difference: said(text, /(\$[\d,.]+)(?: \(.*\))? (?:more|less) than in/),
        direction: said(text, /\$.* (more|less) than in/),
        percent: said(image, /Spending against .*: .([\d,]+)%/),
        move: said(text, /most, by \D*(\$[\d,]+\.\d\d)/),
        top: said(image, /Spent most on: (.*)/),
        events: [
          said(text, /You logged (\d+) event/),
          said(image, /^Events?: (\d+)/),
        ].map(Number),
        tasks: Number(said(text, /You finished (\d+) task/)),
        isCheapest: text.includes('least expensive'),
      }).toEqual({
        seed,
        period,
        spent: [amount, amount],
        isLeftOut: Array(2).fill('CZK' in spent.leftOut),
        difference:
          amount && change?.difference ? dollars(change.difference) : null,
        direction:
          amount && change?.difference
            ? change.difference > 0
              ? 'more'
              : 'less'
            : null,
        percent:
          amount && Math.abs(change?.ratio) >= 0.005
            ? format.number(Math.abs(change.ratio) * 100, 0)
            : null,
        move: move ? dollars(move) : null,
        top: truth('topCategory'),
        events: [count, count],
        tasks: truth('tasksDone'),
        isCheapest: truth('isCheapest'),
      });
    }
  }
});
