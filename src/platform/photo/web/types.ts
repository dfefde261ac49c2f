import type { ItemProblem } from '../../../domain/item';
import type { FileFacts } from '../../../formats/types';
import type { Size } from '../../types';
import type { SettledZoom } from '../types';

/** A part of a picture, at a size in device pixels. */
export interface Cut extends Size {
  region: SettledZoom['region'];
}

export interface DecodeJob {
  file: File;
  facts: FileFacts;
  cut: Cut;
  isThumbnail: boolean;
  colorSpace: PredefinedColorSpace;
}

export type Decoded = ImageBitmap | ItemProblem;

/** A whole decoded picture, still to be turned by its EXIF orientation. */
export interface Source {
  image: ImageBitmap;
  orientation: number;
}
