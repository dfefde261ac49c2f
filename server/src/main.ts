import { join } from 'node:path';
import closeWithGrace from 'close-with-grace';
import { storeIds } from '../../contract/stores';
import { ConfigError, readConfig, requiredSettings } from './config';
import { openDatabase } from './database/open';
import { createApp } from './http/app';
import { startWorker } from './jobs/worker';
import { createLogger } from './logger';
import { createServices } from './services';
import { storeNames } from './stores/stores';

const SHUTDOWN_LIMIT_MS = 20_000;

const reasonOf = (error: unknown) =>
  error instanceof AggregateError ? error.errors.join('; ') : String(error);

async function main() {
  const config = readConfig(process.env);
  const logger = createLogger(config.LOG_LEVEL);

  const { DATABASE_URL: url, SQLITE_FILE: file = join(__dirname, '../data/server.db') } = config;
  const db = await openDatabase(url ? { url } : { file }, (err) => {
    logger.warn({ err }, 'database connection lost');
  }).catch((error: unknown) => {
    const source = url ? 'DATABASE_URL' : `SQLITE_FILE (${file})`;
    throw new ConfigError(`The database at ${source} cannot be used. ${reasonOf(error)}`);
  });
  logger.info(`Database: ${url ? 'PostgreSQL' : `SQLite at ${file}`}`);

  for (const store of storeIds) {
    const settings = requiredSettings[store].join(', ');
    if (config[store]) logger.info(`${storeNames[store]} is on`);
    else logger.warn(`${storeNames[store]} is off. To turn it on, set ${settings}`);
  }

  const services = createServices(config, db, logger);
  const app = await createApp(config, services, logger);
  const stopWorker = await startWorker(db, services, logger);

  closeWithGrace({ delay: SHUTDOWN_LIMIT_MS, logger }, async ({ err, signal }) => {
    if (err) logger.error({ err }, 'Stopping after an unexpected error');
    else logger.info({ signal }, 'Stopping once the requests in hand are answered');
    // A kept-alive connection that was busy when closing began would otherwise stay open.
    setInterval(() => app.server.closeIdleConnections(), 100).unref();
    await Promise.all([app.close(), stopWorker()]);
    await db.destroy();
  });

  await app.listen({ host: config.HOST, port: config.PORT }).catch((error: unknown) => {
    throw new ConfigError(`HOST and PORT cannot be used. ${reasonOf(error)}`);
  });
}

main().catch((error: unknown) => {
  console.error(error instanceof ConfigError ? error.message : error);
  process.exit(1);
});
