import { set } from 'idb-keyval';
import { createHandlerBoundToURL, precacheAndRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { SHARE_FIELD, SHARE_TARGET_PATH, stagedShares } from '../src/platform/inbox/stagedShares';

// It never skips waiting: an update takes over once every tab is closed, never during a session.
declare const self: { __WB_MANIFEST: Parameters<typeof precacheAndRoute>[0] };

const home = new URL('./', location.href);

precacheAndRoute(self.__WB_MANIFEST);
registerRoute(new NavigationRoute(createHandlerBoundToURL('index.html')));

registerRoute(
  new URL(SHARE_TARGET_PATH, home).href,
  async ({ request }) => {
    const files = await request.formData().then(
      (form) => form.getAll(SHARE_FIELD),
      // The page's schema refuses an empty share and tells the owner.
      () => [],
    );
    await set(crypto.randomUUID(), files, stagedShares);
    return Response.redirect(home, 303);
  },
  'POST',
);
