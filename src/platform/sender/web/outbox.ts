const OUTBOX = 'outbox';

export async function openOutbox(): Promise<FileSystemDirectoryHandle> {
  return (await navigator.storage.getDirectory()).getDirectoryHandle(OUTBOX, { create: true });
}

export async function emptyOutbox(): Promise<void> {
  try {
    await (await navigator.storage.getDirectory()).removeEntry(OUTBOX, { recursive: true });
  } catch {
    // There is none, or another tab is writing to it and a later sweep will find it.
  }
}
