import { contains, fail } from '../bytes';
import { childrenOf, needBox, scanBoxes, spanOf } from '../containers/boxes';
import type { Reader } from '../reader';
import type { ByteRange } from '../types';
import { freeAllBut, freeBox } from './boxEdits';
import { gapsIn, type Edits } from './edits';
import { cleanMovie } from './movie';
import { filterSamsungTrailer } from './samsung';

const PLAIN_BOXES = ['ftyp', 'styp', 'sidx', 'mfra', 'mdat'];
const FRAGMENT_BOXES = ['mfhd', 'traf'];

/**
 * Cleans a movie, or the frame of a HEIF file whose items the caller has cleaned.
 * Media data that no remaining track or item uses is wiped.
 */
export async function cleanBoxFile(
  reader: Reader,
  file: ByteRange,
  edits: Edits,
  heifItems?: readonly ByteRange[],
): Promise<void> {
  const { boxes, rest, cutType } = await scanBoxes(reader, file);
  if (cutType === 'mdat' || cutType === 'moov') fail('truncated');
  if (!heifItems) needBox(boxes, 'moov');
  let used = heifItems ?? [];
  const rewritten: ByteRange[] = [];
  for (const box of boxes) {
    if (PLAIN_BOXES.includes(box.type) || (heifItems && box.type === 'meta')) continue;
    rewritten.push(spanOf(box));
    if (box.type === 'moov') {
      const stores = boxes.filter(({ type }) => type === 'mdat').map(({ body }) => body);
      used = used.concat((await cleanMovie(reader, box, file, edits)) ?? stores);
    } else if (box.type === 'moof') {
      freeAllBut(FRAGMENT_BOXES, await childrenOf(reader, box), edits);
    } else if (box.type === 'mpvd' && heifItems) {
      await cleanBoxFile(reader, box.body, edits);
    } else if (box.type === 'sefd') {
      edits.wipeExcept(box.body, await filterSamsungTrailer(reader, box.body, edits));
    } else {
      freeBox(box, edits);
    }
  }
  // Picture data that starts outside the boxes meant for it would be wiped with its surroundings.
  const starts = used.filter(({ length }) => length > 0).map(({ offset }) => offset);
  refuseStrays(starts, gapsIn(file, [...rewritten, rest]));

  const frame = gapsIn(
    file,
    boxes.filter(({ type }) => type === 'mdat').map(({ body }) => body),
  );
  edits.wipeExcept(file, frame.concat(used));
  edits.wipeExcept(rest, await filterSamsungTrailer(reader, rest, edits));
}

function refuseStrays(offsets: number[], homes: readonly ByteRange[]): void {
  let index = 0;
  for (const offset of offsets.sort((a, b) => a - b)) {
    while (!contains(homes[index] ?? fail('damaged'), { offset, length: 1 })) index += 1;
  }
}
