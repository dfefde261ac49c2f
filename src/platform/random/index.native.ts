import { uuid } from 'expo';
import type { RandomUuid } from './types';

export const randomUuid: RandomUuid = () => uuid.v4();
