import { fail } from '../bytes';
import {
  MARKER,
  exifIn,
  firstIn,
  hasEndMarker,
  isFrameHeader,
  readSegments,
  xmpIn,
} from '../containers/jpeg';
import { readOrientation } from '../containers/tiff';
import { findMotionClip } from '../motionClip';
import { orNull, type Reader } from '../reader';
import { refuseIfTooLarge } from './limit';
import { isSideways, upright, type Found } from './found';

export async function jpegFacts(reader: Reader): Promise<Found> {
  const { segments, end } = await readSegments(reader, 0, MARKER.startOfScan);
  const frame = await reader.cursor((segments.find(isFrameHeader) ?? fail('damaged')).body);
  const height = frame.skip(1).uint(2);
  const width = frame.uint(2);
  refuseIfTooLarge(width, height);
  const exif = firstIn(segments, exifIn);
  const orientation = (exif && (await orNull(readOrientation(reader, exif)))) ?? 1;
  const clip = await findMotionClip(reader, { xmp: firstIn(segments, xmpIn) });
  if (!clip && !(await hasEndMarker(reader, end))) fail('truncated');
  return {
    mimeType: 'image/jpeg',
    extension: 'jpg',
    ...upright(width, height, isSideways(orientation)),
    orientation,
    clip,
  };
}
