import type { ItemProblem } from '../domain/item';
import type { ByteRange, ByteSource } from './types';

/** How a parser gives up. The entry points turn it into their answer. */
export class FormatError extends Error {
  readonly problem: ItemProblem;

  constructor(problem: ItemProblem) {
    super(`Cannot read the file: ${problem}`);
    this.problem = problem;
  }
}

export function fail(problem: ItemProblem): never {
  throw new FormatError(problem);
}

export const endOf = ({ offset, length }: ByteRange): number => offset + length;

export const between = (offset: number, end: number): ByteRange => ({
  offset,
  length: end - offset,
});

export const after = (range: ByteRange, count: number): ByteRange =>
  between(Math.min(range.offset + count, endOf(range)), endOf(range));

export const contains = (outer: ByteRange, inner: ByteRange): boolean =>
  inner.length >= 0 && inner.offset >= outer.offset && endOf(inner) <= endOf(outer);

export const viewOf = (bytes: Uint8Array): DataView =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);

/** One character for each byte, so that an index into the text is an offset into the bytes. */
export function toLatin1(bytes: Uint8Array): string {
  let text = '';
  for (let at = 0; at < bytes.length; at += 4096) {
    text += String.fromCharCode(...bytes.subarray(at, at + 4096));
  }
  return text;
}

export function fromLatin1(text: string): Uint8Array {
  return new Uint8Array(text.length).map((_, at) => text.charCodeAt(at));
}

export function uintBytes(value: number, size: number, isLittleEndian = false): Uint8Array {
  const bytes = new Uint8Array(size).map((_, at) => Math.floor(value / 256 ** at) % 256);
  return isLittleEndian ? bytes : bytes.reverse();
}

export function concat(parts: readonly Uint8Array[]): Uint8Array {
  const joined = new Uint8Array(parts.reduce((sum, part) => sum + part.length, 0));
  let at = 0;
  for (const part of parts) {
    joined.set(part, at);
    at += part.length;
  }
  return joined;
}

export function sourceOfBytes(bytes: Uint8Array): ByteSource {
  return {
    size: bytes.length,
    read: (offset, length) => Promise.resolve(bytes.subarray(offset, offset + length)),
  };
}

/** Reads fields one after another. Running past the end means the file is damaged. */
export class Cursor {
  position = 0;
  private readonly bytes: Uint8Array;
  private readonly isLittleEndian: boolean;

  constructor(bytes: Uint8Array, isLittleEndian = false) {
    this.bytes = bytes;
    this.isLittleEndian = isLittleEndian;
  }

  get remaining(): number {
    return this.bytes.length - this.position;
  }

  skip(count: number): this {
    if (count < 0 || count > this.remaining) fail('damaged');
    this.position += count;
    return this;
  }

  take(count: number): Uint8Array {
    const start = this.position;
    return this.bytes.subarray(start, this.skip(count).position);
  }

  uint(size: number): number {
    const start = this.position;
    this.skip(size);
    let value = 0;
    for (let at = 0; at < size; at++) {
      value = value * 256 + (this.bytes[start + (this.isLittleEndian ? size - 1 - at : at)] ?? 0);
    }
    return value;
  }

  int32(): number {
    return this.uint(4) | 0;
  }

  text(count: number): string {
    return toLatin1(this.take(count));
  }

  /** Reads `count` records, having checked that they fit, so a false count allocates nothing. */
  list<T>(count: number, leastRecordSize: number, readRecord: () => T): T[] {
    if (count * leastRecordSize > this.remaining) fail('damaged');
    return Array.from({ length: count }, readRecord);
  }
}
