import { after } from '../bytes';
import type { Reader } from '../reader';
import { childrenOf, findBox, needBox, openFullBox, type Box } from './boxes';

export interface Track {
  box: Box;
  /** `vide`, `soun`, `meta` and so on. */
  handler: string;
  children: Box[];
  media: Box[];
}

export async function readTracks(reader: Reader, movie: readonly Box[]): Promise<Track[]> {
  const tracks: Track[] = [];
  for (const box of movie.filter(({ type }) => type === 'trak')) {
    const children = await childrenOf(reader, box);
    const media = await childrenOf(reader, needBox(children, 'mdia'));
    const handler = await reader.text(after(needBox(media, 'hdlr').body, 8), 4);
    tracks.push({ box, handler, children, media });
  }
  return tracks;
}

/** Null for a fragmented movie that was written without its length. */
export async function readDurationSec(reader: Reader, movie: Box[]): Promise<number | null> {
  const { cursor, version } = await openFullBox(reader, needBox(movie, 'mvhd'));
  const fieldSize = version === 1 ? 8 : 4;
  const timescale = cursor.skip(2 * fieldSize).uint(4);
  let duration = cursor.uint(fieldSize);
  if (duration >= 256 ** fieldSize - 1) duration = 0;
  const fragments = findBox(movie, 'mvex');
  if (fragments) {
    const header = findBox(await childrenOf(reader, fragments), 'mehd');
    const total = header && (await openFullBox(reader, header));
    duration = total?.cursor.uint(total.version === 1 ? 8 : 4) ?? 0;
  }
  return timescale > 0 && duration > 0 ? duration / timescale : null;
}

export interface KeyedValue {
  key: string;
  /** The key's own box, and the box in the item list that holds its value. */
  keyBox: Box;
  valueBox: Box;
}

/** QuickTime's `meta` box starts with its children; MP4's has a version before them. */
export async function readKeyedMetadata(
  reader: Reader,
  meta: Box,
): Promise<{ handler: Box | undefined; values: KeyedValue[] }> {
  const hasVersion = await reader.hasAt(meta.body.offset, '\0\0\0\0');
  const children = await childrenOf(reader, meta, hasVersion ? 4 : 0);
  const keys = await childrenOf(reader, findBox(children, 'keys'), 8);
  const values: KeyedValue[] = [];
  for (const valueBox of await childrenOf(reader, findBox(children, 'ilst'))) {
    const keyBox = keys[(await reader.uint(valueBox.offset + 4, 4)) - 1];
    if (keyBox) values.push({ key: await reader.text(keyBox.body, 256), keyBox, valueBox });
  }
  return { handler: findBox(children, 'hdlr'), values };
}
