import type { Item, ItemProblem } from '../domain/item';
import { t } from '../i18n';

export function problemOf(item: Item | undefined, isMissing = false): ItemProblem | null {
  return isMissing ? 'missing' : (item?.problem ?? null);
}

/** What a screen reader says of a page or a cell. Never the file's name. */
export function labelOf(
  item: Item | undefined,
  isMissing: boolean,
  index: number,
  total: number,
): string {
  const place = t(item?.mediaType === 'video' ? 'gallery.video' : 'gallery.photo', {
    position: index + 1,
    total,
  });
  const problem = problemOf(item, isMissing);
  return problem ? `${place}. ${t(`gallery.problem.${problem}`)}` : place;
}

export function clockTime(seconds: number): string {
  const whole = Math.round(seconds);
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
}
