import type { EntitlementService } from '../types';
import { createDeviceService } from './deviceService';
import { createIapStoreFront } from './native/iapStoreFront';

export function createStoreService(backendUrl: string): EntitlementService {
  return createDeviceService(backendUrl, createIapStoreFront());
}
