import { between, endOf, fail, type Cursor } from '../bytes';
import type { Reader } from '../reader';
import type { ByteRange } from '../types';

export const ELEMENT = {
  docType: 0x4282,
  segment: 0x18538067,
  info: 0x1549a966,
  timestampScale: 0x2ad7b1,
  duration: 0x4489,
  tracks: 0x1654ae6b,
  trackEntry: 0xae,
  trackType: 0x83,
  video: 0xe0,
  pixelWidth: 0xb0,
  pixelHeight: 0xba,
  alphaMode: 0x53c0,
  cluster: 0x1f43b675,
  tags: 0x1254c367,
  attachments: 0x1941a469,
  chapters: 0x1043a770,
  void: 0xec,
} as const;

export interface Element {
  id: number;
  body: ByteRange;
}

function readVariableInt(cursor: Cursor): { value: number; size: number; isUnknown: boolean } {
  const first = cursor.remaining > 0 ? cursor.uint(1) : fail('truncated');
  const size = Math.clz32(first) - 23;
  if (size > 8) fail('damaged');
  if (size - 1 > cursor.remaining) fail('truncated');
  const mask = 0xff >> size;
  const rest = cursor.take(size - 1);
  return {
    value: rest.reduce((sum, byte) => sum * 256 + byte, first & mask),
    size,
    isUnknown: (first & mask) === mask && rest.every((byte) => byte === 0xff),
  };
}

/**
 * Recorders write segments and clusters of unknown size. Such a segment runs to the end of the
 * range, and such a cluster's children are listed after it as if they were its siblings.
 */
export async function readElements(
  reader: Reader,
  range: ByteRange,
  lastId?: number,
): Promise<Element[]> {
  const elements: Element[] = [];
  for (let offset = range.offset; offset < endOf(range);) {
    const header = await reader.cursor(between(offset, Math.min(offset + 12, endOf(range))));
    const name = readVariableInt(header);
    const id = name.value + 128 ** name.size;
    const size = readVariableInt(header);
    const start = offset + header.position;
    offset = start + size.value;
    if (size.isUnknown) offset = id === ELEMENT.cluster ? start : endOf(range);
    if (offset > endOf(range)) fail('truncated');
    elements.push({ id, body: between(start, offset) });
    if (id === lastId) break;
  }
  return elements;
}

export const findElement = (elements: readonly Element[], id: number): Element | undefined =>
  elements.find((element) => element.id === id);

export async function openElement(reader: Reader, from: Element[], id: number): Promise<Element[]> {
  const element = findElement(from, id);
  return element ? readElements(reader, element.body) : [];
}

export async function readUint(reader: Reader, from: Element[], id: number): Promise<number> {
  const body = findElement(from, id)?.body;
  return body && body.length <= 8 ? reader.uint(body.offset, body.length) : 0;
}

/** The fields of each track. */
export async function readWebmTracks(reader: Reader, segment: Element[]): Promise<Element[][]> {
  const tracks: Element[][] = [];
  for (const { id, body } of await openElement(reader, segment, ELEMENT.tracks)) {
    if (id === ELEMENT.trackEntry) tracks.push(await readElements(reader, body));
  }
  return tracks;
}

export async function readWebm(reader: Reader): Promise<{ header: Element; segment: Element }> {
  const [header, ...others] = await readElements(reader, reader.whole, ELEMENT.segment);
  const segment = findElement(others, ELEMENT.segment);
  return header && segment ? { header, segment } : fail('truncated');
}
