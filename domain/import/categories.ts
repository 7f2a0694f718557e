import {
  type BuiltInCategory,
  categoriesOf,
  categoryKey,
  nameToday,
  resolveCategory,
} from '../costs/categories';
import { allRecords, type Ledger } from '../ledger/table';
import { LIMITS } from '../limits';
import { rememberByText } from '../remember';
import { wordOf, wordsIn } from './words';

/** What other apps call the built-in categories. */
const SYNONYMS: Record<BuiltInCategory, string> = {
  groceries:
    'grocery|supermarket|食費|食料品|食材|lebensmittel|courses|alimentation',
  'eating out':
    'dining|dining out|restaurant|restaurants|food & drink|food & dining|fast food|coffee shops|外食|外食費|essen gehen',
  transport:
    'transportation|auto & transport|public transportation|bus/train|taxi|交通|交通費|verkehr|mobilität|transports',
  home: 'housing|household|house|household supplies|住まい|住宅|住居|住居費|wohnen|haushalt|logement|maison',
  utilities:
    'bills|bills & utilities|bills & fees|水道・光熱|水道・光熱費|光熱費|水道光熱費|nebenkosten|factures',
  shopping: 'merchandise|買い物|einkäufe|einkaufen|achats',
  fun: 'entertainment|leisure|娯楽|趣味・娯楽|エンタメ|freizeit|unterhaltung|loisirs',
  health:
    'health & fitness|health & wellness|health care|healthcare|medical|medical expenses|健康|医療|医療費|健康・医療|gesundheit|santé',
  travel: 'holidays|vacation|旅行|reisen|urlaub|voyage|voyages|vacances',
  gifts: 'gift|gifts & donations|贈り物|ギフト|プレゼント|geschenke|cadeaux',
  other: 'misc|miscellaneous|その他|sonstiges|autre|autres|divers',
};

const BUILT_IN = new Map(
  Object.entries(SYNONYMS).flatMap(([name, list]) =>
    [name, ...wordsIn(list)].map(word => [word, name]),
  ),
);

/** What apps write where a row has no category. */
const NONE = new Set(
  wordsIn(
    '|general|uncategorized|uncategorised|未分類|allgemein|ohne kategorie|non catégorisé',
  ),
);

/** Between the shop and the rest of an imported cost's note. */
export const NOTE_JOINT = ' · ';

/** Banks add branch and card numbers to a shop's name. */
const shopOf = (note: string): string =>
  wordOf(note.split(NOTE_JOINT)[0].replace(/\d+/g, ' '));

/** Each shop's category, as its latest cost that has one says. */
const categoriesByShop = (ledger: Ledger): Map<string, string> => {
  const shop = rememberByText(shopOf);
  return new Map(
    allRecords(ledger.costs)
      .filter(({ note, category }) => note && categoryKey(category) !== 'other')
      .sort((a, b) => (a.date + a.updatedAt < b.date + b.updatedAt ? -1 : 1))
      .map(({ note, category }) => [shop(note), category]),
  );
};

/**
 * Makes what names a row's category: the user's own of that name, else the built-in one that it
 * means, else a new one. A row with none takes that of its shop, or of its shop's first words.
 */
export const categorizer = (
  ledger: Ledger,
): ((category: string, shop: string) => string) => {
  const known = new Map(
    categoriesOf(ledger).map(({ key, name }) => [key, name]),
  );
  let byShop: Map<string, string> | undefined;

  const named = rememberByText(category => {
    const name = category.slice(0, LIMITS.name).trim();
    const word = wordOf(name);
    return NONE.has(word) && !known.has(categoryKey(name))
      ? ''
      : name &&
          (known.get(resolveCategory(ledger, name)) ??
            nameToday(ledger, BUILT_IN.get(word) ?? name));
  });
  const ofShop = rememberByText(shop => {
    byShop ??= categoriesByShop(ledger);
    const words = shopOf(shop).split(' ').filter(Boolean);
    for (; words.length > 0; words.pop()) {
      const category = byShop.get(words.join(' '));
      if (category) {
        return nameToday(ledger, category);
      }
    }
    return '';
  });
  return (category, shop) => named(category) || ofShop(shop);
};
