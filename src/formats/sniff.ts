import { fail } from './bytes';
import type { Reader } from './reader';

export type Container =
  'jpeg' | 'png' | 'gif' | 'webp' | 'bmp' | 'tiff' | 'heif' | 'movie' | 'webm';

/** `?` stands for any byte. */
const SIGNATURES: readonly (readonly [string, Container | 'unsupported'])[] = [
  ['\xff\xd8\xff', 'jpeg'],
  ['\x89PNG\r\n\x1a\n', 'png'],
  ['GIF87a', 'gif'],
  ['GIF89a', 'gif'],
  ['RIFF????WEBP', 'webp'],
  ['BM?????????????\0\0\0', 'bmp'],
  ['II*\0', 'tiff'],
  ['MM\0*', 'tiff'],
  ['\x1a\x45\xdf\xa3', 'webm'],
  ['????ftypcrx ', 'unsupported'], // Canon raw
  ['????ftyp', 'movie'],
  ...['moov', 'mdat', 'wide', 'free'].map((type) => [`\0???${type}`, 'movie'] as const),
  ...[
    '\xff\x0a', // JPEG XL
    '\0\0\0\x0cJXL ',
    '\0\0\0\x0cjP  ', // JPEG 2000
    '8BPS', // Photoshop
    '\0\0\x01\0', // Windows icon
    'II+\0', // BigTIFF
    'MM\0+',
    'IIRO', // Olympus raw
    'IIU\0', // Panasonic raw
    'FUJIFILMCCD-RAW',
    'RIFF????AVI ',
    'FLV\x01',
    'OggS',
    '\0\0\x01\xba', // MPEG program stream
    '\x30\x26\xb2\x75', // Windows Media
  ].map((signature) => [signature, 'unsupported'] as const),
];

const HEIF_BRANDS = /^(mif1|msf1|hei[cxms]|hev[cx]|avi[fs])$/;

function agrees(head: string, signature: string): boolean {
  return Array.from(signature.slice(0, head.length)).every(
    (expected, at) => expected === '?' || expected === head[at],
  );
}

/** The major brand, the version and the compatible brands of an ISO base media file. */
export async function readBrands(reader: Reader): Promise<string[]> {
  if (!(await reader.hasAt(4, 'ftyp'))) return [];
  const brands = await reader.text({ offset: 8, length: (await reader.uint(0, 4)) - 8 }, 256);
  return brands.match(/[^]{4}/g) ?? [];
}

export async function sniff(reader: Reader): Promise<Container> {
  if (reader.size === 0) fail('empty');
  const head = await reader.text(reader.whole, 1024);
  const matches = SIGNATURES.filter(([signature]) => agrees(head, signature));
  const kind = matches.find(([signature]) => signature.length <= head.length)?.[1];
  if (kind === 'unsupported' || (!kind && /<svg[\s>]/.test(head))) fail('unsupported');
  if (!kind) {
    const isCutSignature = matches.some(([start]) => !start.startsWith('?') || head[0] === '\0');
    fail(isCutSignature ? 'truncated' : 'notMedia');
  }
  if (kind !== 'movie') return kind;
  return (await readBrands(reader)).some((brand) => HEIF_BRANDS.test(brand)) ? 'heif' : 'movie';
}
