import { pino, type Logger } from 'pino';

/** Libraries hang requests, rows and tokens on their errors, so only these fields are logged. */
function describeError(error: unknown) {
  if (!(error instanceof Error)) return { type: typeof error };
  return { type: error.constructor.name, message: error.message, stack: error.stack };
}

export const createLogger = (level: string): Logger =>
  pino({
    level,
    timestamp: pino.stdTimeFunctions.isoTime,
    formatters: { level: (label) => ({ level: label }) },
    serializers: { err: describeError },
  });
