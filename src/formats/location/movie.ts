import { fail, fromLatin1 } from '../bytes';
import {
  childrenOf,
  findBox,
  needBox,
  openFullBox,
  scanBoxes,
  type Box,
} from '../containers/boxes';
import { readTracks, type Track } from '../containers/movie';
import type { Reader } from '../reader';
import type { ByteRange } from '../types';
import type { Edits } from './edits';

const IN_FILE = ['ftyp', 'moov', 'mdat', 'moof', 'mfra', 'sidx', 'styp'];
const IN_MOVIE = ['mvhd', 'trak', 'mvex', 'iods'];
const IN_TRACK = ['tkhd', 'mdia', 'edts', 'tref', 'tapt'];
const PICTURE_AND_SOUND = ['vide', 'soun', 'auxv', 'pict', 'tmcd'];

/** Players skip a `free` box. */
function freeBox(edits: Edits, { offset, body }: Box): void {
  edits.write(offset + 4, fromLatin1('free'));
  edits.erase(body);
}

export function freeBoxesBut(edits: Edits, boxes: readonly Box[], kept: readonly string[]): void {
  for (const box of boxes) if (!kept.includes(box.type)) freeBox(edits, box);
}

async function sampleTableOf(reader: Reader, { media }: Track): Promise<Box[]> {
  const information = await childrenOf(reader, needBox(media, 'minf'));
  return childrenOf(reader, needBox(information, 'stbl'));
}

/** An iPhone's timed metadata names its keys, and playback uses some. Any other kind is opaque. */
async function isHarmless(reader: Reader, track: Track): Promise<boolean> {
  if (PICTURE_AND_SOUND.includes(track.handler)) return true;
  const description = await reader.text(needBox(await sampleTableOf(reader, track), 'stsd').body);
  return description.startsWith('mebx', 12) && !/location|gps/i.test(description);
}

async function chunksOf(reader: Reader, track: Track, base: number): Promise<ByteRange[]> {
  const table = await sampleTableOf(reader, track);
  const open = async (type: string) => (await openFullBox(reader, needBox(table, type))).cursor;
  const offsetSize = findBox(table, 'co64') ? 8 : 4;
  const offsets = await open(offsetSize === 8 ? 'co64' : 'stco');
  const runTable = await open('stsc');
  const runs = runTable.list(runTable.uint(4), 12, () => {
    const run = { firstChunk: runTable.uint(4), samples: runTable.uint(4) };
    runTable.skip(4);
    return run;
  });
  const sizes = await open('stsz');
  const fixedSize = sizes.uint(4);
  sizes.skip(4);
  let [chunk, run] = [0, 0];
  return offsets.list(offsets.uint(4), offsetSize, () => {
    chunk += 1;
    if (runs[run + 1]?.firstChunk === chunk) run += 1;
    const { samples } = runs[run] ?? fail('damaged');
    const each = fixedSize ? [fixedSize * samples] : sizes.list(samples, 4, () => sizes.uint(4));
    return { offset: base + offsets.uint(offsetSize), length: each.reduce((a, b) => a + b, 0) };
  });
}

/** `base` is where the movie starts in the file, since a motion photo embeds one. */
export async function cleanMovieBox(edits: Edits, box: Box, base: number): Promise<void> {
  const { reader } = edits;
  const movie = await childrenOf(reader, box);
  // Dashboard cameras index positions that lie loose among the frames.
  if (findBox(movie, 'gps ')) fail('unsupported');
  freeBoxesBut(edits, movie, IN_MOVIE);
  for (const track of await readTracks(reader, movie)) {
    if (await isHarmless(reader, track)) {
      freeBoxesBut(edits, track.children, IN_TRACK);
      continue;
    }
    // A fragmented movie lists its samples elsewhere.
    if (findBox(movie, 'mvex')) fail('unsupported');
    for (const chunk of await chunksOf(reader, track, base)) edits.erase(chunk);
    freeBox(edits, track.box);
  }
}

export async function cleanMovie(edits: Edits, range: ByteRange): Promise<ByteRange> {
  if (edits.keepsLocation) return range;
  const { boxes, rest, cutType } = await scanBoxes(edits.reader, range);
  if (IN_FILE.includes(cutType ?? '')) fail('truncated');
  const [movie = fail('damaged'), ...others] = boxes.filter(({ type }) => type === 'moov');
  if (others.length > 0) fail('unsupported');
  await cleanMovieBox(edits, movie, range.offset);
  freeBoxesBut(edits, boxes, IN_FILE);
  edits.erase(rest);
  return range;
}
