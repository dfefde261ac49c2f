// Import this first: it swaps every device capability for a fake, and leaves the rest of the app real.
import { resetDevice } from './device';

jest.mock('../../src/platform/storage/store', () => require('./fakes'));
jest.mock('../../src/platform/auth', () => require('./fakes'));
jest.mock('../../src/platform/picker', () => require('./fakes'));
jest.mock('../../src/platform/library', () => require('./fakes'));
jest.mock('../../src/platform/photo', () => require('./fakes'));
jest.mock('../../src/platform/sender', () => require('./fakes'));
jest.mock('../../src/platform/inbox', () => require('./fakes'));
jest.mock('../../src/platform/lifecycle', () => require('./fakes'));
jest.mock('../../src/platform/containment', () => ({
  containment: require('./fakes').containmentOn(require('react-native').Platform.OS),
}));
jest.mock('../../src/platform/billing', () => ({
  billing: require('./fakes').billingOver(
    require('../../src/platform/billing/standIn').createStandInService(() => Date.now()),
  ),
}));
jest.mock('../../src/platform/random', () => ({ randomUuid: require('node:crypto').randomUUID }));
jest.mock('../../src/platform/config', () => ({ config: {} }));
jest.mock('../../src/platform/monitoring', () => ({
  monitoring: { start: () => null, report: () => null },
}));
jest.mock('../../src/platform/toast', () => ({
  dismissToasts: () => undefined,
  toast: ({ title }) => require('./device').device.toasts.push(title),
}));

export * from './device';

let stop = () => null;

/** Lets every pending promise run. */
export const settle = () => new Promise(require('node:timers').setImmediate);

/** Starts the app's state from storage alone, as after a force-quit. */
export function launch() {
  stop();
  stop = require('../../src/app/boot').boot();
  return settle();
}

export function launchFresh() {
  stop();
  stop = () => null;
  resetDevice();
  return launch();
}
