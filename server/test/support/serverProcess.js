import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { serverEnv } from './server.js';

const MAIN = fileURLToPath(new URL('../../src/main.js', import.meta.url));

/**
 * The production entry as a process of its own, on the real clock. If it stops
 * before it listens, this rejects with what it printed.
 */
export const spawnServer = async (database, env, nodeArgs = [MAIN]) => {
  const variables = await serverEnv(database, env);
  const child = spawn(process.execPath, nodeArgs, {
    env: { ...process.env, ...variables },
  });
  const exited = once(child, 'close').then(([code, signal]) => code ?? signal);
  let output = '';

  await new Promise((resolve, reject) => {
    const collect = chunk => {
      output += chunk;
      if (String(chunk).includes('listening at')) {
        resolve();
      }
    };
    child.stdout.on('data', collect);
    child.stderr.on('data', collect);
    exited.then(() => reject(new Error(output.trim())));
  });

  return {
    url: `http://127.0.0.1:${variables.PORT}`,
    env: variables,
    pid: child.pid,
    output: () => output,
    /** Answers the exit code, or the signal that ended it. */
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
};
