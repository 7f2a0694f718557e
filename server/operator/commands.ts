import { randomBytes } from 'node:crypto';

import type { Command } from 'commander';

import { setPassword } from '../accounts/setPassword';
import { requireUser } from '../accounts/users';
import { withContext } from '../context';
import type { Db } from '../database/tables';
import { backUp, restore } from './backup';

const hasAccounts = async (db: Db): Promise<boolean> =>
  (await db.selectFrom('users').select('id').limit(1).execute()).length > 0;

export const operatorCommands = (program: Command): void => {
  program
    .command('backup <file>')
    .description('write all data to a new file, also while the server runs')
    .action((file: string) =>
      withContext(async context => {
        // A command that lacks the server's settings finds a new, empty database.
        if (!(await hasAccounts(context.db))) {
          throw new Error(
            'The database holds no accounts, so nothing was backed up. Set DATA_DIR or DATABASE_URL as the server has it.',
          );
        }
        await backUp(context, file);
        console.log(`Backed up to ${file}`);
      }),
    );

  program
    .command('restore <file>')
    .description('load a backup; phones then send what it lacks')
    .option('--replace', 'replace the accounts that the database holds')
    .action((file: string, { replace }: { replace?: true }) =>
      withContext(async context => {
        if (!replace && (await hasAccounts(context.db))) {
          throw new Error(
            'The database holds accounts. Add --replace to replace all of its data.',
          );
        }
        await restore(context, file);
        console.log(`Restored from ${file}`);
      }),
    );

  program
    .command('reset-password <email>')
    .description('give an account a new password and sign out its devices')
    .action((email: string) =>
      withContext(async ({ db }) => {
        const user = await requireUser(db, email);
        const password = randomBytes(12).toString('base64url');
        await setPassword(db, user.id, password);
        console.log(`New password for ${user.email}: ${password}`);
      }),
    );
};
