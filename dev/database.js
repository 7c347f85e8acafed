// Databases of our own, on the server that DATABASE_URL names or psql would find.
import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { TENANT_ROLE, connect } from '../server/src/platform/database.js';
import { SetupError } from '../server/src/platform/settings.js';

const SOCKET_FOLDERS = ['/var/run/postgresql', '/run/postgresql', '/tmp'];

const localServer = ({ overTcp }) => {
  const { PGHOST, PGPORT = '5432', PGUSER, PGDATABASE } = process.env;
  const folder = SOCKET_FOLDERS.find(path =>
    existsSync(`${path}/.s.PGSQL.${PGPORT}`),
  );
  const found = PGHOST ?? folder ?? 'localhost';
  const host = overTcp && found.startsWith('/') ? 'localhost' : found;
  const url = new URL(`postgres://${encodeURIComponent(host)}:${PGPORT}`);
  url.username = PGUSER ?? userInfo().username;
  url.pathname = PGDATABASE ?? 'postgres';
  return url;
};

const addressOf = (name, login) => {
  // A socket usually admits only the system's own user, and asks no password.
  const url = new URL(
    process.env.DATABASE_URL || localServer({ overTcp: Boolean(login) }),
  );
  return Object.assign(url, name && { pathname: name }, login).href;
};

const administer = async work => {
  const sql = connect(addressOf(), { max: 1 });
  try {
    return await work(sql);
  } catch (error) {
    throw new SetupError(
      `PostgreSQL cannot be used (${error.message || error.code}). ` +
        'Start PostgreSQL 15 or later, or set DATABASE_URL to an account that may create ' +
        'databases and roles, such as postgres://user:password@localhost:5432/postgres.',
    );
  } finally {
    await sql.end();
  }
};

/** The address of the database `name`, which is made if it is missing. */
export const ensureDatabase = name =>
  administer(async sql => {
    const existing = await sql`select from pg_database where datname = ${name}`;
    if (existing.length === 0) {
      await sql`create database ${sql(
        name,
      )} template template0 encoding 'UTF8'`;
    }
    return addressOf(name);
  });

/**
 * An empty database for one test or benchmark. With `plainOwner` it belongs to
 * a new account that has CREATEROLE and is no superuser.
 */
export const createDatabase = async ({ plainOwner = false } = {}) => {
  const name = `sidelight_test_${randomBytes(6).toString('hex')}`;
  const login = { username: name, password: randomBytes(12).toString('hex') };
  const url = await ensureDatabase(name);
  if (plainOwner) {
    // From PostgreSQL 16, only a role's maker may hand it out.
    await administer(sql =>
      sql.unsafe(`
        create role ${name} login createrole password '${login.password}';
        grant ${name} to current_user;
        alter database ${name} owner to ${name};
        do $$ begin
          if current_setting('server_version_num')::int >= 160000
            and to_regrole('${TENANT_ROLE}') is not null
          then grant ${TENANT_ROLE} to ${name}; end if;
        end $$`),
    );
  }
  return {
    name,
    url: plainOwner ? addressOf(name, login) : url,
    drop: () =>
      administer(async sql => {
        await sql`drop database ${sql(name)} with (force)`;
        await sql`drop role if exists ${sql(name)}`;
      }),
  };
};
