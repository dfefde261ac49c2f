/** A phone in memory: what the fakes read, and what a test sets up and looks at. */
function newDevice() {
  return {
    storage: new Map(),
    isStorageFull: false,
    /** The system's library, and the app's own copies. */
    library: new Set(),
    copies: new Set(),
    problems: new Map(),
    inCloud: new Set(),
    access: 'full',
    /** What the owner selects in the picker, which stops at its limit unless `ignoresLimit`. */
    selection: [],
    ignoresLimit: false,
    pickerOpenings: [],
    hasPasscode: true,
    needsEnrolment: false,
    /** Answers every prompt at once. With null, prompts wait in `openPrompts`. */
    authAnswer: 'passed',
    promptCount: 0,
    openPrompts: [],
    uncleanable: new Set(),
    sent: [],
    dismissals: 0,
    toasts: [],
    /** Every id that was drawn, prefetched or described. */
    touched: new Set(),
    isContained: false,
    isAwake: false,
    /** Stands in for the demo store's answer when set. */
    entitlementAnswer: null,
    isStoreReachable: true,
    purchaseOutcome: 'purchased',
    hasPendingPurchase: false,
    listeners: {},
  };
}

export const device = newDevice();

export function resetDevice() {
  Object.assign(device, newDevice());
}

export function on(event, listener) {
  device.listeners[event] = [...(device.listeners[event] ?? []), listener];
  return () => {
    device.listeners[event] = device.listeners[event]?.filter((other) => other !== listener);
  };
}

export function emit(event, ...values) {
  device.listeners[event]?.forEach((listener) => listener(...values));
}

export const pressBack = () => device.listeners.back.at(-1)();

/** Puts assets in the library and selects them in the picker. Ids that start with "v" are videos. */
export function select(...ids) {
  ids.forEach((id) => device.library.add(id));
  device.selection = ids.map((id) => ({ id, isVideo: id.startsWith('v') }));
}

/** Returns what became of the staged files. */
export function shareIn(...ids) {
  const staged = { fate: 'staged' };
  emit('arrival', {
    kind: 'shareIn',
    async accept() {
      staged.fate = 'accepted';
      ids.forEach((id) => device.copies.add(id));
      return ids.map((id) => ({ id, isVideo: id.startsWith('v') }));
    },
    async discard() {
      staged.fate = 'discarded';
    },
  });
  return staged;
}
