import { contains, fail } from '../bytes';
import {
  TAG,
  findEntry,
  openTiff,
  readDirectory,
  readNumbers,
  readOrientation,
  readPictureRanges,
  type Directory,
  type Tiff,
} from '../containers/tiff';
import type { Reader } from '../reader';
import { isSideways, upright, type Found } from './found';
import { refuseIfTooLarge } from './limit';

/** A raw file's first directory is a preview, and the picture is in one below it. */
async function findPicture(tiff: Tiff, first: Directory): Promise<Directory> {
  const isPreview = async (directory: Directory) =>
    ((await readNumbers(tiff, directory, TAG.subfileType))[0] ?? 0) % 2 === 1;
  if (!(await isPreview(first))) return first;
  for (const offset of await readNumbers(tiff, first, TAG.subDirectories)) {
    const directory = await readDirectory(tiff, offset);
    if (!(await isPreview(directory))) return directory;
  }
  return first;
}

export async function tiffFacts(reader: Reader): Promise<Found> {
  const tiff = await openTiff(reader, reader.whole);
  const first = await readDirectory(tiff);
  const picture = await findPicture(tiff, first);
  const [width = 0] = await readNumbers(tiff, picture, TAG.width);
  const [height = 0] = await readNumbers(tiff, picture, TAG.height);
  refuseIfTooLarge(width, height);
  const values = picture.entries.map(({ value }) => value);
  const needed = values.concat(await readPictureRanges(tiff, picture));
  if (!needed.every((range) => contains(reader.whole, range))) fail('truncated');
  return {
    ...(findEntry(first, TAG.dngVersion)
      ? { mimeType: 'image/x-adobe-dng', extension: 'dng' }
      : { mimeType: 'image/tiff', extension: 'tif' }),
    ...upright(width, height, isSideways(await readOrientation(reader, reader.whole))),
    mayHaveAlpha: !!findEntry(picture, TAG.extraSamples),
  };
}
