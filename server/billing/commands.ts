import type { Command } from 'commander';

export const billingCommands = (_program: Command): void => {};
