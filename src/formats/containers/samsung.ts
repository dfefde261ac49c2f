import { after, between, contains, endOf, fail } from '../bytes';
import type { Reader } from '../reader';
import type { ByteRange } from '../types';

export interface SamsungField {
  name: string;
  /** Its record in the directory. */
  record: ByteRange;
  /** Its header, name and data. */
  block: ByteRange;
  data: ByteRange;
}

const RECORD_SIZE = 12;

/** Samsung appends named blocks to a file, then a directory of them (SEFH), its size and "SEFT". */
export async function readSamsungTrailer(
  reader: Reader,
  range: ByteRange,
): Promise<{ directory: ByteRange; fields: SamsungField[] } | null> {
  const footer = endOf(range) - 8;
  if (footer < range.offset || !(await reader.hasAt(footer + 4, 'SEFT'))) return null;
  const directory = between(footer - (await reader.uint(footer, 4, true)), footer);
  if (!contains(range, directory) || !(await reader.hasAt(directory.offset, 'SEFH'))) return null;
  const cursor = (await reader.cursor(directory, true)).skip(8);
  const records = cursor.list(cursor.uint(4), RECORD_SIZE, () => ({
    record: { offset: directory.offset + cursor.position, length: RECORD_SIZE },
    block: { offset: directory.offset - cursor.skip(4).uint(4), length: cursor.uint(4) },
  }));
  const fields: SamsungField[] = [];
  for (const { record, block } of records) {
    if (!contains(between(range.offset, directory.offset), block)) fail('damaged');
    const nameLength = await reader.uint(block.offset + 4, 4, true);
    const name = await reader.text(after(block, 8), Math.min(nameLength, 64));
    fields.push({ name, record, block, data: after(block, 8 + nameLength) });
  }
  return { directory, fields };
}
