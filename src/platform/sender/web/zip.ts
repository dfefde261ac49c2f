import { makeZip, predictLength } from 'client-zip';
import type { Job } from '../../types';
import { openOutbox } from './outbox';

/** Streamed to disk, so memory does not grow with what is sent. */
export async function zipToDisk(files: File[], { signal, onProgress }: Job): Promise<File> {
  const handle = await (await openOutbox()).getFileHandle(crypto.randomUUID(), { create: true });
  const total = Number(predictLength(files));
  let written = 0;
  const counter = new TransformStream<Uint8Array, Uint8Array>({
    transform(chunk, controller) {
      written += chunk.length;
      onProgress(written / total);
      controller.enqueue(chunk);
    },
  });
  await makeZip(files)
    .pipeThrough(counter)
    .pipeTo(await handle.createWritable(), { signal });
  return new File([await handle.getFile()], 'Photos.zip', { type: 'application/zip' });
}
