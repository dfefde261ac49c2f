import { itemWithProblem, type Item, type ItemId } from '../../domain/item';
import { listen } from '../listen';
import type { Library } from './types';
import { findMissing, keep, otherTabs, sweep } from './web/copies';
import { openFile } from './web/files';

/** Enough to keep the disk busy, and few enough that the page on screen is not kept waiting. */
const READS_AT_ONCE = 8;

async function describeOne(id: ItemId): Promise<Item> {
  const opened = await openFile(id);
  if (!opened.facts) return itemWithProblem(id, opened.problem, opened.file?.name);
  const { isVideo, width, height, durationSec, clip } = opened.facts;
  const mediaType = isVideo ? 'video' : (opened.clip ?? clip) ? 'livePhoto' : 'photo';
  return { id, mediaType, width, height, durationSec, name: opened.file.name, problem: null };
}

async function playableOf(id: ItemId): Promise<Blob | null> {
  const opened = await openFile(id);
  if (!opened.facts) return null;
  const { file, facts, clip } = opened;
  if (facts.isVideo) return file.slice(0, file.size, facts.mimeType);
  if (!facts.clip) return clip;
  return file.slice(facts.clip.offset, facts.clip.offset + facts.clip.length, 'video/mp4');
}

export const library: Library = {
  async describe(ids) {
    const items: Item[] = [];
    for (let start = 0; start < ids.length; start += READS_AT_ONCE) {
      items.push(...(await Promise.all(ids.slice(start, start + READS_AT_ONCE).map(describeOne))));
    }
    return items;
  },
  findMissing,
  // A browser's picker hands over whole files.
  findInCloud: () => Promise.resolve([]),
  fetchOriginals: () => Promise.resolve(),
  keep,
  sweep,
  async openPlayable(id) {
    const blob = await playableOf(id);
    const uri = blob && URL.createObjectURL(blob);
    return uri ? { uri, release: () => URL.revokeObjectURL(uri) } : null;
  },
  onChange: (listener) => listen(otherTabs, 'message', listener),
};
