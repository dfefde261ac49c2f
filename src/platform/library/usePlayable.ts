import { useEffect, useState } from 'react';
import type { ItemId } from '../../domain/item';
import { library } from '.';

/** The address of a video or a Live Photo's clip: undefined while it opens, null if there is none. */
export function usePlayable(id: ItemId): string | null | undefined {
  const [uri, setUri] = useState<string | null>();
  useEffect(() => {
    const opening = library.openPlayable(id).catch(() => null);
    void opening.then((playable) => setUri(playable?.uri ?? null));
    return () => void opening.then((playable) => playable?.release());
  }, [id]);
  return uri;
}
