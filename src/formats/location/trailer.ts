import { between, concat, contains, endOf, uintBytes } from '../bytes';
import { readSamsungTrailer } from '../containers/samsung';
import { orNull } from '../reader';
import type { ByteRange } from '../types';
import type { Edits } from './edits';
import { cleanMovie } from './movie';

/** The others include the mobile network's country, and whole unedited pictures. */
const SAMSUNG_FIELDS = /^(MotionPhoto_(Data|Version)|Image_UTC_Data)$/;
const SAMSUNG_COUNT_OFFSET = 8;

/** The clip, cleaned, as a part to keep. One that cannot be cleaned is left to be erased. */
export async function keepClip(edits: Edits, clip: ByteRange | null): Promise<ByteRange[]> {
  const cleaned = clip && (await edits.attempt(() => cleanMovie(edits, clip)));
  return cleaned ? [cleaned] : [];
}

/** Takes all but the motion photo's fields out of Samsung's directory, and returns what to keep. */
export async function keepSamsungTrailer(edits: Edits, range: ByteRange, clip: ByteRange | null) {
  const trailer = await orNull(readSamsungTrailer(edits.reader, range));
  if (!trailer) return [];
  const { directory } = trailer;
  const fields = trailer.fields.filter(({ name }) => SAMSUNG_FIELDS.test(name));
  const records: Uint8Array[] = [];
  for (const { record } of fields) records.push(await edits.reader.bytes(record));
  const table = concat([uintBytes(fields.length, 4, true), ...records]);
  edits.write(directory.offset + SAMSUNG_COUNT_OFFSET, table);
  return [
    { offset: directory.offset, length: SAMSUNG_COUNT_OFFSET + table.length },
    between(endOf(directory), endOf(range)),
    ...fields.map(({ block }) =>
      clip && contains(block, clip) ? between(block.offset, clip.offset) : block,
    ),
  ];
}
