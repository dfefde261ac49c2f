import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import * as z from 'zod/mini';

export class ConfigError extends Error {}

const text = z.string('is not set');

function wholeNumber(min: number, max: number) {
  const message = `must be a whole number from ${min} to ${max}`;
  return z.pipe(
    z.coerce.number(message),
    z.int(message).check(z.gte(min, message), z.lte(max, message)),
  );
}

/** A path whose file is read and understood at start-up, rather than at the first purchase. */
function fileHolding<T>(description: string, read: (contents: Buffer) => T) {
  return z.pipe(
    text,
    z.transform((path, { issues }) => {
      try {
        return read(readFileSync(path));
      } catch {
        // The cause is left out: a parser's message can quote the key.
        issues.push({
          code: 'custom',
          input: path,
          message: `must name a readable ${description}`,
        });
        // eslint-disable-next-line @typescript-eslint/no-unsafe-never -- zod's way to end a failed transform
        return z.NEVER;
      }
    }),
  );
}

const checkedPrivateKey = (pem: string | Buffer) =>
  createPrivateKey(pem).export({ type: 'pkcs8', format: 'pem' }).toString();

const serverSettings = z.object({
  HOST: z._default(text, '127.0.0.1'),
  PORT: z._default(wholeNumber(0, 65_535), 8787),
  LOG_LEVEL: z._default(
    z.enum(['debug', 'info', 'warn', 'error'], 'must be debug, info, warn or error'),
    'info',
  ),
  DATABASE_URL: z.optional(
    text.check(z.regex(/^postgres(ql)?:\/\//, 'must start with postgres://')),
  ),
  SQLITE_FILE: z.optional(text),
  TRUSTED_PROXIES: z.optional(text),
  RATE_LIMIT_PER_MINUTE: z._default(wholeNumber(1, 1e9), 300),
  STORE_TIMEOUT_MS: z._default(wholeNumber(100, 60_000), 5_000),
  STORE_FAKE_ORIGIN: z.optional(
    text.check(z.regex(/^http:\/\/127\.0\.0\.1:\d+$/, 'must look like http://127.0.0.1:9000')),
  ),
});

const appleSettings = z.object({
  APPLE_BUNDLE_ID: text,
  APPLE_APP_ID: wholeNumber(1, Number.MAX_SAFE_INTEGER),
  APPLE_ISSUER_ID: text,
  APPLE_KEY_ID: text,
  APPLE_PRIVATE_KEY_FILE: fileHolding('.p8 key file', checkedPrivateKey),
  APPLE_ROOT_CERTIFICATE_FILE: fileHolding('certificate', (file) => new X509Certificate(file).raw),
  APPLE_ONLINE_CHECKS: z._default(z.stringbool('must be true or false'), true),
});
export type AppleConfig = z.infer<typeof appleSettings>;

const serviceAccountSchema = z.object({ client_email: z.string(), private_key: z.string() });

const googleSettings = z.object({
  GOOGLE_PACKAGE_NAME: text,
  GOOGLE_SERVICE_ACCOUNT_FILE: fileHolding('service account key in JSON', (file) => {
    const account = serviceAccountSchema.parse(JSON.parse(file.toString()));
    return { email: account.client_email, key: checkedPrivateKey(account.private_key) };
  }),
  GOOGLE_PUSH_AUDIENCE: text,
  GOOGLE_PUSH_EMAIL: text,
});
export type GoogleConfig = z.infer<typeof googleSettings>;

export type Config = z.infer<typeof serverSettings> & {
  apple?: AppleConfig;
  google?: GoogleConfig;
};

export const requiredSettings = {
  apple: Object.keys(appleSettings.shape).filter((name) => name !== 'APPLE_ONLINE_CHECKS'),
  google: Object.keys(googleSettings.shape),
};

/** A store is off when none of its settings is given. Some but not all of them is an error. */
export function readConfig(environment: NodeJS.ProcessEnv): Config {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const isAnyGiven = (names: string[]) => names.some((name) => name in given);

  const server = serverSettings.safeParse(given);
  const apple = isAnyGiven(requiredSettings.apple) ? appleSettings.safeParse(given) : undefined;
  const google = isAnyGiven(requiredSettings.google) ? googleSettings.safeParse(given) : undefined;

  const problems = [server, apple, google]
    .flatMap((result) => result?.error?.issues ?? [])
    .map(({ path, message }) => `  ${path.join('.')} ${message}`);
  if (!server.success || problems.length > 0) {
    throw new ConfigError(['The configuration is not usable:', ...new Set(problems)].join('\n'));
  }
  return { ...server.data, apple: apple?.data, google: google?.data };
}
