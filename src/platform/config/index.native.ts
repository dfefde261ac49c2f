import type { Config } from './types';

declare const process: { env: Partial<Record<string, string>> };

export const config: Config = {
  backendUrl: process.env.EXPO_PUBLIC_BACKEND_URL ?? '',
  sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN ?? '',
};
