import { useEffect, useState } from 'react';
import type { ItemId, ItemProblem } from '../../domain/item';
import { knownItem, watchItem } from '../../platform/library/items';

/** Long enough for the thumbnails on screen to go first, and for many answers to arrive together. */
const SETTLE_MS = 200;

export interface Problem {
  position: number;
  name: string | null;
  cause: ItemProblem;
}

function problemsAmong(ids: readonly ItemId[]): Problem[] {
  return ids.flatMap((id, index) => {
    const item = knownItem(id);
    return item?.problem ? { position: index + 1, name: item.name, cause: item.problem } : [];
  });
}

/** The items that cannot be shown, including those far down the list. */
export function useProblems(ids: readonly ItemId[]): Problem[] {
  const [problems, setProblems] = useState<Problem[]>([]);
  useEffect(() => {
    let stops: (() => void)[] = [];
    let recount: ReturnType<typeof setTimeout> | undefined;
    const recountSoon = () => {
      recount ??= setTimeout(() => {
        recount = undefined;
        setProblems(problemsAmong(ids));
      }, SETTLE_MS);
    };
    const start = setTimeout(() => {
      stops = ids.map((id) => watchItem(id, recountSoon));
      setProblems(problemsAmong(ids));
    }, SETTLE_MS);
    return () => {
      clearTimeout(start);
      clearTimeout(recount);
      stops.forEach((stop) => stop());
    };
  }, [ids]);
  return problems;
}
