import { after, between, fail } from '../bytes';
import {
  JPEG_SIGNATURE,
  MARKER,
  exifIn,
  firstIn,
  readSegments,
  xmpIn,
  type Segment,
} from '../containers/jpeg';
import { findMotionClip } from '../motionClip';
import type { ByteRange } from '../types';
import type { Edits } from './edits';
import { cleanExif } from './exif';
import { keepClip, keepSamsungTrailer } from './trailer';
import { cleanXmp } from './xmp';

const ISO_GAIN_MAP = 'urn:iso:std:iso:ts:21496';
/** Colour, the index of further pictures, and HDR curves. */
const RENDERING_LABELS = ['ICC_PROFILE\0', 'MPF\0', ISO_GAIN_MAP, 'AROT\0'];
/** A JFIF segment's fields; a thumbnail's size and pixels follow. */
const JFIF_FIELDS_SIZE = 12;
const MAX_PADDING = 4096;

const isMetadata = ({ marker }: Segment) =>
  (marker >= MARKER.app0 && marker <= MARKER.app15) || marker === MARKER.comment;

async function cleanSegments(edits: Edits, segments: readonly Segment[]): Promise<void> {
  for (const segment of segments.filter(isMetadata)) {
    const { marker, label, body } = segment;
    const [exif, xmp] = [exifIn(segment), xmpIn(segment)];
    const isColourTransform = marker === MARKER.app14 && label.startsWith('Adobe');
    if (exif) edits.write(exif.offset, await cleanExif(edits, exif));
    else if (xmp) edits.write(xmp.offset, await cleanXmp(edits, xmp));
    else if (label.startsWith('JFIF\0')) edits.erase(after(body, JFIF_FIELDS_SIZE));
    else if (!isColourTransform && !RENDERING_LABELS.some((kept) => label.startsWith(kept))) {
      edits.erase(body);
    }
  }
}

async function isGainMap({ reader }: Edits, segments: readonly Segment[]): Promise<boolean> {
  const xmp = firstIn(segments, xmpIn);
  if (xmp && /hdr-?gain-?map/i.test(await reader.text(xmp))) return true;
  return segments.some(({ label }) => label.startsWith(ISO_GAIN_MAP));
}

/** Of the pictures that follow the first, a gain map stays. Previews can predate a crop. */
async function keepGainMaps(edits: Edits, start: number, limit: number): Promise<ByteRange[]> {
  const kept: ByteRange[] = [];
  for (let from: number | null = start; from !== null;) {
    const padding: string = await edits.reader.text(between(from, limit), MAX_PADDING);
    if (!padding.includes(JPEG_SIGNATURE)) break;
    const offset: number = from + padding.indexOf(JPEG_SIGNATURE);
    from = await edits.attempt(async () => {
      const { segments, end } = await readSegments(edits.reader, offset, MARKER.endOfImage);
      if (end > limit) fail('damaged');
      if (await isGainMap(edits, segments)) {
        await cleanSegments(edits, segments);
        kept.push(between(offset, end));
      }
      return end;
    });
  }
  return kept;
}

export async function cleanJpeg(edits: Edits): Promise<void> {
  const { reader } = edits;
  const { segments, end } = await readSegments(reader, 0, MARKER.endOfImage);
  await cleanSegments(edits, segments);
  const trailer = between(end, reader.size);
  const clip = await findMotionClip(reader, { xmp: firstIn(segments, xmpIn) });
  const others = [
    ...(await keepClip(edits, clip)),
    ...(await keepSamsungTrailer(edits, trailer, clip)),
  ];
  const limit = others.reduce((first, { offset }) => Math.min(first, offset), reader.size);
  edits.eraseAround(trailer, [...(await keepGainMaps(edits, end, limit)), ...others]);
}
