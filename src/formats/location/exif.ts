import { contains, fail, uintBytes } from '../bytes';
import {
  APPLE_TAG,
  ENTRY_SIZE,
  TAG,
  openAppleMakerNote,
  openTiff,
  readDirectory,
  readNumbers,
  type Tiff,
} from '../containers/tiff';
import type { ByteRange } from '../types';
import type { Edits } from './edits';

const GPS_DIRECTORY = 0x8825;
const TIFF_HEADER_SIZE = 8;

/** Runs of standard tags about the camera, the exposure, the date and the colours. No captions. */
const HARMLESS_TAGS = [
  [0x0001, 0x0002], // interoperability
  [0x0100, 0x0101], // size
  [0x010f, 0x0110], // make, model
  [0x0112, 0x0112], // orientation
  [0x011a, 0x011b], // resolution
  [0x0128, 0x0128],
  [0x0131, 0x0132], // software, date
  [0x013b, 0x013f], // artist, white point, primaries
  [0x0211, 0x0214], // YCbCr
  [0x8298, 0x829d], // copyright, exposure, aperture
  [0x8822, 0x8822],
  [0x8827, 0x8835], // sensitivity
  [0x9000, 0x9214], // dates, exposure, flash, focal length
  [0x9290, 0x9292],
  [0xa000, 0xa003], // colour space, size
  [0xa20e, 0xa40a], // sensor, scene
  [0xa432, 0xa434], // lens
  [0xa500, 0xa500], // gamma
] as const;

const isHarmless = (tag: number) => HARMLESS_TAGS.some(([from, to]) => tag >= from && tag <= to);
/** An iPhone's HDR rendering and Live Photo pairing need these. */
const isNeededAppleTag = (tag: number) => Object.values(APPLE_TAG).includes(tag);

/**
 * The EXIF block with only its harmless entries, each value where it was, and zeros for all else.
 * No link to a next directory is kept, which is how the thumbnail goes.
 */
export async function cleanExif({ reader, keepsLocation }: Edits, range: ByteRange) {
  const original = await reader.bytes(range);
  const cleaned = new Uint8Array(range.length);
  const copy = (part: ByteRange, to = part.offset) => {
    if (!contains(range, part)) fail('damaged');
    const start = part.offset - range.offset;
    cleaned.set(original.subarray(start, start + part.length), to - range.offset);
  };
  const subdirectories = new Map<number, (tag: number) => boolean>([
    [TAG.exifDirectory, isHarmless],
    [TAG.interopDirectory, isHarmless],
  ]);
  if (keepsLocation) subdirectories.set(GPS_DIRECTORY, () => true);
  let hasSeenNote = false;

  async function keepDirectory(tiff: Tiff, at: number, keeps: (tag: number) => boolean) {
    const directory = await readDirectory(tiff, at);
    const { offset: tableOffset } = directory.table;
    let count = 0;
    for (const { tag, offset, value } of directory.entries) {
      const keepsInside = subdirectories.get(tag);
      const isNote = tag === TAG.makerNote && !hasSeenNote;
      const note = isNote ? await openAppleMakerNote(reader, value) : null;
      // Each directory is followed once, so one that points at itself ends.
      if (keepsInside) {
        subdirectories.delete(tag);
        const [inside = fail('damaged')] = await readNumbers(tiff, directory, tag);
        await keepDirectory(tiff, inside, keepsInside);
      } else if (note) {
        hasSeenNote = true;
        copy({ offset: value.offset, length: note.firstDirectory });
        await keepDirectory(note, note.firstDirectory, isNeededAppleTag);
      } else if (keeps(tag) && contains(range, value)) {
        if (value.length > 4) copy(value);
      } else continue;
      copy({ offset, length: ENTRY_SIZE }, tableOffset + 2 + ENTRY_SIZE * count++);
    }
    cleaned.set(uintBytes(count, 2, tiff.isLittleEndian), tableOffset - range.offset);
  }

  const tiff = await openTiff(reader, range);
  copy({ offset: range.offset, length: TIFF_HEADER_SIZE });
  await keepDirectory(tiff, tiff.firstDirectory, isHarmless);
  return cleaned;
}
