import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { freePort } from '../../dev/freePort.js';

const output = (file, args, options) =>
  execFileSync(file, args, { encoding: 'utf8', ...options }).trim();

/** A new PostgreSQL cluster with only the account and the database of the manual. */
export const startFreshCluster = async () => {
  const folder = join(tmpdir(), `sidelight-${randomUUID()}`);
  const port = await freePort();
  const bin = output('pg_config', ['--bindir']);
  const run = (program, ...args) =>
    output(join(bin, program), args, {
      cwd: tmpdir(),
      env: { PGDATA: folder, PGHOST: '127.0.0.1', PGPORT: port },
      // PostgreSQL refuses to run as root.
      ...(process.getuid() === 0 && { uid: +output('id', ['-u', 'postgres']) }),
    });

  run('initdb', '--auth=trust', '--no-sync', '--encoding=UTF8');
  run('pg_ctl', 'start', '--log', join(folder, 'log'), '-o', `-k ${folder}`);
  run('createuser', '--createrole', 'sidelight');
  run('createdb', '--owner', 'sidelight', 'sidelight');
  return {
    url: `postgres://sidelight@127.0.0.1:${port}/sidelight`,
    close() {
      run('pg_ctl', 'stop', '--mode=immediate');
      rmSync(folder, { recursive: true });
    },
  };
};
