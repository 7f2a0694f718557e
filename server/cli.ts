#!/usr/bin/env node
import { fileURLToPath } from 'node:url';

import { Command } from 'commander';

import { version } from '../package.json';
import { billingCommands } from './billing/commands';
import { withContext } from './context';
import { operatorCommands } from './operator/commands';
import { productCommands } from './products/commands';
import { serve } from './serve';

const WEB_ROOT = fileURLToPath(new URL('../web', import.meta.url));

const program = new Command('life-organizer')
  .description('The Life Organizer server. Settings come from the environment.')
  .version(version);

program
  .command('serve', { isDefault: true })
  .description('start the server and the browser app')
  .allowExcessArguments()
  .action((_, { args: [name] }: Command) =>
    name
      ? program.error(`There is no command "${name}". --help lists them.`)
      : withContext(context => serve(context, WEB_ROOT)),
  );

operatorCommands(program);
billingCommands(program);
productCommands(program);

program.parseAsync().catch((error: NodeJS.ErrnoException) => {
  console.error(error.message || error.code);
  process.exitCode = 1;
});
