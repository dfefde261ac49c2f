import { after, between, endOf, fail, fromLatin1, uintBytes } from '../bytes';
import { readPngChunks } from '../containers/chunks';
import type { Reader } from '../reader';
import type { ByteRange } from '../types';
import { Edits, zerosFor } from './edits';
import { cleanExif, exifLabelSize } from './exif';
import { cleanXmp } from './xmp';

const KEPT_CHUNKS =
  /^(IHDR|PLTE|IDAT|IEND|CgBI|tRNS|cHRM|gAMA|iCCP|sBIT|sRGB|cICP|mDC[Vv]|cLL[Ii]|bKGD|pHYs|tIME|acTL|fcTL|fdAT|iDOT)$/;
/** By the case of its letters: ancillary, private and safe to copy, so decoders pass over it. */
const WIPED_CHUNK = fromLatin1('wiPe');
const PLAIN_XMP = 'XML:com.adobe.xmp\0\0\0\0\0';

const CRC_TABLE = new Uint32Array(256).map((_, byte) => {
  let crc = byte;
  for (let bit = 0; bit < 8; bit++) crc = crc & 1 ? 0xedb88320 ^ (crc >>> 1) : crc >>> 1;
  return crc;
});

function checksum(parts: readonly Uint8Array[]): Uint8Array {
  let crc = ~0;
  for (const part of parts) {
    crc = part.reduce((sum, byte) => (CRC_TABLE[(sum ^ byte) & 0xff] ?? 0) ^ (sum >>> 8), crc);
  }
  return uintBytes(~crc >>> 0, 4);
}

/** Cleans the end of a chunk in a copy, since its checksum needs the result. */
async function rewriteChunk(
  reader: Reader,
  body: ByteRange,
  skip: number,
  clean: typeof cleanExif,
  edits: Edits,
): Promise<void> {
  const typeAndBody = between(body.offset - 4, endOf(body));
  const inner = new Edits(typeAndBody);
  await clean(reader, after(body, skip), inner);
  const copy = new Uint8Array(await reader.bytes(typeAndBody));
  for (const { offset, bytes } of inner.finish()) copy.set(bytes, offset - typeAndBody.offset);
  edits.write(typeAndBody.offset, copy);
  edits.write(endOf(body), checksum([copy]));
}

export async function cleanPng(reader: Reader, edits: Edits): Promise<void> {
  const { chunks, end } = await readPngChunks(reader, 'IEND');
  for (const { type, body } of chunks) {
    if (KEPT_CHUNKS.test(type)) continue;
    if (/^[A-Z]/.test(type)) fail('unsupported');
    if (type === 'eXIf') {
      await rewriteChunk(reader, body, await exifLabelSize(reader, body), cleanExif, edits);
    } else if (type === 'iTXt' && (await reader.text(body, PLAIN_XMP.length)) === PLAIN_XMP) {
      await rewriteChunk(reader, body, PLAIN_XMP.length, cleanXmp, edits);
    } else {
      edits.write(body.offset - 4, WIPED_CHUNK);
      edits.wipe(body);
      edits.write(endOf(body), checksum([WIPED_CHUNK, ...zerosFor(body.length)]));
    }
  }
  // Some editors crop in place and leave the old picture's tail behind.
  edits.wipe(between(end, reader.size));
}
