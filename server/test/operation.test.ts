import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, it } from 'node:test';
import { sql } from 'kysely';
import { paths } from '../../contract/api';
import { readConfig, requiredSettings } from '../src/config';
import { HOUR_MS } from '../src/time';
import { assertRefused, call, registerUser } from './support/api';
import { Device } from './support/device';
import { PERIOD_MS } from './support/fakeAppStore';
import { eventually, holdOneReply, neverAnswer, serve } from './support/loopback';
import { startServer } from './support/serverProcess';
import { describeOnEachDatabase } from './support/world';

describe('Configuration', () => {
  it('needs no settings, and treats an empty one as unset', () => {
    const { HOST, PORT, apple, google } = readConfig({ PORT: '', APPLE_KEY_ID: '' });
    assert.deepEqual([HOST, PORT, apple, google], ['127.0.0.1', 8787, undefined, undefined]);
  });

  it('names every bad setting at once, without its value', () => {
    const settings = {
      PORT: 'eighty',
      DATABASE_URL: 'mysql://me:hunter2@db',
      STORE_FAKE_ORIGIN: 'http://elsewhere.example',
      APPLE_PRIVATE_KEY_FILE: __filename,
      GOOGLE_SERVICE_ACCOUNT_FILE: '/missing.json',
    };
    assert.throws(
      () => readConfig(settings),
      ({ message }: Error) => {
        assert.match(message, /PORT must be a whole number from 0 to 65535/);
        assert.match(message, /DATABASE_URL must start with postgres:/);
        assert.match(message, /STORE_FAKE_ORIGIN must look like/);
        assert.match(message, /APPLE_BUNDLE_ID is not set/);
        assert.match(message, /APPLE_PRIVATE_KEY_FILE must name a readable .p8 key file/);
        assert.match(message, /GOOGLE_SERVICE_ACCOUNT_FILE must name a readable service account/);
        return !message.includes('hunter2');
      },
    );
  });

  it('exits with the cause when a setting, the database or the port is unusable', async (t) => {
    const folder = mkdtempSync(join(tmpdir(), 'handover-server-'));
    const occupant = await serve(() => ({ status: 200 }));
    t.after(() => (occupant.close(), rmSync(folder, { recursive: true })));
    const taken = { PORT: new URL(occupant.origin).port, SQLITE_FILE: join(folder, 'a.db') };
    await Promise.all([
      assert.rejects(startServer({ LOG_LEVEL: 'loud' }), /Exit code 1\n.*\n {2}LOG_LEVEL must be/),
      assert.rejects(
        startServer({ SQLITE_FILE: folder }),
        /Exit code 1\nThe database at SQLITE_FILE/,
      ),
      assert.rejects(startServer(taken), /HOST and PORT cannot be used.*EADDRINUSE/),
    ]);
  });
});

describeOnEachDatabase('Operation', (world) => {
  it('runs without store credentials, says which stores are off, and lets nobody pay', async () => {
    const unset = Object.values(requiredSettings).flatMap((names) =>
      names.map((name) => [name, '']),
    );
    await world.withSettings(Object.fromEntries(unset), async (server) => {
      assert.match(server.output(), /App Store is off.*APPLE_BUNDLE_ID[^]*Google Play is off/);
      const { body } = await call(world.origin, 'GET', paths.health);
      assert.deepEqual(body.stores, { apple: 'off', google: 'off' });
      const answer = await (
        await registerUser(world)
      ).trySubmit(world.apple.sell('plus_yearly').proof());
      assertRefused(answer, 503, 'store_off', /no App Store credentials/);

      const device = new Device(world);
      await assert.rejects(device.service.purchase('plus_yearly'), /no credentials/);
      assert.deepEqual(device.storeFront.purchases, []);
    });
  });

  it('limits the rate of each client, as named by a trusted proxy', async () => {
    const settings = { RATE_LIMIT_PER_MINUTE: '2', TRUSTED_PROXIES: '127.0.0.1' };
    await world.withSettings(settings, async ({ origin }) => {
      const get = (path: string) => call(origin, 'GET', path);
      await get(paths.offerings);
      await get(paths.offerings);
      const refusal = await get(paths.offerings);
      assertRefused(refusal, 429, 'rate_limited', /retry in/);
      assert.ok(Number(refusal.headers.get('retry-after')) > 0);
      assert.equal((await get(paths.health)).status, 200);
      const headers = { 'x-forwarded-for': '192.0.2.1' };
      assert.equal((await fetch(origin + paths.offerings, { headers })).status, 200);
    });
  });

  it('stops waiting for a store that never answers', async () => {
    const user = await registerUser(world);
    const apple = world.apple.sell('plus_monthly');
    const play = world.play.sell('plus_monthly');
    const id = await user.submit(apple.proof());
    await world.advance(PERIOD_MS + HOUR_MS);
    apple.fault = play.fault = neverAnswer;
    await world.withSettings({ STORE_TIMEOUT_MS: '200' }, async () => {
      assert.equal(await user.plusStatus(id), 'unknown');
      assertRefused(await user.trySubmit(play.proof()), 503, 'store_unavailable', /Google Play/);
    });
  });

  it('answers the request in hand before it stops', async () => {
    const user = await registerUser(world);
    const purchase = world.play.sell('plus_yearly');
    const slow = holdOneReply();
    purchase.fault = slow.fault;
    await world.withSettings({}, async (server) => {
      const submitted = user.submit(purchase.proof());
      await slow.arrived;
      const exited = server.stop('SIGTERM');
      await eventually('it begins to stop', () => server.output().includes('Stopping'));
      slow.release();
      await submitted;
      assert.equal(await exited, 0);
    });
    assert.equal(await user.plusStatus(), 'active');
  });

  it('lets a browser on another origin call it', async () => {
    const { headers } = await fetch(`${world.servers[0]?.origin}${paths.me}`, {
      method: 'OPTIONS',
      headers: {
        origin: 'http://localhost:3000',
        'access-control-request-method': 'DELETE',
        'access-control-request-headers': 'authorization',
      },
    });
    assert.equal(headers.get('access-control-allow-origin'), '*');
    assert.match(headers.get('access-control-allow-methods') ?? '', /DELETE/);
    assert.equal(headers.get('access-control-allow-headers'), 'authorization');
  });

  if (world.isPostgres) {
    it('carries on after PostgreSQL drops its connections', async () => {
      const user = await registerUser(world);
      await sql`select pg_terminate_backend(pid) from pg_stat_activity
        where datname = current_database() and pid <> pg_backend_pid()`.execute(world.db);
      for (const { origin } of world.servers) {
        const isHealthy = async () => (await call(origin, 'GET', paths.health)).status === 200;
        await eventually('it reconnects', isHealthy);
      }
      assert.equal(await user.plusStatus(), 'unknown');
    });
  }
});
