import type { Page } from '@playwright/test';

/** Gives the tab a platform authenticator that verifies the owner until told otherwise. */
export async function addAuthenticator(page: Page) {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('WebAuthn.enable');
  const { authenticatorId } = await devtools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  return {
    setVerifies: (isUserVerified: boolean) =>
      devtools.send('WebAuthn.setUserVerified', { authenticatorId, isUserVerified }),
    /** The prompt then resolves, without the user-verified flag. */
    setDropsFlag: (isBadUV: boolean) =>
      devtools.send('WebAuthn.setResponseOverrideBits', { authenticatorId, isBadUV }),
    setAnswers: (enabled: boolean) =>
      devtools.send('WebAuthn.setAutomaticPresenceSimulation', { authenticatorId, enabled }),
    deleteCredentials: () => devtools.send('WebAuthn.clearCredentials', { authenticatorId }),
  };
}
