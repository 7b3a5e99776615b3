#!/usr/bin/env node
import { program } from 'commander';

import { description, name, version } from '../../../../package.json';
import { driverError } from '../db/database';
import { readLocation, readSettings } from './settings';

const SETTINGS_HELP = `
Settings come from the environment. docs/running.md has them all.
  HOST, PORT             where to listen (127.0.0.1, 3000)
  PUBLIC_URL             the address that people use (http://localhost:$PORT)
  DATA_DIR               the embedded database and its files (./data)
  DATABASE_URL           use PostgreSQL instead
  SMTP_URL, MAIL_FROM    send sign-in codes by mail, instead of printing them
  ALLOWED_EMAIL_DOMAINS  who may sign in; required with SMTP_URL
  TRUSTED_PROXIES        whose X-Forwarded-For header to believe`;

program.name(name).description(description).version(version).addHelpText('after', SETTINGS_HELP);

program
  .command('serve', { isDefault: true })
  .description('serve the app and the API (the default)')
  .action(async () => (await import('./serve')).serve(readSettings(process.env)));

program
  .command('backup <file>')
  .description('write a snapshot of all data and files, whether or not the server runs')
  .action(async (file: string) =>
    (await import('./backup')).backUp(readLocation(process.env), file),
  );

program
  .command('restore <file>')
  .description('load a backup into an empty database')
  .action(async (file: string) =>
    (await import('./restore')).restore(readLocation(process.env), file),
  );

program
  .command('test-mail <address>')
  .description('send a test message through SMTP_URL')
  .action(async (address: string) =>
    (await import('./testMail')).sendTestMail(readSettings(process.env), address),
  );

// Whatever a command writes holds the company's data.
process.umask(0o077);

try {
  await program.parseAsync();
} catch (error) {
  console.error(`${name}: ${driverError(error).message}`);
  process.exit(1);
}
