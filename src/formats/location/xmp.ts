import { fromLatin1 } from '../bytes';
import type { Reader } from '../reader';
import type { ByteRange } from '../types';
import type { Edits } from './edits';

const ANY = /^/;

/** What stays, by namespace: XMP's own frame, what viewers need to draw the file, and the credit. */
const KEPT_NAMES = new Map([
  ['adobe:ns:meta/', ANY],
  ['http://www.w3.org/1999/02/22-rdf-syntax-ns#', ANY],
  ['http://ns.adobe.com/hdr-gain-map/1.0/', ANY],
  ['http://ns.apple.com/HDRGainMap/1.0/', ANY],
  ['http://ns.apple.com/pixeldatainfo/1.0/', ANY],
  ['http://ns.apple.com/depthData/1.0/', ANY],
  ['http://ns.apple.com/portraitEffectsMatte/1.0/', ANY],
  ['http://ns.apple.com/semanticSegmentationMatte/1.0/', ANY],
  ['http://ns.google.com/photos/1.0/container/', ANY],
  ['http://ns.google.com/photos/1.0/container/item/', ANY],
  ['http://ns.google.com/photos/1.0/panorama/', ANY],
  ['http://ns.google.com/photos/1.0/camera/', /^(MotionPhoto|MicroVideo)/],
  ['http://ns.adobe.com/tiff/1.0/', /^Orientation$/],
  ['http://ns.adobe.com/xap/1.0/', /^(CreateDate|ModifyDate|CreatorTool|Rating)$/],
  ['http://purl.org/dc/elements/1.1/', /^(creator|rights)$/],
]);

const TOKEN =
  /<!--[^]*?(?:-->|$)|<!\[CDATA\[[^]*?(?:]]>|$)|<(?:[^<>"']|"[^<"]*"|'[^<']*')*>|[^<]+|</g;
const ATTRIBUTE = /[ \t\r\n]([\w:.-]+)\s*=\s*("[^"]*"|'[^']*')/g;
const PACKET_MARK = /^<\?xpacket (begin=.{2,8} id=.\w{24}.|end=.[rw].)\s*\?>$/;

const blank = (text: string) => ' '.repeat(text.length);

/** Turns everything else into spaces. Null where the text is not well-formed XML. */
function filterXmp(xmp: string): string | null {
  const namespaces = new Map<string, string>();
  const isKept = (name: string) => {
    const [prefix = '', local = ''] = name.split(':');
    if (prefix === 'xmlns' || prefix === 'xml') return true;
    return KEPT_NAMES.get(namespaces.get(prefix) ?? '')?.test(local) ?? false;
  };
  const open: { name: string; isKept: boolean }[] = [];
  let filtered = '';
  for (const token of xmp.match(TOKEN) ?? []) {
    const parent = open[open.length - 1];
    const [start = '', slash, name] = /^<(\/?)([\w:.-]+)/.exec(token) ?? [];
    if (token === '<') return null;
    if (!name) {
      const isText = !token.startsWith('<') && parent?.isKept;
      filtered += isText || PACKET_MARK.test(token) ? token : blank(token);
    } else if (slash) {
      if (open.pop()?.name !== name) return null;
      filtered += parent?.isKept ? token : blank(token);
    } else {
      const attributes = [...token.matchAll(ATTRIBUTE)];
      if (!/^\s*\/?>$/.test(token.slice(start.length).replace(ATTRIBUTE, ''))) return null;
      for (const [, key = '', value = ''] of attributes) {
        if (key.startsWith('xmlns:')) namespaces.set(key.slice(6), value.slice(1, -1));
      }
      const element = { name, isKept: (parent?.isKept ?? true) && isKept(name) };
      if (!token.endsWith('/>')) open.push(element);
      filtered += element.isKept
        ? token.replace(ATTRIBUTE, (text, key: string) => (isKept(key) ? text : blank(text)))
        : blank(token);
    }
  }
  return open.length === 0 ? filtered : null;
}

export async function cleanXmp(reader: Reader, range: ByteRange, edits: Edits): Promise<void> {
  const xmp = await reader.text(range);
  edits.write(range.offset, fromLatin1(filterXmp(xmp) ?? blank(xmp)));
}
