import { contains, endOf, fail } from '../bytes';
import type { Reader } from '../reader';
import type { ByteRange } from '../types';

export const TAG = {
  subfileType: 0xfe,
  width: 0x100,
  height: 0x101,
  stripOffsets: 0x111,
  orientation: 0x112,
  stripLengths: 0x117,
  tileOffsets: 0x144,
  tileLengths: 0x145,
  subDirectories: 0x14a,
  extraSamples: 0x152,
  thumbnailOffset: 0x201,
  thumbnailLength: 0x202,
  exifDirectory: 0x8769,
  makerNote: 0x927c,
  interopDirectory: 0xa005,
  dngVersion: 0xc612,
} as const;

export const APPLE_TAG = { version: 0x01, contentId: 0x11, hdrHeadroom: 0x21, hdrGain: 0x30 };

const TYPE_SIZES = [0, 1, 1, 2, 4, 8, 1, 1, 2, 4, 8, 4, 8, 4];
export const ENTRY_SIZE = 12;

/** A TIFF structure: a whole file, an EXIF block or a maker note. Its offsets count from `range`. */
export interface Tiff {
  reader: Reader;
  range: ByteRange;
  isLittleEndian: boolean;
  firstDirectory: number;
}

export interface Entry {
  tag: number;
  /** Where the entry itself lies in the file. */
  offset: number;
  unitSize: number;
  value: ByteRange;
}

export interface Directory {
  table: ByteRange;
  entries: Entry[];
  next: number;
}

export async function openTiff(reader: Reader, range: ByteRange): Promise<Tiff> {
  const signature = await reader.text(range, 4);
  if (signature !== 'II*\0' && signature !== 'MM\0*') fail('damaged');
  const isLittleEndian = signature.startsWith('II');
  const firstDirectory = await reader.uint(range.offset + 4, 4, isLittleEndian);
  return { reader, range, isLittleEndian, firstDirectory };
}

export async function openAppleMakerNote(reader: Reader, range: ByteRange): Promise<Tiff | null> {
  const isApple = await reader.hasAt(range.offset, 'Apple iOS\0\0\x01MM');
  return isApple ? { reader, range, isLittleEndian: false, firstDirectory: 14 } : null;
}

export async function readDirectory(tiff: Tiff, at = tiff.firstDirectory): Promise<Directory> {
  const { reader, range, isLittleEndian } = tiff;
  const start = range.offset + at;
  const count = await reader.uint(start, 2, isLittleEndian);
  const table = { offset: start, length: 2 + count * ENTRY_SIZE + 4 };
  if (endOf(table) > endOf(range)) fail('truncated');
  const cursor = (await reader.cursor(table, isLittleEndian)).skip(2);
  const entries = cursor.list(count, ENTRY_SIZE, () => {
    const offset = start + cursor.position;
    const tag = cursor.uint(2);
    const unitSize = TYPE_SIZES[cursor.uint(2)] ?? 0;
    const length = unitSize * cursor.uint(4);
    const pointer = range.offset + cursor.uint(4);
    return { tag, offset, unitSize, value: { offset: length > 4 ? pointer : offset + 8, length } };
  });
  return { table, entries, next: cursor.uint(4) };
}

export const findEntry = ({ entries }: Directory, tag: number): Entry | undefined =>
  entries.find((entry) => entry.tag === tag);

export async function readNumbers(tiff: Tiff, from: Directory, tag: number): Promise<number[]> {
  const entry = findEntry(from, tag);
  if (!entry?.unitSize) return [];
  if (!contains(tiff.range, entry.value)) fail('truncated');
  const cursor = await tiff.reader.cursor(entry.value, tiff.isLittleEndian);
  return cursor.list(cursor.remaining / entry.unitSize, 1, () => cursor.uint(entry.unitSize));
}

/** The strips, tiles or JPEG thumbnail that hold a directory's picture. */
export async function readPictureRanges(tiff: Tiff, directory: Directory): Promise<ByteRange[]> {
  let ranges: ByteRange[] = [];
  for (const [offsetsTag, lengthsTag] of [
    [TAG.stripOffsets, TAG.stripLengths],
    [TAG.tileOffsets, TAG.tileLengths],
    [TAG.thumbnailOffset, TAG.thumbnailLength],
  ] as const) {
    const offsets = await readNumbers(tiff, directory, offsetsTag);
    const lengths = await readNumbers(tiff, directory, lengthsTag);
    ranges = ranges.concat(
      offsets.map((offset, at) => ({
        offset: tiff.range.offset + offset,
        length: lengths[at] ?? fail('damaged'),
      })),
    );
  }
  return ranges;
}

export async function readOrientation(reader: Reader, exif: ByteRange): Promise<number> {
  const tiff = await openTiff(reader, exif);
  const [orientation = 1] = await readNumbers(tiff, await readDirectory(tiff), TAG.orientation);
  return orientation >= 1 && orientation <= 8 ? orientation : 1;
}
