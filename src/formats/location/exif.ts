import { concat, contains, fail, uintBytes } from '../bytes';
import {
  APPLE_TAG,
  ENTRY_SIZE,
  TAG,
  findEntry,
  openAppleMakerNote,
  openTiff,
  readDirectory,
  readNumbers,
  readPictureRanges,
  type Directory,
  type Entry,
  type Tiff,
} from '../containers/tiff';
import { orNull, type Reader } from '../reader';
import type { ByteRange } from '../types';
import type { Edits } from './edits';

/** Inclusive runs of tag numbers. */
type TagRuns = readonly (readonly [number, number])[];

/** Standard tags about the picture, the camera and the time. None is free text about the scene. */
const EXIF_TAGS: TagRuns = [
  [0x0100, 0x0101], // size
  [0x010f, 0x0110], // make and model
  [0x0112, 0x0112], // orientation
  [0x011a, 0x011b], // resolution
  [0x0128, 0x0128],
  [0x012d, 0x013b], // transfer function, software, date, artist
  [0x013e, 0x013f], // white point and primaries
  [0x0211, 0x0214], // YCbCr
  [0x8298, 0x829d], // copyright, exposure
  [0x8773, 0x8773], // colour profile
  [0x8822, 0x8822],
  [0x8827, 0x8827], // sensitivity
  [0x8830, 0x8835],
  [0x9000, 0x9012], // version, dates
  [0x9101, 0x9102],
  [0x9201, 0x920a], // exposure
  [0x9290, 0x9292], // fractions of a second
  [0xa000, 0xa003], // colour space, size
  [0xa20e, 0xa217], // sensor
  [0xa300, 0xa302],
  [0xa401, 0xa40a], // camera settings
  [0xa432, 0xa434], // lens
  [0xa500, 0xa500], // gamma
];
/** A TIFF file also needs the tags that lay out its pixels. */
const TIFF_FILE_TAGS: TagRuns = [
  ...EXIF_TAGS,
  [0x00fe, 0x010a],
  [0x0111, 0x011c],
  [0x0124, 0x0129],
  [0x013d, 0x0145],
  [0x014c, 0x014c],
  [0x0150, 0x015b],
];
/** Tells sRGB from Adobe RGB. */
const INTEROP_TAGS: TagRuns = [[1, 2]];
/** Apple's HDR photos and Live Photos depend on these. Other makers' notes go whole. */
const APPLE_TAGS: TagRuns = Object.values(APPLE_TAG).map((tag) => [tag, tag]);

const HEADER_SIZE = 8;
const APPLE_HEADER_SIZE = 14;

/** The ranges that stay, which include the rewritten tables. All else in the block is wiped. */
interface Filter {
  edits: Edits;
  kept: ByteRange[];
}

/** Follows an entry that leads to another directory. False where there is none to keep. */
async function keepBranch(tiff: Tiff, parent: Directory, entry: Entry, filter: Filter) {
  const isNote = entry.tag === TAG.makerNote;
  const branch = isNote ? await openAppleMakerNote(tiff.reader, entry.value) : tiff;
  const [offset] = isNote ? [APPLE_HEADER_SIZE] : await readNumbers(tiff, parent, entry.tag);
  const directory = branch && offset && (await orNull(readDirectory(branch, offset)));
  if (!directory) return false;
  if (isNote) filter.kept.push({ offset: entry.value.offset, length: APPLE_HEADER_SIZE });
  if (entry.tag === TAG.exifDirectory) {
    await keepTags(branch, directory, EXIF_TAGS, [TAG.interopDirectory, TAG.makerNote], filter);
  } else {
    await keepTags(branch, directory, isNote ? APPLE_TAGS : INTEROP_TAGS, [], filter);
  }
  return true;
}

async function keepTags(
  tiff: Tiff,
  directory: Directory,
  tags: TagRuns,
  branchTags: readonly number[],
  filter: Filter,
  next = 0,
): Promise<void> {
  const { reader, range, isLittleEndian } = tiff;
  const records: Uint8Array[] = [];
  const seen = new Set<number>();
  for (const entry of directory.entries) {
    if (seen.has(entry.tag) || entry.unitSize === 0 || !contains(range, entry.value)) continue;
    seen.add(entry.tag);
    if (tags.some(([first, last]) => entry.tag >= first && entry.tag <= last)) {
      filter.kept.push(entry.value);
    } else if (
      !branchTags.includes(entry.tag) ||
      !(await keepBranch(tiff, directory, entry, filter))
    ) {
      continue;
    }
    records.push(await reader.bytes({ offset: entry.offset, length: ENTRY_SIZE }));
  }
  const table = new Uint8Array(directory.table.length);
  const count = uintBytes(records.length, 2, isLittleEndian);
  table.set(concat([count, ...records, uintBytes(next, 4, isLittleEndian)]));
  filter.edits.write(directory.table.offset, table);
  filter.kept.push(directory.table);
}

/** Also takes the thumbnail, and whatever an earlier editor unlinked and left behind. */
export async function cleanExif(reader: Reader, range: ByteRange, edits: Edits): Promise<void> {
  const tiff = await openTiff(reader, range);
  const filter = { edits, kept: [{ offset: range.offset, length: HEADER_SIZE }] };
  await keepTags(tiff, await readDirectory(tiff), EXIF_TAGS, [TAG.exifDirectory], filter);
  edits.wipeExcept(range, filter.kept);
}

export async function cleanTiffFile(reader: Reader, edits: Edits): Promise<void> {
  const tiff = await openTiff(reader, reader.whole);
  // Canon's raw files mark themselves here.
  if (await reader.hasAt(HEADER_SIZE, 'CR')) fail('unsupported');
  const filter = { edits, kept: [{ offset: 0, length: HEADER_SIZE }] };
  for (let offset = tiff.firstDirectory; offset !== 0;) {
    const page = await readDirectory(tiff, offset);
    // A raw file cannot be developed without its maker's private data, which may hold a location.
    const rawTags = [TAG.dngVersion, TAG.subDirectories, TAG.thumbnailOffset];
    if (rawTags.some((tag) => findEntry(page, tag))) fail('unsupported');
    for (const range of await readPictureRanges(tiff, page)) filter.kept.push(range);
    await keepTags(tiff, page, TIFF_FILE_TAGS, [TAG.exifDirectory], filter, page.next);
    offset = page.next;
  }
  edits.wipeExcept(reader.whole, filter.kept);
}

/** Unlinks and wipes the thumbnail, and leaves every other tag. */
export async function wipeThumbnail(reader: Reader, range: ByteRange, edits: Edits): Promise<void> {
  const tiff = await openTiff(reader, range);
  const { table, next } = await readDirectory(tiff);
  if (next === 0) return;
  const thumbnail = await readDirectory(tiff, next);
  for (const picture of await readPictureRanges(tiff, thumbnail)) {
    if (!contains(range, picture)) fail('damaged');
    edits.wipe(picture);
  }
  edits.wipe({ offset: table.offset + table.length - 4, length: 4 });
}

/** Some writers put JPEG's label before the EXIF block of a PNG or WebP file. */
export async function exifLabelSize(reader: Reader, { offset }: ByteRange): Promise<number> {
  return (await reader.hasAt(offset, 'Exif\0\0')) ? 6 : 0;
}
