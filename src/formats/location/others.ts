import { after, between, endOf, fail, fromLatin1, uintBytes } from '../bytes';
import { readWebpChunks } from '../containers/chunks';
import { readGifBlocks } from '../containers/gif';
import { ELEMENT, readElements, readUint, readWebm, readWebmTracks } from '../containers/webm';
import type { Reader } from '../reader';
import type { ByteRange } from '../types';
import type { Edits } from './edits';
import { cleanExif, exifLabelSize } from './exif';
import { cleanXmp } from './xmp';

const KEPT_WEBP_CHUNKS = ['VP8X', 'VP8 ', 'VP8L', 'ALPH', 'ANIM', 'ANMF', 'ICCP'];

export async function cleanWebp(reader: Reader, edits: Edits): Promise<void> {
  const { chunks, end } = await readWebpChunks(reader);
  for (const { type, body } of chunks) {
    if (type === 'EXIF') {
      await cleanExif(reader, after(body, await exifLabelSize(reader, body)), edits);
    } else if (type === 'XMP ') {
      await cleanXmp(reader, body, edits);
    } else if (!KEPT_WEBP_CHUNKS.includes(type)) {
      edits.write(body.offset - 8, fromLatin1('JUNK'));
      edits.wipe(body);
    }
  }
  edits.wipe(between(end, reader.size));
}

/** Frame timing, looping and the colour profile. */
const KEPT_GIF_EXTENSIONS = [
  '!\xf9',
  '!\xff\x0bNETSCAPE',
  '!\xff\x0bANIMEXTS',
  '!\xff\x0bICCRGBG1',
];

/** A comment of spaces, in blocks of 2 to 256 bytes that each start with their size. */
function blankGifComment({ length }: ByteRange): Uint8Array {
  const bytes = new Uint8Array(length).fill(0x20);
  bytes.set([0x21, 0xfe]);
  for (let at = 2, left = length - 3; left > 0; left = length - 1 - at) {
    const blockSize = left > 256 ? 128 : left;
    bytes[at] = blockSize - 1;
    at += blockSize;
  }
  bytes[length - 1] = 0;
  return bytes;
}

export async function cleanGif(reader: Reader, edits: Edits): Promise<void> {
  const { extensions, end } = await readGifBlocks(reader);
  for (const extension of extensions) {
    const label = await reader.text(extension, 16);
    if (KEPT_GIF_EXTENSIONS.some((kept) => label.startsWith(kept))) continue;
    edits.write(extension.offset, blankGifComment(extension));
  }
  edits.wipe(between(end, reader.size));
}

/** BMP has no metadata, so only bytes beyond its stated size are in doubt. */
export async function cleanBmp(reader: Reader): Promise<void> {
  if ((await reader.uint(2, 4, true)) < reader.size) fail('unsupported');
}

const WEBM_VIDEO_AND_AUDIO = [1, 2];
const WEBM_NOTES: number[] = [ELEMENT.tags, ELEMENT.attachments, ELEMENT.chapters];

/** Fills the range with one Void element, so that the index still finds the element around it. */
function fillWithVoid(body: ByteRange, edits: Edits): void {
  if (body.length === 0) return;
  if (body.length === 1) fail('damaged');
  const header =
    body.length < 9
      ? Uint8Array.of(ELEMENT.void, 0x80 | (body.length - 2))
      : Uint8Array.of(ELEMENT.void, 1, ...uintBytes(body.length - 9, 7));
  edits.write(body.offset, header);
  edits.wipe(after(body, header.length));
}

export async function cleanWebm(reader: Reader, edits: Edits): Promise<void> {
  const { body } = (await readWebm(reader)).segment;
  const segment = await readElements(reader, body);
  for (const track of await readWebmTracks(reader, segment)) {
    const type = await readUint(reader, track, ELEMENT.trackType);
    if (!WEBM_VIDEO_AND_AUDIO.includes(type)) fail('unsupported');
  }
  if (endOf(body) < reader.size) fail('unsupported');
  for (const element of segment) {
    if (element.id === ELEMENT.void) edits.wipe(element.body);
    else if (WEBM_NOTES.includes(element.id)) fillWithVoid(element.body, edits);
    else if (element.id === ELEMENT.info) {
      for (const field of await readElements(reader, element.body)) {
        if (field.id === ELEMENT.title) edits.wipe(field.body);
      }
    }
  }
}
