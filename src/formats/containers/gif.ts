import { between, fail } from '../bytes';
import type { Reader } from '../reader';
import type { ByteRange } from '../types';

const IMAGE = 0x2c;
const EXTENSION = 0x21;
const TRAILER = 0x3b;

const paletteSize = (flags: number) => (flags & 0x80 ? 3 * 2 ** ((flags & 7) + 1) : 0);

async function skipSubBlocks(reader: Reader, start: number): Promise<number> {
  for (let offset = start, span = 256; offset < reader.size; span = Math.min(span * 2, 16384)) {
    const bytes = await reader.bytes(between(offset, Math.min(offset + span, reader.size)));
    let at = 0;
    for (let size = bytes[0]; size !== undefined; size = bytes[at]) {
      at += size + 1;
      if (size === 0) return offset + at;
    }
    offset += at;
  }
  return fail('truncated');
}

/** Walks to the end of the picture, or to the start of frame number `maxFrames`. */
export async function readGifBlocks(
  reader: Reader,
  maxFrames = Infinity,
): Promise<{ frameCount: number; extensions: ByteRange[]; end: number }> {
  const extensions: ByteRange[] = [];
  let frameCount = 0;
  for (let offset = 13 + paletteSize(await reader.uint(10, 1)); ;) {
    const kind = await reader.uint(offset, 1);
    if (kind === IMAGE) frameCount += 1;
    if (kind === TRAILER || frameCount === maxFrames) {
      return { frameCount, extensions, end: offset + 1 };
    }
    if (kind !== IMAGE && kind !== EXTENSION) fail('damaged');
    const headerSize = kind === IMAGE ? 11 + paletteSize(await reader.uint(offset + 9, 1)) : 2;
    const end = await skipSubBlocks(reader, offset + headerSize);
    if (kind === EXTENSION) extensions.push(between(offset, end));
    offset = end;
  }
}
