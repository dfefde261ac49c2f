import { randomUuid } from '../../random';
import { defineRecord } from '../../storage';
import { accountFormat } from './account';
import type { StoreFront } from './storeFront';
import { createEntitlementService } from './storeService';

/** The service on this device's own storage and random numbers. */
export const createDeviceService = (backendUrl: string, storeFront: StoreFront) =>
  createEntitlementService({
    backendUrl,
    storeFront,
    record: defineRecord(accountFormat),
    randomUuid,
  });
