import assert from 'node:assert/strict';
import { generateKeyPairSync } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, it } from 'node:test';
import {
  Environment,
  ReceiptUtility,
  SignedDataVerifier,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { readConfig, type AppleConfig } from '../src/config';
import { AppleApiClient } from '../src/stores/apple/apiClient';
import { createAppStore } from '../src/stores/apple/appStore';
import { createVerifier } from '../src/stores/apple/verifier';
import { createNetwork } from '../src/stores/network';
import { serve } from './support/loopback';
import { signJwt } from './support/signing';

// Apple's test data, from tests/resources of app-store-server-library-node 3.1.0.
const folder = process.env.SHARED_FIXTURES;

if (folder) {
  describe("Apple's test vectors", () => {
    const file = (name: string) => readFileSync(join(folder, 'apple-vectors', name));
    const signed = (name: string) => file(`mock_signed_data/${name}`).toString();
    const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
    const config: AppleConfig = {
      APPLE_BUNDLE_ID: 'com.example',
      APPLE_APP_ID: 1234,
      APPLE_ISSUER_ID: 'issuer',
      APPLE_KEY_ID: 'key',
      APPLE_PRIVATE_KEY_FILE: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
      APPLE_ROOT_CERTIFICATE_FILE: file('certs/testCA.der'),
      APPLE_ONLINE_CHECKS: false,
    };
    const verify = createVerifier(config);
    const noNetwork = { ...createNetwork(readConfig({})), fetch: () => assert.fail('It fetched.') };
    const store = createAppStore(config, noNetwork);
    const library = (environment: Environment, bundleId = 'com.example') =>
      new SignedDataVerifier(
        [config.APPLE_ROOT_CERTIFICATE_FILE],
        false,
        environment,
        bundleId,
        1234,
      );

    it('verifies the signed transaction, renewal info and notification', async () => {
      const expected = { environment: 'Sandbox', signedDate: 1672956154000 };
      assert.deepEqual(
        await verify((it) => it.verifyAndDecodeTransaction(signed('transactionInfo'))),
        {
          ...expected,
          bundleId: 'com.example',
        },
      );
      assert.deepEqual(
        await verify((it) => it.verifyAndDecodeRenewalInfo(signed('renewalInfo'))),
        expected,
      );
      assert.deepEqual(await store.readNotification(signed('testNotification')), {
        notification: { id: 'apple:9ad56bd2-0bc6-42e0-af24-fd996d87a1e6', type: 'TEST' },
        observation: undefined,
      });
    });

    it('does not take those three for Production', async () => {
      const production = library(Environment.PRODUCTION);
      const error = { status: VerificationStatus.INVALID_ENVIRONMENT };
      await assert.rejects(production.verifyAndDecodeTransaction(signed('transactionInfo')), error);
      await assert.rejects(production.verifyAndDecodeRenewalInfo(signed('renewalInfo')), error);
      await assert.rejects(
        production.verifyAndDecodeNotification(signed('testNotification')),
        error,
      );
    });

    it('grants nothing for the signed transaction, which names no purchase', async () => {
      await assert.rejects(
        store.readTransaction(signed('transactionInfo')),
        /lacks originalTransactionId/,
      );
    });

    it('refuses another bundle, a missing chain and a legacy receipt', async () => {
      const otherApp = createAppStore({ ...config, APPLE_BUNDLE_ID: 'com.example.x' }, noNetwork);
      await assert.rejects(otherApp.readTransaction(signed('transactionInfo')), {
        code: 'wrong_app',
      });
      await assert.rejects(store.readNotification(signed('wrongBundleId')), { code: 'wrong_app' });
      await assert.rejects(
        store.readNotification(signed('missingX5CHeaderClaim')),
        /INVALID_CERTIFICATE/,
      );
      const legacy = signed('legacyTransaction');
      await assert.rejects(store.readTransaction(legacy), /VERIFICATION_FAILURE/);
      assert.equal(
        new ReceiptUtility().extractTransactionIdFromTransactionReceipt(legacy),
        '33993399',
      );
    });

    it("refuses the Xcode tokens that Apple's library lets through unchecked", async () => {
      const bundleId = 'com.example.naturelab.backyardbirds.example';
      const ours = createVerifier({ ...config, APPLE_BUNDLE_ID: bundleId });
      for (const [name, method, productId] of [
        ['transaction', 'verifyAndDecodeTransaction', 'pass.premium'],
        ['renewal-info', 'verifyAndDecodeRenewalInfo', 'pass.premium'],
        ['app-transaction', 'verifyAndDecodeAppTransaction', undefined],
      ] as const) {
        const token = file(`xcode/xcode-signed-${name}`).toString();
        const decoded = await library(Environment.XCODE, bundleId)[method](token);
        assert.equal(Reflect.get(decoded, 'productId'), productId);
        await assert.rejects(
          ours<object>((it) => it[method](token)),
          /INVALID_CERTIFICATE/,
        );
      }
    });

    it('refuses the local-testing models that the library decodes', async () => {
      const [transaction, notification] = [
        'verifyAndDecodeTransaction',
        'verifyAndDecodeNotification',
      ] as const;
      for (const [name, method, fields] of [
        ['Transaction', transaction, { productId: 'com.example.product' }],
        ['RenewalInfo', 'verifyAndDecodeRenewalInfo', { productId: 'com.example.product' }],
        [
          'TransactionWithRevocation',
          transaction,
          { revocationType: 'REFUND_PRORATED', revocationPercentage: 50000 },
        ],
        ['Notification', notification, { notificationType: 'SUBSCRIBED', subtype: 'INITIAL_BUY' }],
        [
          'SummaryNotification',
          notification,
          { notificationType: 'RENEWAL_EXTENSION', subtype: 'SUMMARY' },
        ],
        [
          'ConsumptionRequestNotification',
          notification,
          { notificationType: 'CONSUMPTION_REQUEST' },
        ],
        ['RescindConsentNotification', notification, { notificationType: 'RESCIND_CONSENT' }],
      ] as const) {
        const payload = JSON.parse(file(`models/signed${name}.json`).toString());
        const token = signJwt({ alg: 'ES256' }, payload, privateKey);
        const decoded = await library(Environment.LOCAL_TESTING)[method](token);
        assert.deepEqual({ ...decoded, ...fields }, decoded);
        await assert.rejects(
          verify<object>((it) => it[method](token)),
          { code: 'invalid_proof' },
        );
      }
    });

    it('reads the API bodies, and takes none of them for a verdict', async (t) => {
      let reply = {
        status: 200,
        body: file('models/getAllSubscriptionStatusesResponse.json').toString(),
      };
      const fake = await serve(() => reply);
      t.after(fake.close);
      const network = createNetwork(
        readConfig({ STORE_FAKE_ORIGIN: fake.origin, STORE_TIMEOUT_MS: '30000' }),
      );
      const api = new AppleApiClient(config, Environment.SANDBOX, network);
      const locator = {
        store: 'apple',
        key: '3749183',
        isSubscription: true,
        isAppleSandbox: true,
      } as const;
      const assertNoVerdict = () =>
        assert.rejects(createAppStore(config, network).lookUp(locator), {
          code: 'store_unavailable',
        });

      const { data } = await api.getAllSubscriptionStatuses(locator.key);
      const statuses = data?.map((group) => group.lastTransactions?.map(({ status }) => status));
      assert.deepEqual(statuses, [[1, 5], [2]]);
      await assertNoVerdict();

      for (const [name, status, apiError] of [
        ['apiTooManyRequestsException', 429, 4290000],
        ['transactionIdNotFoundError', 404, 4040010],
        ['apiException', 500, 5000000],
      ] as const) {
        reply = { status, body: file(`models/${name}.json`).toString() };
        await assert.rejects(api.getAllSubscriptionStatuses(locator.key), {
          httpStatusCode: status,
          apiError,
        });
        await assertNoVerdict();
      }
    });
  });
}
