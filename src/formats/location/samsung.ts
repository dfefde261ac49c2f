import { after, between, concat, endOf, uintBytes } from '../bytes';
import { SAMSUNG_HEADER_SIZE, readSamsungTrailer } from '../containers/samsung';
import type { Reader } from '../reader';
import type { ByteRange } from '../types';
import type { Edits } from './edits';

/** The others include the mobile network's country and the picture as it was before an edit. */
const KEPT_FIELDS =
  /^(Image_UTC_Data|MotionPhoto_Version|Color_Display_P3|(Super_)?SlowMotion_Data)$/;
const POINTER_SIZE = 12;

/** Rewrites the trailer's directory and returns the ranges that stay. The caller wipes the rest. */
export async function filterSamsungTrailer(
  reader: Reader,
  range: ByteRange,
  edits: Edits,
): Promise<ByteRange[]> {
  const trailer = await readSamsungTrailer(reader, range);
  if (!trailer) return [];
  const { directory, fields } = trailer;
  const kept = [between(directory.offset, endOf(range))];
  const records: Uint8Array[] = [];
  for (const { name, record, block, data } of fields) {
    if (KEPT_FIELDS.test(name)) kept.push(block);
    else if (name !== 'MotionPhoto_Data') continue;
    // The data is a pointer to the clip, or the clip itself, which the caller cleans and keeps.
    else kept.push(data.length === POINTER_SIZE ? block : between(block.offset, data.offset));
    records.push(await reader.bytes(record));
  }
  const list = after(directory, SAMSUNG_HEADER_SIZE - 4);
  const bytes = new Uint8Array(list.length);
  bytes.set(concat([uintBytes(records.length, 4, true), ...records]));
  edits.write(list.offset, bytes);
  return kept;
}
