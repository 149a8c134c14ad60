#!/usr/bin/env node
// The command line: serving, and the operator's commands.
import fs from 'node:fs';
import {Command} from 'commander';
import {readSettings} from '../settings.js';
import {addCopyCommands} from './copies.js';
import {addDeletionCommands} from './deletionRequests.js';
import {addGrantCommand} from './grantPlan.js';
import {addHeldMailCommands} from './heldMail.js';
import {serve} from './serve.js';

const {name, version, description} = JSON.parse(
  fs.readFileSync(new URL('../../package.json', import.meta.url)),
);

const program = new Command(name).version(version).description(description);

program
  .command('serve', {isDefault: true})
  .description('serve the API and the app')
  .action(() => serve(readSettings(process.env)));

program
  .command('demo')
  .description('serve a sample business, apart from any real data')
  .action(async () => (await import('./demo.js')).demo(process.env));

addCopyCommands(program);
addHeldMailCommands(program);
addDeletionCommands(program);
addGrantCommand(program);

await program.parseAsync().catch(error => {
  console.error(error.message || error.code);
  process.exitCode = 1;
});
