// Xcode and Gradle run this before a release build, which has no demo store to fall back on.
import { existsSync } from 'node:fs';
import path from 'node:path';

const file = path.join(import.meta.dirname, '../.env');
if (existsSync(file)) process.loadEnvFile(file);

if (!process.env.EXPO_PUBLIC_BACKEND_URL?.startsWith('https://')) {
  console.error(
    'error: A release build needs an https:// address in EXPO_PUBLIC_BACKEND_URL. Set it in .env.',
  );
  process.exit(1);
}
