import { LOCALES } from '@tallywalk/core';
import { createSystemClock } from './clock';
import { parseOptions, type Command } from './commands/command';
import { prepareCreateOrganisation } from './commands/createOrganisationCommand';
import { openMigratedDatabase } from './db/migrate';
import { runEntryPoint } from './entryPoint';
import { runEscalations } from './features/escalation/escalationJob';
import { resetSyncEpochs } from './features/sync/resetSyncEpochs';
import { API_I18N } from './i18n';
import { createLogger } from './logger';
import { ConfigurationError, parseSetting } from './settings';

const USAGE = `Usage: npm run admin -- <command>

  create-organisation --name NAME --time-zone ZONE --admin-name NAME --admin-email ADDRESS
                      [--locale ${LOCALES.join('|')}] [--password-stdin]
      Create an organisation and its first admin. Read the password as one line from standard
      input, or print a link that sets it.
  run-escalations
      Run the escalation job once. A running server sends the e-mails.
  reset-sync-epoch
      Make every phone send its recent work again, and move template versions and work order
      numbers past any that were lost. Run it after a restore, before the server starts.`;

const prepareRunEscalations: Command = async (args) => {
  parseOptions(args, {});
  return async (context) =>
    API_I18N.t('server.commands.escalated', { count: await runEscalations(context) });
};

const prepareResetSyncEpoch: Command = async (args) => {
  parseOptions(args, {});
  return async (context) =>
    API_I18N.t('server.commands.epochReset', { count: await resetSyncEpochs(context) });
};

const COMMANDS = new Map([
  ['create-organisation', prepareCreateOrganisation],
  ['run-escalations', prepareRunEscalations],
  ['reset-sync-epoch', prepareResetSyncEpoch],
]);

async function runCommand(): Promise<void> {
  if (process.argv.includes('--help')) return console.log(USAGE);
  const [commandName = '', ...args] = process.argv.slice(2);
  const prepareCommand = COMMANDS.get(commandName);
  if (!prepareCommand) throw new ConfigurationError(USAGE);

  const databaseUrl = parseSetting(process.env, 'DATABASE_URL');
  const runAction = await prepareCommand(args);
  const db = await openMigratedDatabase(databaseUrl, createLogger('error', process.stderr));
  console.log(await runAction({ db, clock: createSystemClock() }));
  await db.$client.end();
}

await runEntryPoint(runCommand);
