import { build } from 'esbuild';

await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['src/main.ts'],
  outfile: 'dist/main.cjs',
  platform: 'node',
  target: 'node20',
  bundle: true,
  // Only our own code is bundled, so the contract's imports resolve in this folder's node_modules.
  packages: 'external',
  tsconfigRaw: { compilerOptions: { alwaysStrict: true } },
});
