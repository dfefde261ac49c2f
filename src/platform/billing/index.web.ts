import { config } from '../config';
import { createStandInService } from './standIn';
import { createStoreService } from './store';

export const billing = config.backendUrl
  ? createStoreService(config.backendUrl)
  : createStandInService(() => Date.now());
