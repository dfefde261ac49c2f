export interface Monitoring {
  /** Does nothing without a DSN. */
  start(dsn: string): void;
  report(error: unknown): void;
}
