import { FileMode, type Directory, type File } from 'expo-file-system';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import { Handover } from '../../../modules/handover';
import { findLocationPatches } from '../../formats/location';
import { createNamer } from '../../formats/outgoingNames';
import { uriOf } from '../library/native/copies';
import { copyInto, sourceOf } from '../library/native/files';
import { deleteIfPresent, leftovers, newTemporaryFolder } from '../library/native/folders';
import type { Sender } from './types';

/** These open the photo library or the owner's contacts. */
const LEADS_TO_OTHER_PHOTOS = [
  'com.apple.UIKit.activity.AssignToContact',
  'com.apple.mobileslideshow.StreamShareService',
];

/** An Android receiver reads after the sheet has closed, so these wait for the next sweep. */
const sentFolders: Directory[] = [];

const deleteAll = (entries: (Directory | File)[]) =>
  Promise.resolve().then(() => entries.forEach(deleteIfPresent));

/** In place, in the app's own copy. Resolves to whether the file could be cleaned. */
async function clean(file: File, options: { keepsLocation: boolean }): Promise<boolean> {
  const patches = await findLocationPatches(sourceOf(file.uri, file.size), options);
  if (!patches) return false;
  const handle = file.open(FileMode.ReadWrite);
  try {
    for (const { offset, bytes } of patches) {
      handle.offset = offset;
      await handle.writeBytes(bytes.slice());
    }
  } finally {
    handle.close();
  }
  return true;
}

async function openSheet(urls: string[], type: string): Promise<void> {
  // A pinned app cannot start another. The system asks again before it pins.
  const wasPinned = Platform.OS === 'android' && (await Handover.isContained());
  if (wasPinned) await Handover.setPinned(false);
  try {
    await Share.open({
      urls,
      type,
      failOnCancel: false,
      excludedActivityTypes: LEADS_TO_OTHER_PHOTOS,
    });
  } finally {
    // It fails while the receiving app is in front; the Viewer then offers Pin Screen.
    if (wasPinned) await Handover.setPinned(true).catch(() => null);
  }
}

export const sender: Sender = {
  async prepare(ids, options, { signal, onProgress }) {
    const folder = newTemporaryFolder();
    sentFolders.push(folder);
    const discard = () => deleteAll([folder]);
    const nameOf = createNamer();
    const urls: string[] = [];
    const kinds = new Set<string>();
    let uncleanedCount = 0;
    for (const [index, id] of ids.entries()) {
      const copy = await copyInto(folder, uriOf(id), nameOf).catch(() => null);
      if (signal.aborted) {
        await discard();
        throw new Error('Cancelled');
      }
      onProgress((index + 1) / ids.length);
      if (!copy?.facts) continue;
      if (!(await clean(copy.file, options))) uncleanedCount += 1;
      urls.push(copy.file.uri);
      kinds.add(copy.facts.isVideo ? 'video/*' : 'image/*');
    }
    const [kind = '*/*', otherKind] = kinds;
    return {
      fileCount: urls.length,
      leftOutCount: ids.length - urls.length,
      uncleanedCount,
      send: () => openSheet(urls, otherKind ? '*/*' : kind),
      discard,
    };
  },
  dismiss: () => void Handover.dismissSystemUi(),
  sweep: () => deleteAll([...leftovers.splice(0), ...sentFolders.splice(0)]),
};
