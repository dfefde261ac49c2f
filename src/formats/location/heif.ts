import { between, endOf, fail } from '../bytes';
import { childrenOf, findBox } from '../containers/boxes';
import { exifOfItem, readHeif, soleExtent, type HeifItem } from '../containers/heif';
import { findMotionClip } from '../motionClip';
import type { Edits } from './edits';
import { cleanExif } from './exif';
import { cleanMovieBox, freeBoxesBut } from './movie';
import { keepClip, keepSamsungTrailer } from './trailer';
import { cleanXmp } from './xmp';

const IN_FILE = ['ftyp', 'meta', 'mdat', 'moov', 'mpvd', 'sefd'];
const IN_META = ['hdlr', 'dinf', 'pitm', 'iinf', 'iref', 'iprp', 'idat', 'iloc', 'grpl'];
const PICTURES = ['hvc1', 'av01', 'avc1', 'vvc1', 'grid', 'iden', 'iovl', 'tmap'];
const APPLE_STYLES = 'tag:apple.com,2023:photo:metadata:styles';

async function cleanItem(edits: Edits, item: HeifItem): Promise<void> {
  if (item.type === 'Exif') {
    const exif = await exifOfItem(edits.reader, item);
    edits.write(exif.offset, await cleanExif(edits, exif));
  } else if (item.description.includes('application/rdf+xml')) {
    const xmp = soleExtent(item);
    edits.write(xmp.offset, await cleanXmp(edits, xmp));
  } else if (!PICTURES.includes(item.type) && !item.description.includes(APPLE_STYLES)) {
    item.extents.forEach((extent) => edits.erase(extent));
  }
}

export async function cleanHeif(edits: Edits): Promise<void> {
  const { reader } = edits;
  const { boxes, items, primary } = await readHeif(reader);
  if (!PICTURES.includes(primary.type)) fail('unsupported');
  for (const item of items) await cleanItem(edits, item);
  freeBoxesBut(edits, boxes, IN_FILE);
  freeBoxesBut(edits, await childrenOf(reader, findBox(boxes, 'meta'), 4), IN_META);

  const animation = findBox(boxes, 'moov');
  if (animation) await cleanMovieBox(edits, animation, 0);
  const clip = await findMotionClip(reader, { boxBody: findBox(boxes, 'mpvd')?.body });
  const kept = [
    ...items.flatMap(({ extents }) => extents),
    ...(await keepClip(edits, clip)),
    ...(await keepSamsungTrailer(edits, reader.whole, clip)),
  ];
  // An animation's frames lie in `mdat` without being items.
  const holders = animation ? ['mpvd', 'sefd'] : ['mpvd', 'sefd', 'mdat'];
  for (const { type, body } of boxes) if (holders.includes(type)) edits.eraseAround(body, kept);
  const last = boxes.at(-1);
  if (last) edits.eraseAround(between(endOf(last.body), reader.size), kept);
}
