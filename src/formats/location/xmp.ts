import { fromLatin1 } from '../bytes';
import type { ByteRange } from '../types';
import type { Edits } from './edits';

const STRUCTURE = /^(adobe:ns:meta\/|http:\/\/www\.w3\.org\/1999\/02\/22-rdf-syntax-ns#)$/;
/** What a viewer needs for gain maps, motion photos and panoramas. */
const RENDERING =
  /^http:\/\/ns\.(adobe\.com\/hdr-gain-map|apple\.com\/(HDRGainMap|pixeldatainfo)|google\.com\/photos\/1\.0\/(camera|container|panorama))\//;
const PLACES = /^http:\/\/(ns\.adobe\.com\/(exif|photoshop)|iptc\.org\/std)\//;
/** In those namespaces, the properties that hold a maker's own data or a compass bearing. */
const OPAQUE = /makernote|shot_log|heading/i;

const TAG = /<[^<>]*>/g;
const ATTRIBUTE = /\s([\w.:-]{1,100})\s{0,16}=\s{0,16}("[^"]*"|'[^']*')/g;
const blank = (text: string) => ' '.repeat(text.length);

/** The packet with only the properties that rendering needs, and spaces for all else. */
export async function cleanXmp({ reader, keepsLocation }: Edits, range: ByteRange) {
  const text = await reader.text(range);
  const nothing = () => fromLatin1(blank(text));
  const namespaces = new Map<string, string>();
  const isKept = (name: string) => {
    const uri = namespaces.get(name.slice(0, name.indexOf(':'))) ?? '';
    if (STRUCTURE.test(uri) || (keepsLocation && PLACES.test(uri))) return true;
    return RENDERING.test(uri) && !OPAQUE.test(name);
  };
  const keepAttribute = (attribute: string, name: string) =>
    name.startsWith('xmlns:') || isKept(name) ? attribute : blank(attribute);

  let cleaned = '';
  let depth = 0;
  let droppedDepth = 0;
  for (const { 0: tag, index } of text.matchAll(TAG)) {
    const content = text.slice(cleaned.length, index);
    cleaned += depth > 0 && droppedDepth === 0 ? content : blank(content);
    const name = /^<\/?([\w.:-]+)/.exec(tag)?.[1];
    if (name === undefined) {
      cleaned += tag.startsWith('<?xpacket') && droppedDepth === 0 ? tag : blank(tag);
      continue;
    }
    // A quote outside an attribute means that the tag was misread, so nothing is trusted.
    if (/["']/.test(tag.replace(ATTRIBUTE, ''))) return nothing();
    for (const [, attribute = '', value = ''] of tag.matchAll(ATTRIBUTE)) {
      if (attribute.startsWith('xmlns:')) namespaces.set(attribute.slice(6), value.slice(1, -1));
    }
    const step = tag.startsWith('</') ? -1 : tag.endsWith('/>') ? 0 : 1;
    if (droppedDepth > 0 || !isKept(name)) {
      droppedDepth = Math.max(0, droppedDepth + step);
      cleaned += blank(tag);
    } else {
      depth += step;
      cleaned += tag.replace(ATTRIBUTE, keepAttribute);
    }
  }
  return depth === 0 && droppedDepth === 0 ? fromLatin1(cleaned.padEnd(text.length)) : nothing();
}
