import { after, between, endOf, fail, type Cursor } from '../bytes';
import type { Reader } from '../reader';
import type { ByteRange } from '../types';

/** A box of the ISO base media format, which MP4, QuickTime, HEIC and AVIF share. */
export interface Box {
  type: string;
  /** Where its header starts. */
  offset: number;
  body: ByteRange;
}

/** Stops at the first thing that is not a whole box. `cutType` names a box that overran the range. */
export async function scanBoxes(
  reader: Reader,
  range: ByteRange,
): Promise<{ boxes: Box[]; rest: ByteRange; cutType: string | null }> {
  const boxes: Box[] = [];
  const end = endOf(range);
  let offset = range.offset;
  let cutType: string | null = null;
  while (offset + 8 <= end) {
    const header = await reader.cursor(between(offset, Math.min(offset + 16, end)));
    let size = header.uint(4);
    const type = header.text(4);
    if (size === 0 && type === 'mdat') size = end - offset;
    else if (size === 1) size = header.remaining < 8 ? Infinity : header.uint(8);
    if (offset + size > end) cutType = type;
    if (cutType !== null || size < header.position) break;
    boxes.push({ type, offset, body: between(offset + header.position, offset + size) });
    offset += size;
  }
  return { boxes, rest: between(offset, end), cutType };
}

/** `skip` passes over the fields that some boxes have before their children. */
export async function childrenOf(reader: Reader, box: Box | undefined, skip = 0): Promise<Box[]> {
  return box ? (await scanBoxes(reader, after(box.body, skip))).boxes : [];
}

export const findBox = (boxes: readonly Box[], type: string): Box | undefined =>
  boxes.find((box) => box.type === type);

export const needBox = (boxes: readonly Box[], type: string): Box =>
  findBox(boxes, type) ?? fail('damaged');

/** Opens a box that starts with a version and flags, and leaves the cursor after them. */
export async function openFullBox(
  reader: Reader,
  box: Box,
): Promise<{ cursor: Cursor; version: number; flags: number }> {
  const cursor = await reader.cursor(box.body);
  return { cursor, version: cursor.uint(1), flags: cursor.uint(3) };
}
