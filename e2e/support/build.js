import { fileURLToPath } from 'node:url';

const built = name =>
  fileURLToPath(new URL(`../dist/${name}`, import.meta.url));

/** For startStack. */
export const BUILT = {
  consoleDir: built('console'),
  previewDir: built('preview'),
};

/** Makes production builds of the console and the kiosk preview. */
export default async () => {
  // Loaded here, so that a test's worker does not load the bundler.
  const { buildConsole } = await import('../../dev/buildConsole.js');
  const { buildPreview } = await import('../../dev/preview/serve.js');
  await buildConsole(BUILT.consoleDir);
  await buildPreview(BUILT.previewDir);
};
