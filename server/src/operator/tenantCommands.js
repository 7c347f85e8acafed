import { createInterface } from 'node:readline/promises';
import { pipeline } from 'node:stream/promises';
import { SetupError, tenantUrl } from '../platform/settings.js';
import { createSetupLink } from '../sign-in/operator.js';
import { createTenant } from '../tenants/createTenant.js';
import { exportTenant } from './exportTenant.js';
import { printing, showTable } from './printing.js';
import { deleteTenant, listTenants, setSuspended } from './tenantLifecycle.js';
import { withPlatform, withTenant } from './withPlatform.js';

const invite = async (context, tenant) => ({
  id: tenant.id,
  serverUrl: tenantUrl(context.settings, tenant.slug),
  ...(await createSetupLink(context, tenant)),
});

const showInvitation = ({ serverUrl, setupUrl }) => {
  console.log(`Address for tablets: ${serverUrl}`);
  console.log(`One-time link for its admin to set up sign-on: ${setupUrl}`);
};

const create = (slug, { name, timezone }) =>
  withPlatform(async ({ sql, context }) =>
    invite(context, await createTenant(sql, { slug, name, timezone })),
  );

const list = () =>
  withPlatform(async ({ sql }) => ({ items: [...(await listTenants(sql))] }));

const setupLink = slug =>
  withTenant(slug, ({ context, tenant }) => invite(context, tenant));

const suspension = suspended =>
  printing(
    slug =>
      withTenant(slug, async ({ sql, tenant }) => {
        await setSuspended(sql, tenant, suspended);
        return { id: tenant.id, slug, suspended };
      }),
    ({ slug }) =>
      console.log(`${slug} is ${suspended ? 'suspended' : 'active'}.`),
  );

const writeExport = slug =>
  withTenant(slug, ({ sql, tenant }) =>
    sql.begin('isolation level repeatable read read only', tx =>
      pipeline(exportTenant(tx, tenant.id), process.stdout),
    ),
  );

const confirmDeletion = async slug => {
  const prompt = createInterface(process.stdin, process.stderr);
  const typed = await prompt
    .question(`This deletes all data of ${slug} for good. Type its slug: `)
    .finally(() => prompt.close());
  if (typed.trim() !== slug) {
    throw new SetupError('Nothing was deleted.');
  }
};

const remove = (slug, { yes }) =>
  withTenant(slug, async ({ sql, tenant }) => {
    if (process.stdin.isTTY && !yes) {
      await confirmDeletion(slug);
    }
    await deleteTenant(sql, tenant);
    return { id: tenant.id, slug, deleted: true };
  });

export const addTenantCommands = program => {
  const group = program.command('tenant').description('manage organisations');
  const add = (usage, summary) => group.command(usage).description(summary);

  add('create <slug>', 'add a tenant and print its set-up link')
    .requiredOption('--name <name>', "the organisation's name")
    .requiredOption('--timezone <zone>', 'an IANA zone, such as Europe/Berlin')
    .action(printing(create, showInvitation));
  add('list', 'list every tenant').action(
    printing(list, ({ items }) =>
      showTable(items, 'There are no tenants yet.', [
        'slug',
        'name',
        'rooms',
        'kiosks',
        'suspendedAt',
      ]),
    ),
  );
  add('setup-link <slug>', 'print a new link to set up sign-on').action(
    printing(setupLink, showInvitation),
  );
  add('suspend <slug>', 'stop all access, and keep all data').action(
    suspension(true),
  );
  add('resume <slug>', 'end a suspension').action(suspension(false));
  add('export <slug>', 'print all data as JSON, without secrets').action(
    writeExport,
  );
  add('delete <slug>', 'delete a tenant with all its data and jobs')
    .option('--yes', 'do not ask first in a terminal')
    .action(printing(remove, ({ slug }) => console.log(`${slug} is deleted.`)));
};
