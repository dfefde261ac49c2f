import { fail, viewOf } from '../bytes';
import { childrenOf, findBox, needBox, openFullBox, scanBoxes } from '../containers/boxes';
import { readDurationSec, readTracks } from '../containers/movie';
import {
  ELEMENT,
  findElement,
  openElement,
  readElements,
  readUint,
  readWebm,
  readWebmTracks,
  type Element,
} from '../containers/webm';
import type { Reader } from '../reader';
import { readBrands } from '../sniff';
import { upright, type Found } from './found';

export async function movieFacts(reader: Reader): Promise<Found> {
  const [brand = 'qt  '] = await readBrands(reader);
  const { boxes, cutType } = await scanBoxes(reader, reader.whole);
  const isCut = ['mdat', 'moov', 'moof'].includes(cutType ?? '');
  if (isCut || !findBox(boxes, 'moov') || !findBox(boxes, 'mdat')) fail('truncated');
  const movie = await childrenOf(reader, needBox(boxes, 'moov'));
  const durationSec = await readDurationSec(reader, movie);
  const tracks = await readTracks(reader, movie);
  const video = tracks.find(({ handler }) => handler === 'vide') ?? fail('unsupported');
  const { cursor, version } = await openFullBox(reader, needBox(video.children, 'tkhd'));
  const cosine = cursor.skip(version === 1 ? 48 : 36).int32();
  const sine = cursor.int32();
  const fixedPoint = () => Math.round(cursor.uint(4) / 0x10000);
  cursor.skip(28);
  return {
    ...(brand === 'qt  '
      ? { mimeType: 'video/quicktime', extension: 'mov' }
      : { mimeType: 'video/mp4', extension: 'mp4' }),
    ...upright(fixedPoint(), fixedPoint(), Math.abs(sine) > Math.abs(cosine)),
    isVideo: true,
    durationSec,
  };
}

async function webmDurationSec(reader: Reader, segment: Element[]): Promise<number | null> {
  const info = await openElement(reader, segment, ELEMENT.info);
  const field = findElement(info, ELEMENT.duration)?.body;
  if (field?.length !== 4 && field?.length !== 8) return null;
  const view = viewOf(await reader.bytes(field));
  const ticks = field.length === 4 ? view.getFloat32(0) : view.getFloat64(0);
  const seconds = (ticks * ((await readUint(reader, info, ELEMENT.timestampScale)) || 1e6)) / 1e9;
  return Number.isFinite(seconds) && seconds > 0 ? seconds : null;
}

export async function webmFacts(reader: Reader): Promise<Found> {
  const file = await readWebm(reader);
  const docType = findElement(await readElements(reader, file.header.body), ELEMENT.docType);
  const isWebm = !!docType && (await reader.hasAt(docType.body.offset, 'webm'));
  const segment = await readElements(reader, file.segment.body, ELEMENT.cluster);
  if (!findElement(segment, ELEMENT.cluster)) fail('truncated');
  const tracks = await readWebmTracks(reader, segment);
  const track = tracks.find((fields) => findElement(fields, ELEMENT.video)) ?? fail('unsupported');
  const video = await openElement(reader, track, ELEMENT.video);
  return {
    ...(isWebm
      ? { mimeType: 'video/webm', extension: 'webm' }
      : { mimeType: 'video/x-matroska', extension: 'mkv' }),
    width: await readUint(reader, video, ELEMENT.pixelWidth),
    height: await readUint(reader, video, ELEMENT.pixelHeight),
    isVideo: true,
    mayHaveAlpha: (await readUint(reader, video, ELEMENT.alphaMode)) === 1,
    durationSec: await webmDurationSec(reader, segment),
  };
}
