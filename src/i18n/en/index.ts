import { documents } from './documents';
import { gallery } from './gallery';
import { guest } from './guest';
import { owner } from './owner';
import { plans } from './plans';
import { toast } from './toast';

export const en = {
  app: { name: 'Photo Handover Lock' },
  common: {
    back: 'Back',
    cancel: 'Cancel',
    close: 'Close',
    continue: 'Continue',
    done: 'Done',
    save: 'Save',
    items_one: '{{count}} item',
    items_other: '{{count}} items',
  },
  auth: {
    lock: 'Lock these photos',
    unlock: 'Confirm that you are the owner',
    ownerCheck: 'Confirm that you are the owner to see other photos',
  },
  ...owner,
  ...plans,
  ...guest,
  documents,
  gallery,
  toast,
} as const;
