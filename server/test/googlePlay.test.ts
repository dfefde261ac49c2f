import assert from 'node:assert/strict';
import { generateKeyPairSync } from 'node:crypto';
import { it } from 'node:test';
import { DAY_MS, HOUR_MS } from '../src/time';
import { assertRefused, notify, postToGoogle, registerUser } from './support/api';
import { PERIOD_MS } from './support/fakeAppStore';
import { pushOf, type PlayOptions } from './support/fakePlay';
import { eventually, failWith, holdOneReply } from './support/loopback';
import { describeOnEachDatabase } from './support/world';

describeOnEachDatabase('Google Play', (world) => {
  async function buy(productId: string, options?: PlayOptions) {
    const user = await registerUser(world);
    const purchase = world.play.sell(productId, options);
    return { user, purchase, id: await user.submit(purchase.proof()) };
  }

  it('grants a trial, marks a test purchase and maps the lower-case product id', async () => {
    const { user, purchase, id } = await buy('noads_monthly', { isTrial: true, isTest: true });
    assert.deepEqual((await user.read()).active, {
      no_ads: {
        purchaseId: id,
        productId: 'noAds_monthly',
        expirationDate: new Date(purchase.expiresAt).toISOString(),
        periodType: 'TRIAL',
        willRenew: true,
        isSandbox: true,
      },
    });
  });

  it('believes Play about the product, not the device', async () => {
    const user = await registerUser(world);
    const purchaseToken = world.play.sell('noads_monthly').key;
    await user.submit({ store: 'google', productId: 'plus_yearly', purchaseToken });
    assert.deepEqual(Object.keys((await user.read()).active), ['no_ads']);
  });

  it('follows each subscription state', async () => {
    const { user, purchase, id } = await buy('plus_monthly');
    for (const [state, status] of [
      ['CANCELED', 'active'],
      ['IN_GRACE_PERIOD', 'active'],
      ['ON_HOLD', 'suspended'],
      ['ACTIVE', 'active'],
      ['PAUSED', 'suspended'],
      ['EXPIRED', 'ended'],
    ] as const) {
      purchase.state = state;
      await notify(world, purchase.notification());
      assert.equal(await user.plusStatus(id), status, state);
    }
  });

  for (const productId of ['plus_yearly', 'plus_lifetime']) {
    it(`grants and acknowledges ${productId} only once it is paid for`, async () => {
      const { user, purchase, id } = await buy(productId, { isPending: true });
      assert.equal(await user.plusStatus(id), 'unknown');
      const jobs = await world.db.selectFrom('jobs').select('id').execute();
      assert.ok(!jobs.some((job) => job.id.includes(id)));

      purchase.state = 'ACTIVE';
      await notify(world, purchase.notification());
      assert.equal(await user.plusStatus(id), 'active');
      await eventually('the acknowledgement', () => purchase.isAcknowledged);
      assert.equal(purchase.acknowledgements, 1);
    });
  }

  it('retires a replaced token for every id that shares it, even one that restores later', async () => {
    const { user, purchase } = await buy('noads_monthly');
    const upgrade = world.play.sell('plus_monthly', { replaces: purchase });
    await notify(world, upgrade.notification());
    const latecomer = await registerUser(world);
    await latecomer.submit(purchase.proof());
    for (const holder of [user, latecomer]) {
      assert.deepEqual(Object.keys((await holder.read()).active), ['plus']);
    }
  });

  it('leaves the old plan running while its replacement is unpaid', async () => {
    const { user, purchase } = await buy('noads_monthly');
    await user.submit(
      world.play.sell('plus_monthly', { replaces: purchase, isPending: true }).proof(),
    );
    assert.deepEqual(Object.keys((await user.read()).active), ['no_ads']);
  });

  it('keeps Plus through a deferred downgrade, and ends it afterwards', async () => {
    const { user, purchase } = await buy('plus_monthly');
    const downgrade = world.play.sell('noads_monthly', { replaces: purchase, isDeferred: true });
    const id = await user.submit(downgrade.proof());
    const { active } = await user.read();
    assert.deepEqual(
      [active.plus?.purchaseId, active.plus?.willRenew, active.no_ads],
      [id, false, undefined],
    );

    await world.advance(PERIOD_MS + HOUR_MS);
    downgrade.renew();
    const { standing } = await user.read({ plus: id });
    assert.deepEqual([standing.plus.status, standing.no_ads.status], ['ended', 'active']);
  });

  it('withdraws access for a voided order, and only for that order', async () => {
    const { user, purchase, id } = await buy('plus_monthly');
    await notify(world, purchase.voidedNotification());
    assert.equal(await user.plusStatus(id), 'suspended');
    purchase.renew();
    await notify(world, purchase.notification());
    assert.equal(await user.plusStatus(id), 'active');
  });

  it('finds voided purchases in its daily poll', async () => {
    const lifetime = await buy('plus_lifetime');
    const yearly = await buy('plus_yearly');
    world.play.voided.push(lifetime.purchase, yearly.purchase);
    await world.advance(DAY_MS + HOUR_MS);
    await eventually(
      'the second page',
      async () => (await yearly.user.plusStatus()) === 'suspended',
    );
    assert.equal(await lifetime.user.plusStatus(lifetime.id), 'ended');
  });

  it('does not let a slow lookup overwrite a later one', async () => {
    const { user, purchase } = await buy('plus_monthly');
    await eventually('the acknowledgement', () => purchase.isAcknowledged);
    const slow = holdOneReply();
    purchase.fault = slow.fault;
    purchase.state = 'ON_HOLD';
    const first = notify(world, purchase.notification());
    await slow.arrived;
    purchase.renew();
    await notify(world, purchase.notification());
    slow.release();
    await first;
    assert.equal(await user.plusStatus(), 'active');
  });

  it('asks for a notification again if Play is down, and takes it only once', async () => {
    const { purchase } = await buy('plus_monthly');
    const notification = purchase.notification();
    purchase.fault = failWith(500);
    assertRefused(await postToGoogle(world, notification), 503, 'store_unavailable', /HTTP 500/);
    purchase.fault = undefined;
    assert.equal((await notify(world, notification)).isNew, true);
    assert.equal((await notify(world, notification)).isNew, false);
  });

  it('acknowledges a test notification, and one about a token that Play has dropped', async () => {
    assert.equal(
      (await notify(world, pushOf({ testNotification: { version: '1.0' } }))).type,
      'other',
    );
    const purchase = world.play.sell('plus_monthly');
    purchase.fault = failWith(410);
    assert.equal((await notify(world, purchase.notification())).isNew, true);
  });

  it('refuses a push from anyone but our own Pub/Sub account', async () => {
    const notification = world.play.sell('plus_monthly').notification();
    const strangerKey = generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey;
    for (const authorization of [
      '',
      'Bearer nonsense',
      world.play.pushAuthorization({}, strangerKey),
      world.play.pushAuthorization({ email: 'someone@else.example' }),
      world.play.pushAuthorization({ email_verified: false }),
      world.play.pushAuthorization({ aud: 'https://else.example' }),
      world.play.pushAuthorization({ iss: 'https://else.example' }),
      world.play.pushAuthorization({ iat: 1000, exp: 2000 }),
    ]) {
      const answer = await postToGoogle(world, notification, authorization);
      assertRefused(answer, 401, 'untrusted_sender', /not from our Pub\/Sub account/);
    }
  });

  it("refuses another app's purchase and notification", async () => {
    const user = await registerUser(world);
    const proof = { store: 'google', productId: 'plus_yearly', purchaseToken: 'foreign' } as const;
    assertRefused(await user.trySubmit(proof), 422, 'invalid_proof', /for this app/);
    const push = pushOf({ packageName: 'com.example.other' });
    assertRefused(await postToGoogle(world, push), 422, 'wrong_app', /another app/);
  });
});
