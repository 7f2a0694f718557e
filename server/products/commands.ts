import type { Command } from 'commander';

export const productCommands = (_program: Command): void => {};
