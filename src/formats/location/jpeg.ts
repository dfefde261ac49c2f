import { after, between, contains, fail } from '../bytes';
import {
  JPEG_SIGNATURE,
  MARKER,
  exifIn,
  firstIn,
  readSegments,
  xmpIn,
  type Segment,
} from '../containers/jpeg';
import { findEntry, openTiff, readDirectory } from '../containers/tiff';
import { findMotionClip } from '../motionClip';
import { orNull, type Reader } from '../reader';
import type { ByteRange } from '../types';
import { cleanBoxFile } from './boxFile';
import type { Edits } from './edits';
import { cleanExif, wipeThumbnail } from './exif';
import { filterSamsungTrailer } from './samsung';
import { cleanXmp } from './xmp';

const ISO_GAIN_MAP = 'urn:iso:std:iso:ts:21496';
const MPF_LABEL = 'MPF\0';
const MPF_ENTRIES_TAG = 0xb002;
/** The class of the frames of a stereo or multi-angle shot, which are not previews. */
const MPF_FRAME_CLASS = 2;
/** A JFIF header up to its thumbnail. */
const JFIF_SIZE = 12;

/** Application segments that say how to draw the picture. */
const KEPT_SEGMENTS = [
  [MARKER.app2, 'ICC_PROFILE\0'],
  [MARKER.app2, MPF_LABEL],
  [MARKER.app2, ISO_GAIN_MAP],
  [MARKER.app2, 'AROT\0'],
  [MARKER.app10, 'AROT\0'],
  [MARKER.app14, 'Adobe'],
] as const;

async function cleanSegments(reader: Reader, segments: Segment[], edits: Edits): Promise<void> {
  for (const segment of segments) {
    const { marker, label, body } = segment;
    const [exif, xmp] = [exifIn(segment), xmpIn(segment)];
    const isKept = KEPT_SEGMENTS.some(([kind, name]) => kind === marker && label.startsWith(name));
    if (marker < MARKER.app0 || isKept) continue;
    if (exif) await cleanExif(reader, exif, edits);
    else if (xmp) await cleanXmp(reader, xmp, edits);
    else if (marker === MARKER.app0 && label.startsWith('JFIF\0')) {
      edits.wipe(after(body, JFIF_SIZE));
    } else {
      edits.write(body.offset - 3, Uint8Array.of(MARKER.comment));
      edits.wipe(body);
    }
  }
}

/** Where the Multi-Picture Format index puts the other images, and whether each is a frame. */
async function listedImages(reader: Reader, segments: Segment[]): Promise<Map<number, boolean>> {
  const index = segments.find(({ label }) => label.startsWith(MPF_LABEL)) ?? fail('missing');
  const tiff = await openTiff(reader, after(index.body, MPF_LABEL.length));
  const list = findEntry(await readDirectory(tiff), MPF_ENTRIES_TAG) ?? fail('missing');
  const cursor = await reader.cursor(list.value, tiff.isLittleEndian);
  return new Map(
    cursor.list(Math.floor(cursor.remaining / 16), 16, () => {
      const isFrame = ((cursor.uint(4) >>> 16) & 0xff) === MPF_FRAME_CLASS;
      const offset = tiff.range.offset + cursor.skip(4).uint(4);
      cursor.skip(4);
      return [offset, isFrame] as const;
    }),
  );
}

async function isGainMap(reader: Reader, segments: Segment[]): Promise<boolean> {
  if (segments.some(({ label }) => label.startsWith(ISO_GAIN_MAP))) return true;
  const xmp = firstIn(segments, xmpIn);
  return !!xmp && /GainMapMax|HDRGainMap|aux:hdrgainmap/.test(await reader.text(xmp));
}

/** After the picture only gain maps, stereo frames, a motion clip and Samsung's index stay. */
export async function cleanJpeg(reader: Reader, edits: Edits): Promise<void> {
  const { segments, end } = await readSegments(reader, 0, MARKER.endOfImage);
  await cleanSegments(reader, segments, edits);
  const trailer = between(end, reader.size);
  const kept: ByteRange[] = await filterSamsungTrailer(reader, trailer, edits);

  // Editors leave the index stale, so the place right after the picture is always tried.
  const listed = (await orNull(listedImages(reader, segments))) ?? [];
  for (const [offset, isFrame] of new Map([[end, false], ...listed])) {
    if (offset < end || !(await reader.hasAt(offset, JPEG_SIGNATURE))) continue;
    const image = await orNull(readSegments(reader, offset, MARKER.endOfImage));
    if (!image || !(isFrame || (await isGainMap(reader, image.segments)))) continue;
    await cleanSegments(reader, image.segments, edits);
    kept.push(between(offset, image.end));
  }

  const clip = await findMotionClip(reader, { xmp: firstIn(segments, xmpIn) });
  if (clip) {
    if (!contains(trailer, clip)) fail('damaged');
    await cleanBoxFile(reader, clip, edits);
    kept.push(clip);
  }
  edits.wipeExcept(trailer, kept);
}

export async function wipeJpegThumbnail(reader: Reader, edits: Edits): Promise<void> {
  for (const segment of (await readSegments(reader, 0, MARKER.startOfScan)).segments) {
    const exif = exifIn(segment);
    if (exif) await wipeThumbnail(reader, exif, edits);
  }
}
