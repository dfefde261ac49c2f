import { config } from '../config';
import type * as StandIn from './standIn';
import { createStoreService } from './store';

// Metro drops a `require` behind `__DEV__` from release bundles; it would keep an import.
export const billing =
  __DEV__ && !config.backendUrl
    ? // eslint-disable-next-line @typescript-eslint/no-require-imports
      (require('./standIn') as typeof StandIn).createStandInService(() => Date.now())
    : createStoreService(config.backendUrl);
