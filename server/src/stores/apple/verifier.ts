import {
  Environment,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import type { AppleConfig } from '../../config';
import { ApiError } from '../../errors';

const isMisaddressed = (error: unknown): error is VerificationException =>
  error instanceof VerificationException &&
  (error.status === VerificationStatus.INVALID_ENVIRONMENT ||
    error.status === VerificationStatus.INVALID_APP_IDENTIFIER);

function explain(error: unknown): unknown {
  if (!(error instanceof VerificationException)) return error;
  switch (error.status) {
    case VerificationStatus.RETRYABLE_VERIFICATION_FAILURE:
      return new ApiError('store_unavailable', "Apple's certificate check could not be reached.");
    case VerificationStatus.INVALID_APP_IDENTIFIER:
      return new ApiError('wrong_app', 'This was signed for another app.');
    case VerificationStatus.INVALID_ENVIRONMENT:
      return new ApiError('invalid_proof', 'Only Production and Sandbox are accepted.');
    default:
      return new ApiError(
        'invalid_proof',
        `This is not signed by the App Store (${VerificationStatus[error.status]}).`,
      );
  }
}

export type VerifierConfig = Pick<
  AppleConfig,
  'APPLE_ROOT_CERTIFICATE_FILE' | 'APPLE_ONLINE_CHECKS' | 'APPLE_BUNDLE_ID' | 'APPLE_APP_ID'
>;

/**
 * Runs a check as Production and then as Sandbox, where App Review buys. There is deliberately no
 * Xcode or LocalTesting verifier: Apple's library skips the signature in those.
 */
export function createVerifier(config: VerifierConfig) {
  const verifierFor = (environment: Environment) =>
    new SignedDataVerifier(
      [config.APPLE_ROOT_CERTIFICATE_FILE],
      config.APPLE_ONLINE_CHECKS,
      environment,
      config.APPLE_BUNDLE_ID,
      config.APPLE_APP_ID,
    );
  const production = verifierFor(Environment.PRODUCTION);
  const sandbox = verifierFor(Environment.SANDBOX);

  return async <T>(check: (verifier: SignedDataVerifier) => Promise<T>): Promise<T> => {
    try {
      return await check(production);
    } catch (first) {
      if (!isMisaddressed(first)) throw explain(first);
      return check(sandbox).catch((second: unknown) => {
        const isNotSandbox =
          isMisaddressed(second) && second.status === VerificationStatus.INVALID_ENVIRONMENT;
        throw explain(isNotSandbox ? first : second);
      });
    }
  };
}
