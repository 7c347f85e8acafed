// Fails unless every file in the bundle's source map belongs on a tablet.
const { readFileSync } = require('node:fs');
const { relative } = require('node:path');

const SHIPPED =
  /^(index\.js$|App\.jsx$|app\.json$|src\/|rules\/src\/|assets\/|node_modules\/|__prelude__$)/;
const BROWSER_ONLY = /^node_modules\/(react-native-web|react-dom|jsqr)\//;

const { sources } = JSON.parse(readFileSync(process.argv[2], 'utf8'));
const strays = sources
  .map(source => relative('.', source))
  .filter(source => !SHIPPED.test(source) || BROWSER_ONLY.test(source));

if (strays.length > 0) {
  console.error(`These must not be in the app:\n${strays.join('\n')}`);
  process.exit(1);
}
console.log(`${sources.length} modules, none from dev/.`);
