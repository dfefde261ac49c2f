import type { ItemId } from '../../../domain/item';
import { findLocationPatches } from '../../../formats/location';
import { createNamer } from '../../../formats/outgoingNames';
import { probeFile } from '../../../formats/probe';
import type { Patch } from '../../../formats/types';
import { readOriginal } from '../../library/web/files';
import type { Job } from '../../types';

const sourceOf = (blob: Blob) => ({
  size: blob.size,
  read: async (offset: number, length: number) =>
    new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
});

/** Slices are references, so a patched video takes no more memory than its patches. */
function patched(file: File, patches: readonly Patch[]): BlobPart[] {
  let end = 0;
  const parts = patches.flatMap(({ offset, bytes }) => {
    const untouched = file.slice(end, offset);
    end = offset + bytes.length;
    return [untouched, bytes as Uint8Array<ArrayBuffer>];
  });
  return [...parts, file.slice(end)];
}

export async function outgoingFiles(
  ids: readonly ItemId[],
  options: { keepsLocation: boolean },
  job: Job,
) {
  const nameOf = createNamer();
  const files: File[] = [];
  let uncleanedCount = 0;
  for (const [index, id] of ids.entries()) {
    job.signal.throwIfAborted();
    job.onProgress(index / ids.length);
    const original = await readOriginal(id);
    const facts = original && (await probeFile(sourceOf(original))).facts;
    if (!facts) continue;
    const patches = await findLocationPatches(sourceOf(original), options);
    if (!patches) uncleanedCount += 1;
    const name = nameOf({ name: original.name, extension: facts.extension });
    const { lastModified } = original;
    files.push(
      new File(patched(original, patches ?? []), name, { type: facts.mimeType, lastModified }),
    );
  }
  return { files, uncleanedCount };
}
