import assert from 'node:assert/strict';
import { it } from 'node:test';
import fc from 'fast-check';
import { purchaseIdOf } from '../src/purchases/model';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../src/time';
import { notify, postToApple, postToGoogle, registerUser } from './support/api';
import type { ApplePurchase } from './support/fakeAppStore';
import type { PlayPurchase } from './support/fakePlay';
import { eventually, failWith } from './support/loopback';
import { describeOnEachDatabase } from './support/world';

const runs = { seed: 20270106, numRuns: Number(process.env.PROPERTY_RUNS ?? 12) };

/** Each changes the purchase in the store, and returns the notification that follows. */
const appleEvents: Record<string, (purchase: ApplePurchase) => object> = {
  renew: (it) => (it.renew(), it.notification('DID_RENEW')),
  toggleRenewal: (it) => (
    (it.willRenew = !it.willRenew),
    it.notification('DID_CHANGE_RENEWAL_STATUS')
  ),
  downgrade: (it) => (
    (it.nextProductId = 'noAds_monthly'),
    it.notification('DID_CHANGE_RENEWAL_PREF')
  ),
  upgrade: (it) => (it.upgrade('plus_yearly'), it.notification('DID_CHANGE_RENEWAL_PREF')),
  grace: (it) => (it.failToRenew(16), it.notification('DID_FAIL_TO_RENEW')),
  billingRetry: (it) => (it.failToRenew(), it.notification('DID_FAIL_TO_RENEW')),
  refund: (it) => (it.refund(), it.notification('REFUND')),
  refundFirst: (it) => (it.refund(it.periods[0]), it.notification('REFUND', it.periods[0])),
  reverseRefund: (it) => (it.reverseRefund(), it.notification('REFUND_REVERSED')),
  other: (it) => it.notification('CONSUMPTION_REQUEST'),
};

const playEvents = ['renew', 'void', 'replace', 'CANCELED', 'ON_HOLD', 'EXPIRED'] as const;

/** A history, and an order of delivery in which each of its notifications comes once or more. */
const historyOf = <Step>(step: fc.Arbitrary<Step>) =>
  fc.array(step, { minLength: 3, maxLength: 7 }).chain((steps) => {
    const indexes = [...Array(steps.length + 1).keys()];
    const order = fc.array(fc.constantFrom(...indexes), { maxLength: 5 }).chain((repeats) => {
      const all = [...indexes, ...repeats];
      return fc.shuffledSubarray(all, { minLength: all.length });
    });
    return fc.record({ steps: fc.constant(steps), order, atOnce: fc.integer({ min: 1, max: 4 }) });
  });

