import type { PickedItem } from '../../domain/item';
import type { Unsubscribe } from '../types';

export interface PickOptions {
  /** Null means no limit. A picker that cannot enforce it returns more, and the rules trim. */
  limit: number | null;
  allowsVideo: boolean;
}

export interface Picker {
  /** Resolves in pick order without loading the files, or empty on cancel. */
  pick(options: PickOptions): Promise<PickedItem[]>;
  /** Closes an open picker where the platform allows; its `pick` then resolves empty. */
  dismiss(): void;
  /** Never prompts. `full` also stands for platforms whose picker needs no permission. */
  access(): Promise<'full' | 'limited' | 'denied'>;
  /** Files dropped or pasted on the page. They are untouched unless the listener calls `take`. */
  onDrop(listener: (take: () => Promise<PickedItem[]>) => void): Unsubscribe;
}
