import { concat, endOf, fail, fromLatin1, uintBytes } from '../bytes';
import { childrenOf, findBox, needBox, spanOf, type Box } from '../containers/boxes';
import { readKeyedMetadata, readTracks, type Track } from '../containers/movie';
import type { Reader } from '../reader';
import type { ByteRange } from '../types';
import { freeAllBut, freeBox } from './boxEdits';
import type { Edits } from './edits';
import { readChunks } from './samples';

const MOVIE_BOXES = ['mvhd', 'iods', 'mvex', 'trak', 'meta'];
const TRACK_BOXES = ['tkhd', 'edts', 'tref', 'tapt', 'trgr', 'mdia'];
const MEDIA_BOXES = ['mdhd', 'hdlr', 'elng', 'minf'];
const PICTURE_HANDLERS = ['vide', 'pict', 'auxv'];
const SPHERICAL_VIDEO_UUID = '\xff\xcc\x82\x63\xf8\x55\x4a\x93\x88\x14\x58\x7a\x02\x52\x1f\xdd';

/** Motion JPEG is absent because each of its frames may carry EXIF. */
const VIDEO_CODECS = /^(avc[13]|hvc1|hev1|dv[ah][1ev]|av01|vp0[89]|mp4v|[sh]263|ap[c4].)$/;
const KEPT_KEYS =
  /^com\.(apple\.quicktime\.(make|model|software|creationdate|content\.identifier|live-photo\.[\w.-]+|full-frame-rate-playback-intent|spatial\.[\w.-]+)|android\.(version|manufacturer|model|capture\.fps))$/;
/** Apple's timed metadata that playback uses: orientation, faces, lighting and Live Photo timing. */
const KEPT_TIMED_KEYS =
  /^com\.apple\.quicktime\.(video-orientation|detected-face|live-photo|still-image-time|scene-illuminance|cinematic|smartstyle|segment-identifier)/;

const box = (type: string, ...parts: Uint8Array[]) => {
  const body = concat(parts);
  return concat([uintBytes(8 + body.length, 4), fromLatin1(type), body]);
};

/** Values name their keys by position, so the box is built anew, with a `free` box as filling. */
async function cleanKeyedMetadata(reader: Reader, meta: Box, edits: Edits): Promise<void> {
  const { handler, values, hasVersion } = await readKeyedMetadata(reader, meta);
  const keys: Uint8Array[] = [];
  const items: Uint8Array[] = [];
  for (const { keyBox, valueBox } of values.filter(({ key }) => KEPT_KEYS.test(key))) {
    keys.push(await reader.bytes(spanOf(keyBox)));
    const value = await reader.bytes(valueBox.body);
    items.push(concat([uintBytes(8 + value.length, 4), uintBytes(keys.length, 4), value]));
  }
  if (!handler || keys.length === 0) return freeBox(meta, edits);
  const rebuilt = box(
    'meta',
    new Uint8Array(hasVersion ? 4 : 0),
    await reader.bytes(spanOf(handler)),
    box('keys', uintBytes(keys.length, 8), ...keys),
    box('ilst', ...items),
  );
  const spare = spanOf(meta).length - rebuilt.length;
  if (spare < 8 && spare !== 0) return freeBox(meta, edits);
  const filling = spare === 0 ? [] : [box('free', new Uint8Array(spare - 8))];
  edits.write(meta.offset, concat([rebuilt, ...filling]));
}

async function isKnownTimedMetadata(reader: Reader, format: Box): Promise<boolean> {
  if (format.type !== 'mebx') return false;
  const keys = await childrenOf(reader, findBox(await childrenOf(reader, format, 8), 'keys'));
  for (const key of keys) {
    const name = findBox(await childrenOf(reader, key), 'keyd');
    if (!name || !KEPT_TIMED_KEYS.test((await reader.text(name.body, 128)).slice(4))) return false;
  }
  return keys.length > 0;
}

/** Action cameras, drones and dashcams write their route into data and subtitle tracks. */
async function isKeptTrack(reader: Reader, { handler }: Track, table: Box[]): Promise<boolean> {
  if (handler === 'soun' || handler === 'tmcd') return true;
  const formats = await childrenOf(reader, needBox(table, 'stsd'), 8);
  if (PICTURE_HANDLERS.includes(handler)) {
    return formats.every(({ type }) => VIDEO_CODECS.test(type)) || fail('unsupported');
  }
  for (const format of formats) if (!(await isKnownTimedMetadata(reader, format))) return false;
  return formats.length > 0;
}

async function cleanTrack(reader: Reader, { children, media }: Track, edits: Edits): Promise<void> {
  freeAllBut(MEDIA_BOXES, media, edits);
  for (const child of children.filter(({ type }) => !TRACK_BOXES.includes(type))) {
    if (!(await reader.hasAt(child.offset + 4, `uuid${SPHERICAL_VIDEO_UUID}`))) {
      freeBox(child, edits);
    }
  }
}

/**
 * Cleans a `moov` box and returns the ranges of media data that its remaining tracks play.
 * Null for a fragmented movie, whose samples are listed elsewhere and all stay.
 */
export async function cleanMovie(
  reader: Reader,
  moov: Box,
  file: ByteRange,
  edits: Edits,
): Promise<ByteRange[] | null> {
  const movie = await childrenOf(reader, moov);
  // A dashcam's index of positions that it wrote between the samples.
  if (findBox(movie, 'gps ') || !findBox(movie, 'trak')) fail('unsupported');
  const isFragmented = !!findBox(movie, 'mvex');
  freeAllBut(MOVIE_BOXES, movie, edits);
  for (const meta of movie.filter(({ type }) => type === 'meta')) {
    await cleanKeyedMetadata(reader, meta, edits);
  }

  const all: (ByteRange & { isKept: boolean; isOpenEnded: boolean })[] = [];
  for (const track of await readTracks(reader, movie)) {
    const info = await childrenOf(reader, needBox(track.media, 'minf'));
    const table = await childrenOf(reader, needBox(info, 'stbl'));
    const isKept = await isKeptTrack(reader, track, table);
    if (isKept) await cleanTrack(reader, track, edits);
    else if (isFragmented) fail('unsupported');
    else freeBox(track.box, edits);

    const { chunks, hasFixedSampleSize } = await readChunks(reader, table, file.offset);
    // Camcorders write their position into the H.264 stream, in a message marked MDPM.
    const firstFrame = track.handler === 'vide' && chunks[0];
    if (firstFrame && (await reader.text(firstFrame, 1024)).includes('MDPM')) fail('unsupported');
    // QuickTime's tables understate the size of uncompressed sound, so it runs to the next chunk.
    const isOpenEnded = track.handler === 'soun' && hasFixedSampleSize;
    for (const chunk of chunks) all.push({ ...chunk, isKept, isOpenEnded });
  }
  if (isFragmented) return null;
  return all
    .sort((a, b) => a.offset - b.offset)
    .flatMap(({ offset, length, isKept, isOpenEnded }, index) => {
      const reach = (all[index + 1]?.offset ?? endOf(file)) - offset;
      return isKept ? [{ offset, length: isOpenEnded ? Math.max(length, reach) : length }] : [];
    });
}
