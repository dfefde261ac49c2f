// Builds both release bundles and compiles them to Hermes bytecode. It needs neither phone SDK.
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { run } from './lib/run.mjs';

const compilers = new Map([
  ['darwin', 'osx-bin'],
  ['win32', 'win64-bin'],
]);
const hermesc = `node_modules/hermes-compiler/hermesc/${compilers.get(process.platform) ?? 'linux64-bin'}/hermesc`;
/** From the demo store and from the tests' fake device. */
const FORBIDDEN = ['demoStoreLedger', 'openPrompts'];

mkdirSync('dist/phones', { recursive: true });
for (const platform of ['ios', 'android']) {
  const bundle = `dist/phones/${platform}.js`;
  const bytecode = `dist/phones/${platform}.hbc`;
  run(
    `npx react-native bundle --platform ${platform} --dev false --entry-file index.ts --bundle-output ${bundle}`,
  );
  const code = readFileSync(bundle, 'utf8');
  const found = FORBIDDEN.find((marker) => code.includes(marker));
  if (found) throw new Error(`The ${platform} release bundle contains "${found}".`);
  run(`${hermesc} -O -w -emit-binary -out ${bytecode} ${bundle}`);
  console.log(`${platform}: ${(statSync(bytecode).size / 1e6).toFixed(2)} MB of Hermes bytecode`);
}
