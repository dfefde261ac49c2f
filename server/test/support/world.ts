import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, beforeEach, describe } from 'node:test';
import { Client } from 'pg';
import { openDatabase } from '../../src/database/open';
import type { Database } from '../../src/database/schema';
import { Clock } from './clock';
import { APP, FakeAppStore } from './fakeAppStore';
import { FakePlay, PLAY } from './fakePlay';
import { eventually, serve, type Asked, type Fault, type Reply } from './loopback';
import { startServer, type ServerProcess } from './serverProcess';
import { mintChain } from './signing';

const POSTGRES_URL = process.env.TEST_DATABASE_URL;

async function administer(statement: string) {
  const client = new Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Real server processes on a fresh database, behind a load balancer, with both stores faked. */
export class World {
  readonly clock = new Clock();
  readonly play = new FakePlay(this.clock);
  apple!: FakeAppStore;
  db!: Database;
  /** The load balancer, which takes the processes in turn. */
  origin = '';
  servers: ServerProcess[] = [];
  /** Stands between the devices and the servers. */
  networkFault?: (asked: Asked) => Fault | undefined;
  private settings: NodeJS.ProcessEnv = {};
  private turn = 0;
  private readonly cleanUps: (() => unknown)[] = [];

  constructor(readonly isPostgres: boolean) {}

  async open() {
    const folder = mkdtempSync(join(tmpdir(), 'handover-server-'));
    const file = (name: string, contents: string | Buffer) => {
      writeFileSync(join(folder, name), contents);
      return join(folder, name);
    };
    const stores = await serve((asked) => {
      if (asked.url.pathname === '/ocsp') return { status: 503 };
      return (asked.url.pathname.includes('.apple.com/') ? this.apple : this.play).answer(asked);
    });
    const balancer = await serve((asked) => {
      const fault = this.networkFault?.(asked);
      return fault ? fault(() => this.forward(asked)) : this.forward(asked);
    });
    this.cleanUps.push(() => rmSync(folder, { recursive: true }), stores.close, balancer.close);
    this.origin = balancer.origin;
    this.apple = new FakeAppStore(this.clock, await mintChain(`${stores.origin}/ocsp`));

    const location = this.isPostgres
      ? { url: await this.createPostgresDatabase() }
      : { file: join(folder, 'test.db') };
    const appleKey = this.apple.apiKey.privateKey.export({ type: 'pkcs8', format: 'pem' });
    this.settings = {
      DATABASE_URL: location.url,
      SQLITE_FILE: location.file,
      LOG_LEVEL: 'debug',
      RATE_LIMIT_PER_MINUTE: '1000000',
      STORE_FAKE_ORIGIN: stores.origin,
      STORE_TIMEOUT_MS: '30000',
      APPLE_BUNDLE_ID: APP.bundleId,
      APPLE_APP_ID: String(APP.appAppleId),
      APPLE_ISSUER_ID: 'issuer',
      APPLE_KEY_ID: 'key',
      APPLE_PRIVATE_KEY_FILE: file('key.p8', appleKey),
      APPLE_ROOT_CERTIFICATE_FILE: file('root.pem', this.apple.chain.rootPem),
      APPLE_ONLINE_CHECKS: 'false',
      GOOGLE_PACKAGE_NAME: PLAY.packageName,
      GOOGLE_SERVICE_ACCOUNT_FILE: file('account.json', JSON.stringify(this.play.serviceAccount)),
      GOOGLE_PUSH_AUDIENCE: PLAY.audience,
      GOOGLE_PUSH_EMAIL: PLAY.pushEmail,
    };
    await this.restart();
    this.db = await openDatabase(location, () => undefined);
    this.cleanUps.push(() => this.db.destroy());
  }

  private async createPostgresDatabase() {
    const name = `test_${randomUUID().replaceAll('-', '')}`;
    await administer(`create database ${name}`);
    this.cleanUps.push(() => administer(`drop database ${name} with (force)`));
    return Object.assign(new URL(POSTGRES_URL ?? ''), { pathname: name }).href;
  }

  private async forward({ method, url, headers, body }: Asked): Promise<Reply> {
    this.turn += 1;
    const server = this.servers[this.turn % this.servers.length];
    const passed = Object.entries(headers).filter(([name]) => /^(auth|content-type)/.test(name));
    try {
      const response = await fetch(`${server?.origin}${url.pathname}${url.search}`, {
        method,
        headers: Object.fromEntries(passed) as Record<string, string>,
        body: body || undefined,
      });
      return { status: response.status, body: await response.text() };
    } catch {
      return { status: 502 };
    }
  }

  /** One more process on the same database. The caller stops it. */
  startServer(change: NodeJS.ProcessEnv = {}) {
    const TEST_CLOCK_OFFSET_MS = String(this.clock.offsetMs);
    return startServer({ ...this.settings, TEST_CLOCK_OFFSET_MS, ...change });
  }

  /** Sends every request to a process with other settings for the length of `work`. */
  async withSettings(change: NodeJS.ProcessEnv, work: (server: ServerProcess) => Promise<void>) {
    const usual = this.servers;
    const server = await this.startServer(change);
    this.servers = [server];
    await work(server).finally(() => {
      this.servers = usual;
      return server.stop();
    });
  }

  async kill() {
    await Promise.all(this.servers.map((server) => server.stop()));
  }

  /** On PostgreSQL two processes start at once, so the first start also races the migrations. */
  async restart() {
    await this.kill();
    const length = this.isPostgres ? 2 : 1;
    this.servers = await Promise.all(Array.from({ length }, () => this.startServer()));
  }

  async advance(ms: number) {
    this.clock.offsetMs += ms;
    await Promise.all(this.servers.map((server) => server.setClock(this.clock.offsetMs)));
  }

  async emptyDatabase() {
    for (const table of ['purchases', 'users', 'notifications'] as const) {
      await this.db.deleteFrom(table).execute();
    }
  }

  /** Resolves to a function that puts the users and purchases back as they are now. */
  async backUp() {
    // A follow-up left by an earlier test would write while the tables are copied or put back.
    const followUps = this.db.selectFrom('jobs').select('id').where('id', 'like', 'followUp:%');
    await eventually('the follow-ups finish', async () => !(await followUps.executeTakeFirst()));
    const tables = ['users', 'purchases', 'locators', 'snapshots', 'ownerships'] as const;
    const copies = await Promise.all(
      tables.map((it) => this.db.selectFrom(it).selectAll().execute()),
    );
    return async () => {
      await this.emptyDatabase();
      for (const [index, table] of tables.entries()) {
        for (const row of copies[index] ?? [])
          await this.db.insertInto(table).values(row).execute();
      }
    };
  }

  async close() {
    await this.kill();
    for (const cleanUp of this.cleanUps.reverse()) await cleanUp();
    for (const server of this.servers) assert.doesNotMatch(server.output(), /Blocked a connection/);
  }
}

/** Declares the same tests on SQLite and, when TEST_DATABASE_URL is set, on PostgreSQL. */
export function describeOnEachDatabase(title: string, declare: (world: World) => void) {
  for (const isPostgres of POSTGRES_URL ? [false, true] : [false]) {
    describe(`${title} (${isPostgres ? 'PostgreSQL, two processes' : 'SQLite'})`, () => {
      const world = new World(isPostgres);
      before(() => world.open());
      beforeEach(() => void (world.networkFault = undefined));
      after(() => world.close());
      declare(world);
    });
  }
}
