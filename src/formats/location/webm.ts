import { after, concat, fail, uintBytes } from '../bytes';
import { ELEMENT, readElements, readUint, readWebm, readWebmTracks } from '../containers/webm';
import type { Edits } from './edits';

const METADATA: readonly number[] = [ELEMENT.tags, ELEMENT.attachments, ELEMENT.chapters];
const VIDEO_AND_AUDIO = [1, 2];
/** A Void element's id, and the mark of a size that takes seven more bytes. */
const VOID_START = Uint8Array.of(ELEMENT.void, 0x01);
const VOID_HEADER_SIZE = 9;

export async function cleanWebm(edits: Edits): Promise<void> {
  if (edits.keepsLocation) return;
  const { reader } = edits;
  const segment = await readElements(reader, (await readWebm(reader)).segment.body);
  for (const track of await readWebmTracks(reader, segment)) {
    const type = await readUint(reader, track, ELEMENT.trackType);
    if (!VIDEO_AND_AUDIO.includes(type)) fail('unsupported');
  }
  for (const { id, body } of segment) {
    if (id === ELEMENT.void) edits.erase(body);
    if (!METADATA.includes(id) || body.length < VOID_HEADER_SIZE) continue;
    edits.write(body.offset, concat([VOID_START, uintBytes(body.length - VOID_HEADER_SIZE, 7)]));
    edits.erase(after(body, VOID_HEADER_SIZE));
  }
}
