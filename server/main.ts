#!/usr/bin/env node
import { Command, InvalidArgumentError } from 'commander';
import type { ListenFlags } from './commands/run-server';
import { OperatorError } from './platform/operator-error';

type DataFlags = Pick<ListenFlags, 'data'>;

const LIVE_FOLDER = 'vouch-data';
const DEMO_FOLDER = 'vouch-demo-data';

function parsePort(typed: string): number {
  if (!/^\d+$/.test(typed) || Number(typed) > 65_535)
    throw new InvalidArgumentError('A port is a number from 0 to 65535.');
  return Number(typed);
}

const program = new Command('vouch').description('Asks with escrowed coin rewards, referrals and bank cashout.');

function serverCommand(name: string, description: string, defaultFolder: string): Command {
  return program
    .command(name)
    .description(description)
    .option('--port <number>', 'the port to listen on; 0 takes a free one', parsePort, 4000)
    .option('--host <address>', 'the address to listen on', '127.0.0.1')
    .option('--data <folder>', 'where the database and media are kept', defaultFolder);
}

// Each command is loaded when it is run, so that the live server never loads the demo.
serverCommand('demo', 'Run with play money and sample content', DEMO_FOLDER)
  .option('--empty', 'leave out the sample people')
  .action(async (flags: ListenFlags) => (await import('./commands/demo')).demo(flags));

serverCommand('serve', 'Run the real service', LIVE_FOLDER).action(async (flags: ListenFlags) =>
  (await import('./commands/serve')).serve(flags),
);

function dataCommand(usage: string, description: string): Command {
  return program
    .command(usage)
    .description(description)
    .option('--data <folder>', 'where the database and media are kept', LIVE_FOLDER);
}

dataCommand('books', 'Check the ledger against its entries').action(async ({ data }: DataFlags) =>
  (await import('./commands/books')).books(data),
);

dataCommand('backup <file>', 'Save the database and media to one file').action(
  async (file: string, { data }: DataFlags) => (await import('./commands/backup')).backup(file, data),
);

dataCommand('restore <file>', 'Bring a backup into an empty data folder or database').action(
  async (file: string, { data }: DataFlags) => (await import('./commands/restore')).restore(file, data),
);

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  program.error(error.message);
}
