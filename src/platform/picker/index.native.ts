import { Handover } from '../../../modules/handover';
import { adopt } from '../library/native/copies';
import type { Picker } from './types';

export const picker: Picker = {
  pick: async ({ limit, allowsVideo }) =>
    adopt(await Handover.pick(limit ?? 0, allowsVideo), (uri) => uri.startsWith('file://')),
  dismiss: () => void Handover.dismissSystemUi(),
  access: () => Handover.photoAccess(),
  onDrop: () => () => null,
};
