import type { ItemId } from '../../domain/item';
import type { Job } from '../types';

export interface Parcel {
  fileCount: number;
  /** Items left out because they are missing, unreadable or out of reach in the cloud. */
  leftOutCount: number;
  /** Files whose location could not be removed. The owner is told before they are sent. */
  uncleanedCount: number;
  /** Opens the system's share sheet, or downloads. Resolves when that closes, sent or not. */
  send(): Promise<void>;
  /** For a parcel that will not be sent. */
  discard(): Promise<void>;
}

export interface Sender {
  /** Original picture data, as edited. The library's files are never changed. */
  prepare(ids: readonly ItemId[], options: { keepsLocation: boolean }, job: Job): Promise<Parcel>;
  /** Closes an open share sheet where the platform allows. */
  dismiss(): void;
  /** Deletes the temporary files of earlier shares. */
  sweep(): Promise<void>;
}
