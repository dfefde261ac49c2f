import { gallery } from './gallery';

export const en = { gallery } as const;
