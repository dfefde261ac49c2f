import { fail } from '../bytes';
import { Reader, orNull } from '../reader';
import { sniff, type Container } from '../sniff';
import type { ByteSource, Patch } from '../types';
import { cleanGif, cleanPng, cleanWebp } from './bitmaps';
import { Edits } from './edits';
import { cleanHeif } from './heif';
import { cleanJpeg } from './jpeg';
import { cleanMovie } from './movie';
import { cleanWebm } from './webm';

const CLEANERS: Record<Container, (edits: Edits) => unknown> = {
  jpeg: cleanJpeg,
  heif: cleanHeif,
  png: cleanPng,
  webp: cleanWebp,
  gif: cleanGif,
  webm: cleanWebm,
  movie: (edits) => cleanMovie(edits, edits.reader.whole),
  // It has nowhere to keep one.
  bmp: () => null,
  // A raw file needs its maker's private data to develop, and that may hold anything.
  tiff: () => fail('unsupported'),
};

async function plan(edits: Edits): Promise<Patch[]> {
  await CLEANERS[await sniff(edits.reader)](edits);
  return edits.finish();
}

/**
 * The overwrites, in file order, that take the location and embedded previews out of a file without
 * touching its picture. Each cleaner keeps what it knows to be harmless and erases the rest.
 * Null means that the file cannot be vouched for; it is never null when the location is to stay.
 */
export async function findLocationPatches(
  source: ByteSource,
  { keepsLocation }: { keepsLocation: boolean },
): Promise<Patch[] | null> {
  const patches = await orNull(plan(new Edits(new Reader(source), keepsLocation)));
  return patches ?? (keepsLocation ? [] : null);
}
