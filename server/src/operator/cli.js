import { readFile } from 'node:fs/promises';
import { MAX_LENGTH } from '@sidelight/rules';
import { InvalidArgumentError, program } from 'commander';
import { createApiKey } from '../api-keys/createApiKey.js';
import { previewCalendar } from '../calendars/preview.js';
import { OPERATOR } from '../platform/audit.js';
import { SetupError } from '../platform/settings.js';
import { setSignOn } from '../sign-in/operator.js';
import { printing, showTable } from './printing.js';
import { addTenantCommands } from './tenantCommands.js';
import { withTenant } from './withPlatform.js';

const readName = text => {
  if (!text.trim() || text.length > MAX_LENGTH.name) {
    throw new InvalidArgumentError(`Use 1 to ${MAX_LENGTH.name} characters.`);
  }
  return text.trim();
};

const readJson = async file => {
  const text = await readFile(file, 'utf8');
  try {
    return JSON.parse(text);
  } catch {
    // The parser's own message quotes the file, which holds a secret.
    throw new SetupError(`${file} is not valid JSON.`);
  }
};

const addApiKey = (slug, options) =>
  withTenant(slug, async ({ db }) => {
    const { id, key } = await db.transact(tx =>
      createApiKey(tx, OPERATOR, options),
    );
    return { id, key };
  });

const storeSignOn = async (slug, { file }) => {
  const wanted = await readJson(file);
  return withTenant(slug, ({ context, tenant }) =>
    setSignOn(context, tenant, wanted),
  );
};

const showPreview = ({ items, problems }) => {
  showTable(items, 'Nothing would hold a room in that time.');
  problems.forEach(problem => console.error(problem));
};

program
  .name('npm run -s cli --')
  .description("Operator commands. They read the server's settings.")
  .option('--json', 'print the result as JSON')
  .configureHelp({ showGlobalOptions: true });

addTenantCommands(program);

program
  .command('api-key')
  .description("manage a tenant's API keys")
  .command('create <slug>')
  .description('print a new API key, this once')
  .requiredOption('--name <name>', 'what will use it', readName)
  .option('--read-only', 'allow no changes')
  .action(printing(addApiKey, ({ key }) => console.log(key)));

program
  .command('sso')
  .description("manage a tenant's single sign-on")
  .command('set <slug>')
  .description('store sign-on settings without a test sign-in')
  .requiredOption('--file <file>', 'the settings as JSON')
  .action(
    printing(storeSignOn, stored => console.dir(stored, { depth: null })),
  );

program
  .command('calendar')
  .description('try out calendar files')
  .command('preview <file>')
  .description('list what in an .ics file would hold a room')
  .requiredOption('--timezone <zone>', "the room's IANA zone")
  .requiredOption('--from <time>', 'the start, in ISO 8601')
  .requiredOption('--to <time>', 'the end, in ISO 8601')
  .action(printing((file, span) => previewCalendar(file, span), showPreview));

try {
  await program.parseAsync();
} catch (error) {
  console.error(error.message || error);
  process.exitCode = 1;
}
