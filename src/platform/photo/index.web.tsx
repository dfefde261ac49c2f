import { useEffect } from 'react';
import type { ItemId } from '../../domain/item';
import { knownItem, watchItem } from '../library/items';
import { usePlayable } from '../library/usePlayable';
import type { Size } from '../types';
import { fitInside } from './fit';
import type { LiveClipProps, Photos, ThumbnailProps } from './types';
import { claim, dropAllBut } from './web/bitmaps';
import { PagePhoto } from './web/PagePhoto';
import { FILL, PictureCanvas } from './web/PictureCanvas';
import { pagePicture, thumbnailPicture } from './web/pictures';

/** After every page. */
const THUMBNAIL_RANK = 10;

function Thumbnail({ item, size }: ThumbnailProps) {
  // Keyed, so that a recycled cell never shows another item's picture.
  return (
    <PictureCanvas key={item.id} picture={thumbnailPicture(item, size)} rank={THUMBNAIL_RANK} />
  );
}

function LiveClip({ item, onEnd }: LiveClipProps) {
  const uri = usePlayable(item.id);
  useEffect(() => {
    if (uri === null) onEnd();
  }, [uri, onEnd]);
  if (!uri) return null;
  return (
    <video
      src={uri}
      autoPlay
      playsInline
      disablePictureInPicture
      disableRemotePlayback
      onLoadedMetadata={({ currentTarget }) => currentTarget.videoWidth === 0 && onEnd()}
      onEnded={onEnd}
      onError={onEnd}
      style={{ ...FILL, objectFit: 'cover' }}
    />
  );
}

/** Decodes a page as soon as its facts are known, and holds it until released. */
function holdPage(id: ItemId, rank: number, viewport: Size): () => void {
  let release: (() => void) | undefined;
  const start = () => {
    const item = knownItem(id);
    if (item?.problem !== null || item.mediaType === 'video') return;
    release ??= claim(pagePicture(item, fitInside(item, viewport)), { rank });
  };
  const stopWatching = watchItem(id, start);
  start();
  return () => {
    stopWatching();
    release?.();
  };
}

let held: { id: ItemId; release: () => void }[] = [];

export const photos: Photos = {
  PagePhoto,
  Thumbnail,
  LiveClip,
  prefetch(ids, viewport) {
    held.forEach(({ release }) => release());
    held = ids.map((id, rank) => ({ id, release: holdPage(id, rank, viewport) }));
  },
  retainOnly(ids) {
    held.filter(({ id }) => !ids.includes(id)).forEach(({ release }) => release());
    dropAllBut(ids);
  },
};
