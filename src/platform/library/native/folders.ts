import { uuid } from 'expo';
import { Directory, Paths } from 'expo-file-system';
import { Handover } from '../../../../modules/handover';

/** One folder for each item: `file/<name>` and, for a video, `poster.jpg`. */
export const copiesFolder = new Directory(Handover.privateFolder(), 'copies-v1');
/** Files on their way in or out. The iOS picker and share extension stage theirs here too. */
const temporaryFolder = new Directory(Paths.cache, 'temporary');

export const contentsOf = (folder: Directory) => (folder.exists ? folder.list() : []);

/** Whatever earlier launches left there. Listed before this one can have staged anything. */
export const leftovers = contentsOf(temporaryFolder);

export function newTemporaryFolder(): Directory {
  const folder = new Directory(temporaryFolder, uuid.v4());
  folder.create({ intermediates: true });
  return folder;
}

export function deleteIfPresent(entry: { exists: boolean; delete(): void }): void {
  if (entry.exists) entry.delete();
}
