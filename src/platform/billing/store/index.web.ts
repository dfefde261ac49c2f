import type { EntitlementService } from '../types';
import { closedStoreFront } from './closedStoreFront';
import { createDeviceService } from './deviceService';

export function createStoreService(backendUrl: string): EntitlementService {
  return createDeviceService(backendUrl, closedStoreFront);
}
