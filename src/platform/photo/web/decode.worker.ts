import { expose, transfer } from 'comlink';
import { decodeJpeg } from './jpeg';
import { paint } from './paint';
import type { Decoded, DecodeJob, Source } from './types';

/** Every browser decodes these, so a failure is the file's fault. */
const UNIVERSAL = ['jpg', 'png', 'gif', 'webp', 'bmp'];

async function decodeWhole(job: DecodeJob): Promise<Source> {
  const { file, facts } = job;
  if (facts.extension === 'jpg' && 'ImageDecoder' in self) return decodeJpeg(job);
  const image = await createImageBitmap(file.slice(0, file.size, facts.mimeType)).catch(
    async (error: unknown) => {
      if (facts.extension !== 'heic') throw error;
      return (await import('./heic')).decodeHeic(job);
    },
  );
  return { image, orientation: 1 };
}

async function decode(job: DecodeJob): Promise<Decoded> {
  try {
    const bitmap = paint(await decodeWhole(job), job);
    return transfer(bitmap, [bitmap]);
  } catch {
    return UNIVERSAL.includes(job.facts.extension) ? 'damaged' : 'unsupported';
  }
}

export type Decode = typeof decode;
expose(decode);
