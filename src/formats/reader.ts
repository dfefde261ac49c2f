import { Cursor, contains, endOf, fail, toLatin1 } from './bytes';
import type { ByteRange, ByteSource } from './types';

export const WINDOW_SIZE = 64 * 1024;
const MAX_READ_SIZE = 32 * 1024 * 1024;
const MAX_STEPS = 1_000_000;

/**
 * A parser's only way to the file. It serves neighbouring reads from one window, and gives up once
 * a file has asked for far more work than its size explains, so no structure can make a parser loop.
 */
export class Reader {
  readonly size: number;
  readonly whole: ByteRange;
  private readonly source: ByteSource;
  private window: Uint8Array = new Uint8Array(0);
  private windowOffset = 0;
  private stepsLeft: number;
  private bytesLeft: number;

  constructor(source: ByteSource) {
    this.source = source;
    this.size = source.size;
    this.whole = { offset: 0, length: source.size };
    this.stepsLeft = Math.min(MAX_STEPS, 1000 + source.size);
    this.bytesLeft = 256 * WINDOW_SIZE + 16 * source.size;
  }

  async bytes(range: ByteRange): Promise<Uint8Array> {
    if (range.offset < 0 || range.length < 0) fail('damaged');
    if (endOf(range) > this.size) fail('truncated');
    if (range.length > MAX_READ_SIZE) fail('damaged');
    this.stepsLeft -= 1;
    this.bytesLeft -= range.length;
    if (this.stepsLeft < 0 || this.bytesLeft < 0) fail('damaged');
    if (!contains({ offset: this.windowOffset, length: this.window.length }, range)) {
      await this.load(range);
    }
    const start = range.offset - this.windowOffset;
    return this.window.subarray(start, start + range.length);
  }

  async cursor(range: ByteRange, isLittleEndian = false): Promise<Cursor> {
    return new Cursor(await this.bytes(range), isLittleEndian);
  }

  async uint(offset: number, length: number, isLittleEndian = false): Promise<number> {
    return (await this.cursor({ offset, length }, isLittleEndian)).uint(length);
  }

  /** Shorter than asked where the range leaves the file. */
  async text({ offset, length }: ByteRange, maxLength = length): Promise<string> {
    const available = Math.min(length, maxLength, this.size - offset);
    if (offset < 0 || available <= 0) return '';
    return toLatin1(await this.bytes({ offset, length: available }));
  }

  async hasAt(offset: number, signature: string): Promise<boolean> {
    return (await this.text({ offset, length: signature.length })) === signature;
  }

  private async load({ offset, length }: ByteRange): Promise<void> {
    // Trailers are read backwards, so a window near the end covers the whole tail.
    const start = Math.max(0, Math.min(offset, this.size - WINDOW_SIZE));
    const count = Math.min(Math.max(length, WINDOW_SIZE), this.size - start);
    const loaded = await this.source.read(start, count).catch(() => fail('missing'));
    if (loaded.length < count) fail('truncated');
    this.window = loaded;
    this.windowOffset = start;
  }
}

/** For the parts of a file, such as its metadata, that it can be shown without. */
export function orNull<T>(reading: Promise<T>): Promise<T | null> {
  return reading.catch(() => null);
}
