import type { ItemId } from '../../../domain/item';
import { findLocationPatches } from '../../../formats/location';
import { createNamer } from '../../../formats/outgoingNames';
import type { Patch } from '../../../formats/types';
import { sourceOf } from '../../library/web/blobSource';
import { openFile } from '../../library/web/files';
import type { Job } from '../../types';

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
    const { file: original, facts } = await openFile(id);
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
