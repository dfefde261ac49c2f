import { captureException, globalHandlersIntegration, init } from '@sentry/browser';
import { privateOptions } from './scrub';

export function connect(dsn: string): (error: unknown) => void {
  init({
    dsn,
    ...privateOptions,
    defaultIntegrations: false,
    integrations: [globalHandlersIntegration()],
  });
  return captureException;
}
