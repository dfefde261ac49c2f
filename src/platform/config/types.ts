/** Set in `.env` and fixed when the app is built. An empty string means unset. */
export interface Config {
  backendUrl: string;
  sentryDsn: string;
}
