/** `notSetUp` is the device's definite word that it has no passcode; any doubt is `failed`. */
export type AuthResult = 'passed' | 'cancelled' | 'failed' | 'lockedOut' | 'notSetUp';

export interface Authenticator {
  /** Whether the device has a face, a fingerprint or a passcode to check. Never prompts. */
  isAvailable(): Promise<boolean>;
  /** True in a browser until a first prompt has passed. */
  needsEnrolment(): boolean;
  /** Never rejects. Aborting closes the prompt where the platform allows. */
  authenticate(reason: string, signal: AbortSignal): Promise<AuthResult>;
}
