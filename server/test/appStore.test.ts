import assert from 'node:assert/strict';
import { it } from 'node:test';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../src/time';
import { assertRefused, notify, postToApple, registerUser } from './support/api';
import { PERIOD_MS, type AppleOptions } from './support/fakeAppStore';
import { eventually, failWith } from './support/loopback';
import { mintChain, tamper } from './support/signing';
import { describeOnEachDatabase } from './support/world';

const iso = (time = 0) => new Date(time).toISOString();

describeOnEachDatabase('App Store', (world) => {
  async function buy(productId: string, options?: AppleOptions) {
    const user = await registerUser(world);
    const purchase = world.apple.sell(productId, options);
    return { user, purchase, id: await user.submit(purchase.proof()) };
  }

  it('runs a trial into a paid renewal, without a lookup on any read', async () => {
    const { user, purchase, id } = await buy('plus_monthly', { isTrial: true });
    const terms = { purchaseId: id, productId: 'plus_monthly', willRenew: true, isSandbox: false };
    assert.deepEqual((await user.read()).active, {
      plus: { ...terms, periodType: 'TRIAL', expirationDate: iso(purchase.newest.expiresDate) },
    });

    await world.advance(6.5 * DAY_MS);
    purchase.renew();
    await notify(world, purchase.notification('DID_RENEW'));
    assert.deepEqual((await user.read()).active, {
      plus: { ...terms, periodType: 'NORMAL', expirationDate: iso(purchase.newest.expiresDate) },
    });
    assert.equal(purchase.lookups, 1);
  });

  it('goes through grace and billing retry, and recovers', async () => {
    const { user, purchase, id } = await buy('plus_monthly');
    await world.advance(PERIOD_MS + HOUR_MS);
    purchase.failToRenew(6);
    await notify(world, purchase.notification('DID_FAIL_TO_RENEW'));
    const graceEnd = (purchase.newest.expiresDate ?? 0) + 6 * DAY_MS;
    assert.equal((await user.read()).active.plus?.expirationDate, iso(graceEnd));

    await world.advance(6 * DAY_MS);
    assert.equal(await user.plusStatus(id), 'suspended');

    purchase.renew();
    await notify(world, purchase.notification('DID_RENEW'));
    assert.equal(await user.plusStatus(id), 'active');
  });

  it('ends only for the remembered purchase, and asks the store every time', async () => {
    const { user, purchase, id } = await buy('plus_monthly');
    await world.advance(PERIOD_MS + HOUR_MS);
    await notify(world, purchase.notification('EXPIRED'));
    assert.equal(await user.plusStatus(), 'unknown');
    assert.equal(await user.plusStatus('another'), 'unknown');
    assert.deepEqual((await user.read({ plus: id })).standing.plus, {
      status: 'ended',
      purchaseId: id,
    });

    purchase.fault = failWith(500);
    assert.equal(await user.plusStatus(id), 'unknown');
  });

  it('upgrades at once', async () => {
    const { user, purchase } = await buy('noAds_monthly');
    assert.deepEqual(Object.keys((await user.read()).active), ['no_ads']);
    await world.advance(DAY_MS);
    purchase.upgrade('plus_monthly');
    await notify(world, purchase.notification('DID_CHANGE_RENEWAL_PREF'));
    assert.deepEqual(Object.keys((await user.read()).active), ['plus']);
  });

  it('downgrades at the end of the period, though the new plan is billed before it', async () => {
    const { user, purchase, id } = await buy('plus_monthly');
    purchase.nextProductId = 'noAds_monthly';
    await notify(world, purchase.notification('DID_CHANGE_RENEWAL_PREF'));
    assert.equal((await user.read()).active.plus?.willRenew, false);

    await world.advance(PERIOD_MS - 8 * HOUR_MS);
    purchase.renew();
    await notify(world, purchase.notification('DID_RENEW'));
    assert.equal(await user.plusStatus(id), 'active');

    await world.advance(9 * HOUR_MS);
    const { standing } = await user.read({ plus: id });
    assert.deepEqual([standing.plus.status, standing.no_ads.status], ['ended', 'active']);
  });

  for (const productId of ['plus_yearly', 'plus_lifetime']) {
    it(`follows a refund of ${productId} and its reversal`, async () => {
      const { user, purchase, id } = await buy(productId);
      const original = purchase.proof();
      purchase.refund();
      await notify(world, purchase.notification('REFUND'));
      await user.submit(original);
      assert.equal(await user.plusStatus(id), 'ended');

      purchase.reverseRefund();
      await notify(world, purchase.notification('REFUND_REVERSED'));
      assert.equal(await user.plusStatus(), 'active');
    });
  }

  it('gives a lifetime purchase no expiry, and finds its refund without a notification', async () => {
    const { user, purchase, id } = await buy('plus_lifetime');
    await world.advance(400 * DAY_MS);
    assert.equal((await user.read()).active.plus?.expirationDate, null);
    purchase.refund();
    await world.advance(8 * DAY_MS);
    assert.equal(await user.plusStatus(id), 'ended');
  });

  it('accepts a sandbox purchase and marks it', async () => {
    const { user, purchase } = await buy('plus_monthly', { isSandbox: true });
    await notify(world, purchase.notification('SUBSCRIBED'));
    assert.equal((await user.read()).active.plus?.isSandbox, true);
    assert.equal(purchase.lookups, 1);
  });

  it('credits the buyer from a notification alone', async () => {
    const user = await registerUser(world);
    const purchase = world.apple.sell('plus_yearly', { buyerId: user.id.toUpperCase() });
    await notify(world, purchase.notification('SUBSCRIBED'));
    assert.equal(await user.plusStatus(), 'active');
  });

  it('records an unknown type, and a repeat only once, without changing access', async () => {
    const { user, purchase } = await buy('plus_yearly');
    const before = await user.read();
    const notification = purchase.notification('SOMETHING_NEW');
    assert.deepEqual(await notify(world, notification), { type: 'SOMETHING_NEW', isNew: true });
    assert.deepEqual(await notify(world, notification), { type: 'SOMETHING_NEW', isNew: false });
    assert.deepEqual(await user.read(), before);
  });

  it('grants on the signature while the API is down, and looks up later', async () => {
    const user = await registerUser(world);
    const purchase = world.apple.sell('plus_lifetime');
    const proof = purchase.proof();
    purchase.refund();
    purchase.fault = failWith(503);
    await user.submit(proof);
    assert.equal(await user.plusStatus(), 'active');

    purchase.fault = undefined;
    await world.advance(2 * MINUTE_MS);
    const isRevoked = async () => {
      const rows = await world.db.selectFrom('snapshots').select('body').execute();
      return rows.some(
        ({ body }) => body.includes(purchase.key) && body.includes('revocationDate'),
      );
    };
    await eventually('the follow-up finds the refund', isRevoked);
    assert.equal(await user.plusStatus(), 'unknown');
  });

  it("waits out Apple's Retry-After", async () => {
    const { user, purchase, id } = await buy('plus_monthly');
    await world.advance(PERIOD_MS + HOUR_MS);
    const retryAfter = String(world.clock.now() + 5 * MINUTE_MS);
    purchase.fault = failWith(429, { errorCode: 4290000 }, { 'retry-after': retryAfter });
    for (let read = 0; read < 6; read += 1) assert.equal(await user.plusStatus(id), 'unknown');
    assert.equal(purchase.lookups, 1 + world.servers.length);

    purchase.fault = undefined;
    await world.advance(6 * MINUTE_MS);
    assert.equal(await user.plusStatus(id), 'ended');
  });

  it('refuses a forged chain, wherever it appears', async () => {
    const user = await registerUser(world);
    const forger = await mintChain(`${world.origin}/ocsp`);
    const purchase = world.apple.sell('plus_lifetime', { buyerId: user.id });
    const signedTransactionInfo = purchase.signTransaction({}, undefined, forger);
    const nested = purchase.notification('ONE_TIME_CHARGE', undefined, { signedTransactionInfo });
    for (const answer of [
      await user.trySubmit(purchase.proof({}, undefined, forger)),
      await postToApple(world, nested),
      await postToApple(world, { signedPayload: forger.sign({ notificationType: 'TEST' }) }),
    ]) {
      assertRefused(answer, 422, 'invalid_proof', /not signed by the App Store/);
    }
    assert.deepEqual((await user.read()).purchaseIds, []);
  });

  it('refuses an altered transaction, and Xcode and local-testing ones', async () => {
    const user = await registerUser(world);
    const purchase = world.apple.sell('noAds_monthly');
    const submit = (signedTransaction: string) =>
      user.trySubmit({ store: 'apple', signedTransaction });
    const altered = tamper(purchase.signTransaction(), { productId: 'plus_lifetime' });
    assertRefused(await submit(altered), 422, 'invalid_proof', /not signed/);

    for (const environment of ['Xcode', 'LocalTesting']) {
      const signed = purchase.signTransaction({ environment });
      const unsigned = `${Buffer.from('{"alg":"none"}').toString('base64url')}.${signed.split('.')[1]}.`;
      assertRefused(await submit(unsigned), 422, 'invalid_proof', /not signed/);
      assertRefused(await submit(signed), 422, 'invalid_proof', /Only Production and Sandbox/);
    }
  });

  it("refuses another app's purchase, notification and renewal info", async () => {
    const user = await registerUser(world);
    for (const isSandbox of [false, true]) {
      const purchase = world.apple.sell('plus_yearly', { isSandbox });
      const change = { bundleId: 'com.example.other' };
      assertRefused(await user.trySubmit(purchase.proof(change)), 422, 'wrong_app', /another app/);
      const notification = purchase.notification('SUBSCRIBED', undefined, change);
      assertRefused(await postToApple(world, notification), 422, 'wrong_app', /another app/);
    }
    const { signedRenewalInfo } = world.apple.sell('plus_yearly').describe();
    const mixed = world.apple
      .sell('plus_yearly')
      .notification('DID_RENEW', undefined, { signedRenewalInfo });
    assertRefused(await postToApple(world, mixed), 422, 'invalid_proof', /another purchase/);
  });
});
