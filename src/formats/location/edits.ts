import { between, endOf, fail } from '../bytes';
import type { Reader } from '../reader';
import type { ByteRange, Patch } from '../types';

const ZEROS = new Uint8Array(256 * 1024);

/** The overwrites planned for one file. None changes its length, so every offset stays valid. */
export class Edits {
  readonly reader: Reader;
  readonly keepsLocation: boolean;
  private readonly patches: Patch[] = [];

  constructor(reader: Reader, keepsLocation: boolean) {
    this.reader = reader;
    this.keepsLocation = keepsLocation;
  }

  write(offset: number, bytes: Uint8Array): void {
    if (bytes.length > 0) this.patches.push({ offset, bytes });
  }

  erase(range: ByteRange): void {
    if (range.length > 0 && endOf(range) > this.reader.size) fail('truncated');
    for (let { offset } = range; offset < endOf(range); offset += ZEROS.length) {
      this.write(offset, ZEROS.subarray(0, endOf(range) - offset));
    }
  }

  /** Bytes that nothing accounts for may be an earlier version's metadata or picture. */
  eraseAround(range: ByteRange, kept: readonly ByteRange[]): void {
    let { offset } = range;
    for (const part of [...kept].sort((a, b) => a.offset - b.offset)) {
      this.erase(between(offset, Math.min(part.offset, endOf(range))));
      offset = Math.max(offset, endOf(part));
    }
    this.erase(between(offset, endOf(range)));
  }

  /** Null, with nothing planned, when the part cannot be cleaned. */
  async attempt<T>(clean: () => Promise<T>): Promise<T | null> {
    const count = this.patches.length;
    return clean().catch(() => {
      this.patches.length = count;
      return null;
    });
  }

  /** In file order. Structures that overlap are not ones we understand. */
  finish(): Patch[] {
    let end = 0;
    for (const { offset, bytes } of this.patches.sort((a, b) => a.offset - b.offset)) {
      if (offset < end || offset + bytes.length > this.reader.size) fail('damaged');
      end = offset + bytes.length;
    }
    return this.patches;
  }
}
