import { defineConfig } from '@playwright/test';
import { chromiumPath } from './scripts/lib/programs.mjs';

const port = process.env.E2E_PORT ?? '4319';
// WebAuthn accepts `localhost` and refuses 127.0.0.1.
const baseURL = `http://localhost:${port}`;

export default defineConfig({
  testDir: 'e2e',
  outputDir: `test-results/${port}`,
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    launchOptions: { executablePath: chromiumPath() },
  },
  webServer: {
    command: `node bin/photo-handover-lock.mjs ${process.env.E2E_SITE ?? 'dist/web'}`,
    url: baseURL,
    env: { PORT: port },
  },
});
