import { between, contains, endOf, fail } from '../bytes';
import type { ByteRange, Patch } from '../types';

/** Every wipe is a view of this, so that wiping a large range takes no memory. */
const ZEROS = new Uint8Array(64 * 1024);

export function zerosFor(length: number): Uint8Array[] {
  return Array.from({ length: Math.ceil(length / ZEROS.length) }, (_, index) =>
    ZEROS.subarray(0, length - index * ZEROS.length),
  );
}

const byOffset = (a: { offset: number }, b: { offset: number }) => a.offset - b.offset;

/** The parts of `range` that none of `kept` covers. */
export function gapsIn(range: ByteRange, kept: readonly ByteRange[]): ByteRange[] {
  const gaps: ByteRange[] = [];
  let offset = range.offset;
  for (const part of [...kept].sort(byOffset)) {
    gaps.push(between(offset, Math.min(part.offset, endOf(range))));
    offset = Math.max(offset, endOf(part));
  }
  return [...gaps, between(offset, endOf(range))].filter(({ length }) => length > 0);
}

/** Collects the overwrites for one file. */
export class Edits {
  private readonly patches: Patch[] = [];
  private readonly file: ByteRange;
  private bytesLeft: number;

  constructor(file: ByteRange) {
    this.file = file;
    this.bytesLeft = file.length;
  }

  write(offset: number, bytes: Uint8Array): void {
    this.bytesLeft -= bytes.length;
    if (this.bytesLeft < 0 || !contains(this.file, { offset, length: bytes.length })) {
      fail('damaged');
    }
    if (bytes.length > 0) this.patches.push({ offset, bytes });
  }

  wipe(range: ByteRange): void {
    if (!contains(this.file, range)) fail('damaged');
    zerosFor(range.length).forEach((zeros, index) => {
      this.write(range.offset + index * ZEROS.length, zeros);
    });
  }

  wipeExcept(range: ByteRange, kept: readonly ByteRange[]): void {
    for (const gap of gapsIn(range, kept)) this.wipe(gap);
  }

  /** In file order. Two that overlap mean that the file's structures do, so neither is trusted. */
  finish(): Patch[] {
    let end = 0;
    for (const { offset, bytes } of this.patches.sort(byOffset)) {
      if (offset < end) fail('damaged');
      end = offset + bytes.length;
    }
    return this.patches;
  }
}
