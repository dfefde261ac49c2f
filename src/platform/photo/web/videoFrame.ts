import { library } from '../../library';
import type { ItemId } from '../../../domain/item';
import { paint } from './paint';
import type { Decoded, DecodeJob } from './types';

/** Some browsers load no video in a hidden tab, and say nothing. */
const PATIENCE_MS = 10_000;

/** A video's first frame. Null when the browser never answers. */
export async function decodeVideoFrame(id: ItemId, job: DecodeJob): Promise<Decoded | null> {
  const playable = await library.openPlayable(id);
  if (!playable) return 'missing';
  const video = Object.assign(document.createElement('video'), { muted: true, preload: 'auto' });
  try {
    const hasAnswered = await new Promise<boolean>((resolve) => {
      video.onloadedmetadata = () => (video.currentTime = 0.001);
      video.onseeked = video.onerror = () => resolve(true);
      setTimeout(() => resolve(false), PATIENCE_MS);
      video.src = playable.uri;
    });
    if (!hasAnswered) return null;
    // Without the picture's codec a browser may still play the sound.
    if (video.videoWidth === 0) return 'unsupported';
    const image = await createImageBitmap(video);
    return paint({ image, orientation: 1 }, job);
  } finally {
    video.removeAttribute('src');
    video.load();
    playable.release();
  }
}
