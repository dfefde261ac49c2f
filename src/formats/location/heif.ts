import { after, fail } from '../bytes';
import { childrenOf, findBox, needBox } from '../containers/boxes';
import { exifOfItem, readHeif, soleExtent, type HeifItem } from '../containers/heif';
import type { Reader } from '../reader';
import { freeAllBut } from './boxEdits';
import { cleanBoxFile } from './boxFile';
import type { Edits } from './edits';
import { cleanExif } from './exif';
import { cleanXmp } from './xmp';

const META_BOXES = ['hdlr', 'dinf', 'pitm', 'iloc', 'iinf', 'iref', 'iprp', 'idat', 'grpl'];
const PICTURE_ITEMS = ['hvc1', 'av01', 'avc1', 'grid', 'iden', 'iovl', 'tmap'];
const OTHER_DATA_ITEMS = ['mime', 'uri '];
/** The settings of an iPhone's Photographic Style. */
const APPLE_STYLES = ':photo:metadata:styles\0';

const isPlainXmp = ({ type, description }: HeifItem) =>
  type === 'mime' && /\0application\/rdf\+xml\0*$/.test(description);

export async function cleanHeif(reader: Reader, edits: Edits): Promise<void> {
  const { boxes, items } = await readHeif(reader);
  if (boxes.filter(({ type }) => type === 'meta').length > 1) fail('damaged');
  const meta = await childrenOf(reader, needBox(boxes, 'meta'), 4);
  freeAllBut(META_BOXES, meta, edits);

  const kept: HeifItem[] = [];
  for (const item of items) {
    if (item.type === 'Exif') await cleanExif(reader, await exifOfItem(reader, item), edits);
    else if (isPlainXmp(item)) await cleanXmp(reader, soleExtent(item), edits);
    else if (OTHER_DATA_ITEMS.includes(item.type)) {
      if (!item.description.includes(APPLE_STYLES)) continue;
    } else if (!PICTURE_ITEMS.includes(item.type)) fail('unsupported');
    kept.push(item);
  }
  // A caption is four strings after a version, and zeros make them empty.
  for (const { type, body } of new Set(items.flatMap(({ properties }) => properties))) {
    if (type === 'udes') edits.wipe(after(body, 4));
  }

  const extents = kept.flatMap((item) => item.extents);
  const inlineData = findBox(meta, 'idat');
  if (inlineData) edits.wipeExcept(inlineData.body, extents);
  await cleanBoxFile(reader, reader.whole, edits, extents);
}
