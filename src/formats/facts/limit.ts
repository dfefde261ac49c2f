import { MAX_MEGAPIXELS } from '../../domain/item';
import { fail } from '../bytes';

export function refuseIfTooLarge(width: number, height: number): void {
  if (width * height > MAX_MEGAPIXELS * 1e6) fail('tooLarge');
}
