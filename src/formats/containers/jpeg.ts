import { after, between, endOf, fail } from '../bytes';
import { WINDOW_SIZE, type Reader } from '../reader';
import type { ByteRange } from '../types';

export const MARKER = {
  app0: 0xe0,
  app1: 0xe1,
  app14: 0xee,
  app15: 0xef,
  comment: 0xfe,
  startOfImage: 0xd8,
  endOfImage: 0xd9,
  startOfScan: 0xda,
} as const;

export const JPEG_SIGNATURE = '\xff\xd8\xff';
export const EXIF_LABEL = 'Exif\0';
const XMP_LABEL = 'http://ns.adobe.com/xap/1.0/\0';

export interface Segment {
  marker: number;
  body: ByteRange;
  /** The start of the body, which says what an application segment holds. */
  label: string;
}

const isRestart = (marker: number) => marker >= 0xd0 && marker <= 0xd7;

export const isFrameHeader = ({ marker }: Segment): boolean =>
  marker >= 0xc0 && marker <= 0xcf && ![0xc4, 0xc8, 0xcc].includes(marker);

/** The offset of the next marker, passing over compressed data, fill bytes and stray bytes. */
async function findMarker(reader: Reader, from: number): Promise<number> {
  // The first look is short because a marker nearly always follows a segment at once.
  for (let offset = from, span = 2; offset + 1 < reader.size; span = Math.min(span * 8, 1 << 20)) {
    const bytes = await reader.bytes(between(offset, Math.min(offset + span, reader.size)));
    for (let at = bytes.indexOf(0xff); at >= 0; at = bytes.indexOf(0xff, at + 1)) {
      const marker = bytes[at + 1] ?? 0;
      if (marker > 1 && marker !== 0xff && !isRestart(marker)) return offset + at;
    }
    offset += bytes.length - 1;
  }
  return fail('truncated');
}

/** The segments of the image at `start`, up to and including the first with `lastMarker`. */
export async function readSegments(
  reader: Reader,
  start: number,
  lastMarker: number,
): Promise<{ segments: Segment[]; end: number }> {
  const segments: Segment[] = [];
  for (let end = start + 2; ;) {
    const offset = await findMarker(reader, end);
    const marker = await reader.uint(offset + 1, 1);
    if (marker === MARKER.endOfImage && marker === lastMarker) return { segments, end: offset + 2 };
    if (marker === MARKER.endOfImage || marker === MARKER.startOfImage) fail('damaged');
    const body = { offset: offset + 4, length: (await reader.uint(offset + 2, 2)) - 2 };
    if (body.length < 0) fail('damaged');
    end = endOf(body);
    if (end > reader.size) fail('truncated');
    segments.push({ marker, body, label: await reader.text(body, 40) });
    if (marker === lastMarker) return { segments, end };
  }
}

/**
 * Compressed data never holds an end marker, so one anywhere after the first scan's header shows
 * that the picture is whole. Searching backwards finds it in the first read for most files.
 */
export async function hasEndMarker(reader: Reader, scanStart: number): Promise<boolean> {
  for (let end = reader.size, span = WINDOW_SIZE; end - scanStart >= 2; span = 4 * WINDOW_SIZE) {
    const start = Math.max(scanStart, end - span);
    const bytes = await reader.bytes(between(start, end));
    for (let at = bytes.lastIndexOf(0xd9); at > 0; at = bytes.lastIndexOf(0xd9, at - 1)) {
      if (bytes[at - 1] === 0xff) return true;
    }
    end = start + 1;
  }
  return false;
}

export function exifIn({ marker, label, body }: Segment): ByteRange | null {
  return marker === MARKER.app1 && label.startsWith(EXIF_LABEL) ? after(body, 6) : null;
}

export function xmpIn({ marker, label, body }: Segment): ByteRange | null {
  const isXmp = marker === MARKER.app1 && label.startsWith(XMP_LABEL);
  return isXmp ? after(body, XMP_LABEL.length) : null;
}

export function firstIn(
  segments: readonly Segment[],
  pick: (segment: Segment) => ByteRange | null,
): ByteRange | null {
  return segments.map(pick).find((range) => range !== null) ?? null;
}
