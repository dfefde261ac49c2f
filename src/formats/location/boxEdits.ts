import { fromLatin1 } from '../bytes';
import type { Box } from '../containers/boxes';
import type { Edits } from './edits';

/** Every reader skips a `free` box. */
export function freeBox(box: Box, edits: Edits): void {
  edits.write(box.offset + 4, fromLatin1('free'));
  edits.wipe(box.body);
}

export function freeAllBut(types: readonly string[], boxes: readonly Box[], edits: Edits): void {
  for (const box of boxes) if (!types.includes(box.type)) freeBox(box, edits);
}
