import type { Job } from '../types';
import type { Sender } from './types';
import { emptyOutbox } from './web/outbox';

/** A page is not told when a download has been read. */
const DOWNLOAD_TIME_MS = 60_000;

async function asOneFile(files: File[], job: Job): Promise<File | undefined> {
  return files.length > 1 ? (await import('./web/zip')).zipToDisk(files, job) : files[0];
}

function download(file: File | undefined): void {
  if (!file) return;
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_TIME_MS);
}

async function shareOrDownload(files: File[]): Promise<void> {
  try {
    await navigator.share({ files });
  } catch (error) {
    if (error instanceof DOMException && error.name === 'AbortError') return;
    // Chromium's `canShare` says yes to counts, sizes and types that `share` then refuses.
    download(
      await asOneFile(files, { signal: new AbortController().signal, onProgress: () => null }),
    );
  }
}

export const sender: Sender = {
  async prepare(ids, options, job) {
    const { outgoingFiles } = await import('./web/outgoing');
    const { files, uncleanedCount } = await outgoingFiles(ids, options, job);
    const hasShareSheet = 'canShare' in navigator && navigator.canShare({ files });
    const file = hasShareSheet ? undefined : await asOneFile(files, job);
    return {
      fileCount: files.length,
      leftOutCount: ids.length - files.length,
      uncleanedCount,
      send: async () => (hasShareSheet ? shareOrDownload(files) : download(file)),
      discard: emptyOutbox,
    };
  },
  // A page cannot close the system's share sheet.
  dismiss: () => null,
  sweep: emptyOutbox,
};
