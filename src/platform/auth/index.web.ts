import * as z from 'zod/mini';
import { t } from '../../i18n';
import { defineRecord, valueOr } from '../storage';
import type { Authenticator } from './types';

/** In authenticator data, the flags follow the 32-byte hash of the site's name. */
const FLAGS_OFFSET = 32;
const USER_VERIFIED = 0b100;
const ES256 = -7;
const RS256 = -257;

const credentialId = defineRecord({
  key: 'credential',
  version: 1,
  schema: z.array(z.int()).check(z.minLength(1)),
});

/** A browser reports a deleted credential as a cancel, so the try after a refusal enrols anew. */
let wasRefused = false;

const challenge = () => crypto.getRandomValues(new Uint8Array(32));

function isVerified(authenticatorData: ArrayBuffer): boolean {
  return (new DataView(authenticatorData).getUint8(FLAGS_OFFSET) & USER_VERIFIED) !== 0;
}

async function enrol(signal: AbortSignal): Promise<boolean> {
  const name = t('app.name');
  const credential = (await navigator.credentials.create({
    signal,
    publicKey: {
      challenge: challenge(),
      rp: { name },
      // One fixed user, so that enrolling again replaces the passkey and does not add another.
      user: { id: new TextEncoder().encode('owner'), name, displayName: name },
      pubKeyCredParams: [ES256, RS256].map((alg) => ({ type: 'public-key', alg })),
      authenticatorSelection: {
        authenticatorAttachment: 'platform',
        userVerification: 'required',
        residentKey: 'discouraged',
      },
    },
  })) as PublicKeyCredential;
  const response = credential.response as AuthenticatorAttestationResponse;
  // A guest's own phone or security key would verify the guest.
  if (credential.authenticatorAttachment === 'cross-platform') return false;
  if (!isVerified(response.getAuthenticatorData())) return false;
  try {
    credentialId.write([...new Uint8Array(credential.rawId)]);
  } catch {
    // A full store must not shut the owner out; the next prompt enrols again.
  }
  return true;
}

async function verify(id: number[], signal: AbortSignal): Promise<boolean> {
  const credential = (await navigator.credentials.get({
    signal,
    publicKey: {
      challenge: challenge(),
      allowCredentials: [{ type: 'public-key', id: new Uint8Array(id), transports: ['internal'] }],
      userVerification: 'required',
    },
  })) as PublicKeyCredential;
  return isVerified((credential.response as AuthenticatorAssertionResponse).authenticatorData);
}

async function isAvailable(): Promise<boolean> {
  // WebAuthn exists only on HTTPS and localhost.
  if (!('PublicKeyCredential' in window)) return false;
  return PublicKeyCredential.isUserVerifyingPlatformAuthenticatorAvailable();
}

export const authenticator: Authenticator = {
  isAvailable,
  needsEnrolment: () => credentialId.read().status !== 'present',
  async authenticate(_reason, signal) {
    const stored = credentialId.read();
    const id = wasRefused ? null : valueOr(stored, null);
    try {
      // An authenticator that vanished after enrolment proves nothing about the owner.
      if (stored.status === 'absent' && !(await isAvailable())) return 'notSetUp';
      const hasPassed = await (id ? verify(id, signal) : enrol(signal));
      wasRefused = false;
      return hasPassed ? 'passed' : 'failed';
    } catch {
      wasRefused = id !== null && !signal.aborted;
      return 'failed';
    }
  },
};
