import { remember } from '@domain/remember';
import type { Compilable, CompiledQuery, QueryResult } from 'kysely';
import { LruMap } from 'toad-cache';

import type { Db } from './tables';

/** A query is compiled once for each number of values, and this many of those are kept. */
const KEPT_SIZES = 20;

/** Stands for a value while a query is built. */
class Slot {
  constructor(readonly place: number) {}
}

/**
 * For the queries of every sync, which take longer to build than to run. `build` is given
 * stand-ins for the values: it may place and count them, but not look at them.
 */
export const prepared = <Values extends readonly unknown[], Row>(
  build: (db: Db, values: Values) => Compilable<Row>,
): ((db: Db, values: Values) => Promise<QueryResult<Row>>) => {
  const queriesFor = remember(
    (_dialect: object) => new LruMap<CompiledQuery<Row>>(KEPT_SIZES),
  );
  return (db, values) => {
    // Each dialect has its own class of introspector, which a transaction shares.
    const queries = queriesFor(db.introspection.constructor);
    let query = queries.get(values.length);
    if (!query) {
      const slots: unknown = values.map((_, place) => new Slot(place));
      query = build(db, slots as Values).compile();
      queries.set(values.length, query);
    }
    const parameters = query.parameters.map(parameter =>
      parameter instanceof Slot ? values[parameter.place] : parameter,
    );
    return db.executeQuery({ ...query, parameters });
  };
};
