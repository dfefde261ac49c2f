import { between, contains } from './bytes';
import { readSamsungTrailer } from './containers/samsung';
import { orNull, type Reader } from './reader';
import type { ByteRange } from './types';

async function samsungClip(reader: Reader): Promise<ByteRange | null> {
  const trailer = await readSamsungTrailer(reader, reader.whole);
  const data = trailer?.fields.find(({ name }) => name === 'MotionPhoto_Data')?.data;
  if (!data || !(await reader.hasAt(data.offset, 'mpv2'))) return data ?? null;
  const pointer = (await reader.cursor(data)).skip(4);
  return { offset: pointer.uint(4), length: pointer.uint(4) };
}

/** An XMP property is written as an attribute or as an element. */
function numberIn(xmp: string, property: string): number {
  return Number(new RegExp(`:${property}(?:\\s*=\\s*["']|>)(\\d{1,15})`).exec(xmp)?.[1] ?? 0);
}

/** Motion Photo 1.0 lists the appended files in order; MicroVideo gives a distance from the end. */
function googleClip(xmp: string, fileSize: number): ByteRange {
  const items = xmp.split(/<\w{1,32}:Item[\s>]/).slice(1);
  const index = items.findIndex((item) => /:Semantic(\s*=\s*["']|>)MotionPhoto/.test(item));
  if (index < 0) return between(fileSize - numberIn(xmp, 'MicroVideoOffset'), fileSize);
  const lengths = items.slice(index).map((item) => numberIn(item, 'Length'));
  const offset = lengths.reduce((start, length) => start - length, fileSize);
  return { offset, length: lengths[0] ?? 0 };
}

/** `declared` is a JPEG's XMP packet, or the body of a HEIF file's `mpvd` box. */
export async function findMotionClip(
  reader: Reader,
  declared: { xmp?: ByteRange | null; boxBody?: ByteRange },
): Promise<ByteRange | null> {
  const xmp = declared.xmp ? await reader.text(declared.xmp) : '';
  const candidates = [
    await orNull(samsungClip(reader)),
    declared.boxBody,
    googleClip(xmp, reader.size),
  ];
  for (const clip of candidates) {
    // Editors drop the clip and leave the XMP that announces it.
    if (!clip || clip.length < 8 || !contains(reader.whole, clip)) continue;
    if (await reader.hasAt(clip.offset + 4, 'ftyp')) return clip;
  }
  return null;
}
