import type { UseDesktopInput } from './types';

/** Phones have no wheel or paging keys. */
export const useDesktopInput: UseDesktopInput = () => undefined;
