import { Reader, orNull } from '../reader';
import { sniff, type Container } from '../sniff';
import type { ByteSource, Patch } from '../types';
import { cleanBoxFile } from './boxFile';
import { Edits } from './edits';
import { cleanTiffFile } from './exif';
import { cleanHeif } from './heif';
import { cleanJpeg, wipeJpegThumbnail } from './jpeg';
import { cleanBmp, cleanGif, cleanWebm, cleanWebp } from './others';
import { cleanPng } from './png';

const CLEANERS: Record<Container, (reader: Reader, edits: Edits) => Promise<void>> = {
  jpeg: cleanJpeg,
  png: cleanPng,
  gif: cleanGif,
  webp: cleanWebp,
  bmp: cleanBmp,
  tiff: cleanTiffFile,
  heif: cleanHeif,
  movie: (reader, edits) => cleanBoxFile(reader, reader.whole, edits),
  webm: cleanWebm,
};

async function collect(reader: Reader, keepsLocation: boolean): Promise<Patch[]> {
  const edits = new Edits(reader.whole);
  const container = await sniff(reader);
  if (!keepsLocation) await CLEANERS[container](reader, edits);
  else if (container === 'jpeg') await wipeJpegThumbnail(reader, edits);
  return edits.finish();
}

/**
 * The overwrites that take the location and the previews out of a copy of the file. They are in
 * file order, never overlap and keep its length. Null where the result cannot be vouched for.
 * With `keepsLocation` only a JPEG's EXIF thumbnail goes.
 */
export function findLocationPatches(
  source: ByteSource,
  { keepsLocation = false }: { keepsLocation?: boolean } = {},
): Promise<Patch[] | null> {
  return orNull(collect(new Reader(source), keepsLocation));
}