describeOnEachDatabase('Notification delivery', (world) => {
  async function deliver(notifications: object[], order: number[], atOnce: number) {
    for (let start = 0; start < order.length; start += atOnce) {
      const batch = order.slice(start, start + atOnce);
      await Promise.all(batch.map((index) => notify(world, notifications[index] ?? {})));
    }
  }

  it('gives the same App Store entitlement in any order, any number of times', async () => {
    const step = fc.record({
      event: fc.constantFrom(...Object.keys(appleEvents)),
      daysLater: fc.constantFrom(0, 1, 31),
    });
    const property = fc.asyncProperty(historyOf(step), async ({ steps, order, atOnce }) => {
      const user = await registerUser(world);
      const purchase = world.apple.sell('plus_monthly', { buyerId: user.id });
      // With lookups failing, the notifications are all that the server has to go on.
      purchase.fault = failWith(500);
      const notifications: object[] = [purchase.notification('SUBSCRIBED')];
      for (const { event, daysLater } of steps) {
        await world.advance(daysLater * DAY_MS + HOUR_MS);
        notifications.push(appleEvents[event]?.(purchase) ?? {});
      }
      const outcomeOf = async (sequence: number[], width: number) => {
        await world.db.deleteFrom('purchases').execute();
        await world.db.deleteFrom('notifications').execute();
        await deliver(notifications, sequence, width);
        const stored = await world.db.selectFrom('purchases').select('terms').execute();
        return { stored, answer: await user.read() };
      };

      const inOrder = await outcomeOf([...notifications.keys()], 1);
      assert.deepEqual(await outcomeOf(order, atOnce), inOrder);
      const { productId } = purchase.newest;
      const active = inOrder.answer.active[productId.startsWith('plus') ? 'plus' : 'no_ads'];
      assert.equal(active?.productId, [1, 4].includes(purchase.status) ? productId : undefined);
    });
    await fc.assert(property, runs);
  });

  it('gives the same Play entitlement in any order, any number of times', async () => {
    const history = historyOf(fc.constantFrom(...playEvents));
    const property = fc.asyncProperty(history, async ({ steps, order, atOnce }) => {
      const user = await registerUser(world);
      const sell = (productId: string, replaces?: PlayPurchase) =>
        Object.assign(
          world.play.sell(productId, { replaces, buyerId: replaces ? undefined : user.id }),
          {
            isAcknowledged: true,
          },
        );
      let purchase = sell('plus_monthly');
      const notifications = [purchase.notification()];
      await notify(world, notifications[0] ?? {});
      for (const event of steps) {
        const other = purchase.productId === 'plus_monthly' ? 'noads_monthly' : 'plus_monthly';
        if (event === 'replace') purchase = sell(other, purchase);
        else if (event === 'renew') purchase.renew();
        else if (event !== 'void') purchase.state = event;
        const notification =
          event === 'void' ? purchase.voidedNotification() : purchase.notification();
        notifications.push(notification);
        await notify(world, notification);
      }
      const read = async () => {
        const { purchaseIds, ...answer } = await user.read();
        return { ...answer, purchaseIds: purchaseIds.sort() };
      };
      const asItHappened = await read();

      await world.db.deleteFrom('purchases').execute();
      await world.db.deleteFrom('notifications').execute();
      await deliver(notifications, order, atOnce);
      assert.deepEqual(await read(), asItHappened);
    });
    await fc.assert(property, runs);
  });

  it('loses no acknowledged notification when it is killed mid-stream', async () => {
    const user = await registerUser(world);
    const stream = Array.from({ length: 80 }, (_, index) => {
      const isApple = index % 2 === 0;
      const purchase = (isApple ? world.apple : world.play).sell('plus_yearly', {
        buyerId: user.id,
      });
      const body = purchase.notification('SUBSCRIBED');
      const store = isApple ? 'apple' : 'google';
      return {
        id: purchaseIdOf({ store, key: purchase.key, isAppleSandbox: false }),
        post: () => (isApple ? postToApple : postToGoogle)(world, body),
        isAcknowledged: false,
      };
    });
    const waiting = [...stream];
    let acknowledged = 0;
    async function send() {
      for (let next = waiting.shift(); next; next = waiting.shift()) {
        next.isAcknowledged = (await next.post()).status === 200;
        if (next.isAcknowledged && ++acknowledged === 30) await world.kill();
      }
    }
    await Promise.all(Array.from({ length: 8 }, send));
    assert.ok(acknowledged >= 30 && acknowledged < stream.length, `${acknowledged} acknowledged`);

    await world.restart();
    const { purchaseIds } = await user.read();
    const lost = stream.filter(
      ({ id, isAcknowledged }) => isAcknowledged && !purchaseIds.includes(id),
    );
    assert.deepEqual(lost, []);

    // The stores repeat the rest. One that was cut off must not pass for a repeat.
    await Promise.all(stream.filter((it) => !it.isAcknowledged).map(({ post }) => post()));
    assert.equal((await user.read()).purchaseIds.length, stream.length);
  });

  it('retries a Play acknowledgement across a crash', async () => {
    await world.db.deleteFrom('jobs').execute();
    const purchase = world.play.sell('plus_lifetime');
    purchase.acknowledgeFault = failWith(503);
    await (await registerUser(world)).submit(purchase.proof());
    await eventually('the first attempt', () => purchase.acknowledgements === 1);

    await world.restart();
    purchase.acknowledgeFault = undefined;
    await world.advance(2 * MINUTE_MS);
    await eventually('the second attempt', () => purchase.isAcknowledged);
    assert.equal(purchase.acknowledgements, 2);
  });
});
