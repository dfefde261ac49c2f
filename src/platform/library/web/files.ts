import type { ItemId, PickedItem } from '../../../domain/item';
import { pairLivePhotos, readContentId, type PickedFile } from '../../../formats/livePhoto';
import { splitName } from '../../../formats/outgoingNames';
import { probeFile } from '../../../formats/probe';
import type { FileFacts, Probe } from '../../../formats/types';
import { sourceOf } from './blobSource';
import { hold, readCopy, type Copy } from './copies';

/** Up to this many files, a still and a movie pair by identifier even under different names. */
const FEW_FILES = 50;
const REMEMBERED_PROBES = 500;

export type OpenFile = Copy & { facts: FileFacts; problem: null };
type Opened = OpenFile | { file?: File; facts: null; problem: NonNullable<Probe['problem']> };

const probes = new Map<ItemId, Promise<Probe>>();

export async function openFile(id: ItemId): Promise<Opened> {
  const copy = await readCopy(id);
  if (!copy) return { facts: null, problem: 'missing' };
  if (probes.size > REMEMBERED_PROBES) probes.clear();
  const probing = probes.get(id) ?? probeFile(sourceOf(copy.file));
  probes.set(id, probing);
  const probe = await probing;
  if (probe.problem === 'missing') probes.delete(id);
  return { ...copy, ...probe };
}

async function inspect(files: readonly File[]): Promise<(PickedFile & { file: File })[]> {
  const inspected = [];
  for (const file of files) {
    const { facts } = await probeFile(sourceOf(file));
    if (facts)
      inspected.push({
        file,
        name: file.name,
        facts,
        contentId: await readContentId(sourceOf(file)),
      });
  }
  return inspected;
}

/** A large pick is taken at its word on which files are pictures, so that it reads next to nothing. */
async function findMovies(files: readonly File[]) {
  const isPicture = (file: File) => file.type.startsWith('image/');
  const others = await inspect(files.filter((file) => !isPicture(file)));
  const movies = others.filter(({ facts }) => facts.isVideo);
  const stemOf = ({ name }: { name: string }) => splitName(name).stem.toLowerCase();
  const stems = new Set(movies.map(stemOf));
  const mayPair = (file: File) =>
    isPicture(file) && (files.length <= FEW_FILES || stems.has(stemOf(file)));
  const stills = movies.length > 0 ? await inspect(files.filter(mayPair)) : [];
  const pairs = [...pairLivePhotos([...others, ...stills])];
  return {
    videos: new Set(
      [...movies, ...stills].filter(({ facts }) => facts.isVideo).map(({ file }) => file),
    ),
    clips: new Map(pairs.map(([still, movie]) => [still.file, movie.file])),
  };
}

/** Gives each file a short random id. A still and its movie become one item. */
export async function adoptFiles(files: readonly File[]): Promise<PickedItem[]> {
  const { videos, clips } = await findMovies(files);
  const paired = new Set(clips.values());
  const items = files.filter((file) => !paired.has(file));
  // Read now, so that the first photo starts decoding before any screen renders.
  const firstProbe = items[0] && (await probeFile(sourceOf(items[0])));
  const batch = crypto
    .getRandomValues(new BigUint64Array(1))
    .reduce((_, value) => value.toString(36), '');
  return items.map((file, index) => {
    const id = `${batch}.${index.toString(36)}`;
    if (index === 0 && firstProbe) probes.set(id, Promise.resolve(firstProbe));
    hold(id, { file, clip: clips.get(file) ?? null });
    return { id, isVideo: videos.has(file) };
  });
}
