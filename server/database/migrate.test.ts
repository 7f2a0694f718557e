import { sql } from 'kysely';

import { startServer } from '../testing';
import { migrate } from './migrate';

it('says that a database is from a newer release', async () => {
  const server = await startServer();
  const { db } = server.context;
  await sql`insert into kysely_migration values ('9999-later', '2199-01-01T00:00:00.000Z')`.execute(
    db,
  );
  await expect(migrate(db)).rejects.toThrow(/data is from a newer release/);
  await server.close();
});
