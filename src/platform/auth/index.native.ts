import * as LocalAuthentication from 'expo-local-authentication';
import { Platform } from 'react-native';
import type { Authenticator, AuthResult } from './types';

const resultsByError: Partial<Record<string, AuthResult>> = {
  user_cancel: 'cancelled',
  system_cancel: 'cancelled',
  app_cancel: 'cancelled',
  lockout: 'lockedOut',
  passcode_not_set: 'notSetUp',
};

/** `isEnrolledAsync` is false on a phone that has only a passcode. */
const isAvailable = async () =>
  (await LocalAuthentication.getEnrolledLevelAsync()) !== LocalAuthentication.SecurityLevel.NONE;

async function resultOf(promptMessage: string): Promise<AuthResult> {
  const result = await LocalAuthentication.authenticateAsync({ promptMessage });
  if (result.success) return 'passed';
  // Android has one code for no passcode and for no fingerprint.
  if (result.error === 'not_enrolled' && !(await isAvailable())) return 'notSetUp';
  return resultsByError[result.error] ?? 'failed';
}

export const authenticator: Authenticator = {
  isAvailable,
  needsEnrolment: () => false,
  authenticate(reason, signal) {
    // iOS has no call for it, and closes its prompt by itself when the app is left.
    if (Platform.OS === 'android') {
      signal.addEventListener('abort', () => void LocalAuthentication.cancelAuthenticate());
    }
    return resultOf(reason).catch(() => 'failed');
  },
};
