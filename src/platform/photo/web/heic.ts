import load, { type HeifImage } from 'libheif-js/libheif-wasm/libheif-bundle.mjs';
import { sourceOfBytes } from '../../../formats/bytes';
import { readHeifColour } from '../../../formats/colour';
import { readHeif } from '../../../formats/containers/heif';
import { Reader } from '../../../formats/reader';
import type { DecodeJob } from './types';

const ASPECT_TOLERANCE = 0.02;
const loading = load();

const aspectOf = (image: HeifImage) => image.get_width() / image.get_height();

/** For browsers that cannot decode HEIC. libheif applies the file's turns and crops. */
export async function decodeHeic({ file, isThumbnail }: DecodeJob): Promise<ImageBitmap> {
  const libheif = await loading;
  const bytes = new Uint8Array(await file.arrayBuffer());
  const { primary, references } = await readHeif(new Reader(sourceOfBytes(bytes)));
  const { isDisplayP3 } = await readHeifColour(sourceOfBytes(bytes));
  const reader = new libheif.HeifDecoder();
  const images = reader.decode(bytes);
  const open = (id: number) => {
    const image = new libheif.HeifImage(
      libheif.heif_js_context_get_image_handle(reader.decoder, id),
    );
    images.push(image);
    return image;
  };
  try {
    const picture = open(primary.id);
    const link = references.find(({ type, to }) => type === 'thmb' && to.includes(primary.id));
    const small = isThumbnail && link ? open(link.from) : picture;
    // A thumbnail of another shape was made before a crop.
    const isFaithful = Math.abs(aspectOf(small) / aspectOf(picture) - 1) < ASPECT_TOLERANCE;
    const image = isFaithful ? small : picture;
    const colorSpace = isDisplayP3 ? 'display-p3' : 'srgb';
    const [width, height] = [image.get_width(), image.get_height()];
    // Firefox has no colour spaces here, and throws on the shorter form of this call.
    const data = new Uint8ClampedArray(width * height * 4);
    const target = new ImageData(data, width, height, { colorSpace });
    const pixels = await new Promise<ImageData | null>((resolve) => image.display(target, resolve));
    if (!pixels) throw new Error('The HEIC file does not decode.');
    return await createImageBitmap(pixels);
  } finally {
    images.forEach((image) => image.free());
    libheif.heif_context_free(reader.decoder);
  }
}
