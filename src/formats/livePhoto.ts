import { after } from './bytes';
import { childrenOf, findBox, scanBoxes } from './containers/boxes';
import { exifOfItem, readHeif } from './containers/heif';
import { MARKER, exifIn, firstIn, readSegments } from './containers/jpeg';
import { readKeyedMetadata } from './containers/movie';
import {
  APPLE_TAG,
  TAG,
  findEntry,
  openAppleMakerNote,
  openTiff,
  readDirectory,
  readNumbers,
} from './containers/tiff';
import { splitName } from './outgoingNames';
import { Reader, orNull } from './reader';
import { sniff } from './sniff';
import type { ByteRange, ByteSource, FileFacts } from './types';

/** A Live Photo's movie lasts about 3 seconds, and longer when shots follow closely. */
const MAX_UNMARKED_CLIP_SEC = 6;

export interface PickedFile {
  name: string;
  facts: FileFacts;
  /** From `readContentId`. */
  contentId: string | null;
}

async function idInExif(reader: Reader, exif: ByteRange): Promise<ByteRange | undefined> {
  const tiff = await openTiff(reader, exif);
  const [offset] = await readNumbers(tiff, await readDirectory(tiff), TAG.exifDirectory);
  if (offset === undefined) return undefined;
  const note = findEntry(await readDirectory(tiff, offset), TAG.makerNote);
  const apple = note && (await openAppleMakerNote(reader, note.value));
  return apple ? findEntry(await readDirectory(apple), APPLE_TAG.contentId)?.value : undefined;
}

async function idInMovie(reader: Reader): Promise<ByteRange | undefined> {
  const { boxes } = await scanBoxes(reader, reader.whole);
  const meta = findBox(await childrenOf(reader, findBox(boxes, 'moov')), 'meta');
  const values = meta ? (await readKeyedMetadata(reader, meta)).values : [];
  const id = values.find(({ key }) => key === 'com.apple.quicktime.content.identifier');
  const data = findBox(await childrenOf(reader, id?.valueBox), 'data');
  return data && after(data.body, 8);
}

async function findId(reader: Reader): Promise<ByteRange | null | undefined> {
  switch (await sniff(reader)) {
    case 'movie':
      return idInMovie(reader);
    case 'jpeg': {
      const exif = firstIn((await readSegments(reader, 0, MARKER.startOfScan)).segments, exifIn);
      return exif && idInExif(reader, exif);
    }
    case 'heif': {
      const item = (await readHeif(reader)).items.find(({ type }) => type === 'Exif');
      return item && idInExif(reader, await exifOfItem(reader, item));
    }
    default:
      return null;
  }
}

/** The identifier that an iPhone writes into both halves of a Live Photo. */
export async function readContentId(source: ByteSource): Promise<string | null> {
  const reader = new Reader(source);
  const id = await orNull(findId(reader).then((range) => (range ? reader.text(range, 128) : '')));
  return id?.replace(/\0/g, '').toUpperCase() || null;
}

const canBeStill = ({ facts }: PickedFile) =>
  ['jpg', 'heic'].includes(facts.extension) && !facts.clip;

const baseName = ({ name }: PickedFile) => splitName(name).stem.toLowerCase();

/** Identifiers decide where both files have one. Exports often strip them and keep the names. */
function isLivePair(still: PickedFile, movie: PickedFile): boolean {
  if (!canBeStill(still) || !movie.facts.isVideo) return false;
  if (still.contentId && movie.contentId) return still.contentId === movie.contentId;
  const isShort = (movie.facts.durationSec ?? Infinity) <= MAX_UNMARKED_CLIP_SEC;
  return isShort && baseName(still) === baseName(movie);
}

/** Maps each still to its movie. A movie serves one still, and identifiers come before names. */
export function pairLivePhotos<T extends PickedFile>(files: readonly T[]): Map<T, T> {
  const pairs = new Map<T, T>();
  const paired = new Set<T>();
  for (const keyOf of [(file: T) => file.contentId, baseName]) {
    const movies = new Map<string | null, T[]>();
    for (const file of files.filter(({ facts }) => facts.isVideo)) {
      movies.set(keyOf(file), [...(movies.get(keyOf(file)) ?? []), file]);
    }
    movies.delete(null);
    for (const still of files.filter((file) => !pairs.has(file))) {
      const movie = movies.get(keyOf(still))?.find((m) => !paired.has(m) && isLivePair(still, m));
      if (!movie) continue;
      pairs.set(still, movie);
      paired.add(movie);
    }
  }
  return pairs;
}
