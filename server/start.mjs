await import('./install.mjs');
await import('./build.mjs');
// In this same process, so that signals reach the server itself.
await import('./dist/main.cjs');
