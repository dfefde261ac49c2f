import type { FileFacts } from '../types';

/** What a format's parser found. The rest is as for a plain, opaque still. */
export type Found = Pick<FileFacts, 'mimeType' | 'extension' | 'width' | 'height'> &
  Partial<FileFacts>;

export function upright(width: number, height: number, isSideways: boolean) {
  return isSideways ? { width: height, height: width } : { width, height };
}

export const isSideways = (exifOrientation: number | null): boolean => (exifOrientation ?? 1) >= 5;
