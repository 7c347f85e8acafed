import { resolve } from 'node:path';
import { build } from 'vite';

const configFile = resolve(import.meta.dirname, '../console/vite.config.js');

const firstBuild = watcher =>
  new Promise((done, fail) => {
    watcher.on('event', event => {
      if (event.code === 'END') {
        done();
      } else if (event.code === 'ERROR') {
        fail(event.error);
      }
    });
  });

/**
 * Builds the console into `outDir`. With `watch` it is built again after each
 * edit, until `close()`.
 */
export const buildConsole = async (outDir, { watch = false } = {}) => {
  const result = await build({
    configFile,
    logLevel: 'warn',
    build: {
      outDir: resolve(outDir),
      emptyOutDir: true,
      watch: watch ? {} : null,
    },
  });
  if (watch) {
    await firstBuild(result);
  }
  return { close: async () => watch && result.close() };
};
