import type { Config } from './types';

export const config: Config = {
  backendUrl: String(import.meta.env.EXPO_PUBLIC_BACKEND_URL ?? ''),
  sentryDsn: String(import.meta.env.EXPO_PUBLIC_SENTRY_DSN ?? ''),
};
