import type { Size } from '../types';

/** The picture as large as the box allows. One whose size is unknown takes the whole box. */
export function fitInside(picture: Size, box: Size): Size {
  if (picture.width === 0 || picture.height === 0) return { width: box.width, height: box.height };
  const scale = Math.min(box.width / picture.width, box.height / picture.height);
  return { width: picture.width * scale, height: picture.height * scale };
}

/** Behind transparent pixels: both black and white marks can be read on it. */
export const TRANSPARENCY_BACKDROP = '#B4B4BA';
