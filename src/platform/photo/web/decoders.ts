import { wrap } from 'comlink';
import type { ItemId } from '../../../domain/item';
import { openFile } from '../../library/web/files';
import type { Decode } from './decode.worker';
import type { Cut, Decoded } from './types';
import { decodeVideoFrame } from './videoFrame';

export const DECODER_COUNT = Math.min(4, Math.max(2, navigator.hardwareConcurrency));
export const colorSpace = matchMedia('(color-gamut: p3)').matches ? 'display-p3' : 'srgb';

const startDecoder = () =>
  wrap<Decode>(new Worker(new URL('./decode.worker.ts', import.meta.url), { type: 'module' }));

// Started now, so that the first photo does not wait for one. The last used is used next, which
// keeps the HEIC decoder's memory in as few of them as possible.
const idle = Array.from({ length: DECODER_COUNT }, startDecoder);

export async function decode(id: ItemId, cut: Cut, isThumbnail: boolean): Promise<Decoded | null> {
  const opened = await openFile(id);
  if (!opened.facts) return opened.problem;
  const job = { file: opened.file, facts: opened.facts, cut, isThumbnail, colorSpace } as const;
  if (opened.facts.isVideo) return decodeVideoFrame(id, job);
  const decoder = idle.pop() ?? startDecoder();
  return decoder(job).finally(() => idle.push(decoder));
}
