import { createStore } from 'idb-keyval';

/** Where the share target posts. It must match the web app manifest. */
export const SHARE_TARGET_PATH = 'share-target';
export const SHARE_FIELD = 'media';

/** The service worker leaves each share's files here, and the page takes them out. */
export const stagedShares = createStore('staged-shares-v1', 'shares');
