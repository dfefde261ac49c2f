import { FormatError, fail } from './bytes';
import { bmpFacts, gifFacts, pngFacts, webpFacts } from './facts/bitmaps';
import type { Found } from './facts/found';
import { heifFacts } from './facts/heif';
import { jpegFacts } from './facts/jpeg';
import { refuseIfTooLarge } from './facts/limit';
import { tiffFacts } from './facts/tiff';
import { movieFacts, webmFacts } from './facts/videos';
import { Reader } from './reader';
import { sniff, type Container } from './sniff';
import type { ByteSource, FileFacts, Probe } from './types';

const PARSERS: Record<Container, (reader: Reader) => Promise<Found>> = {
  jpeg: jpegFacts,
  png: pngFacts,
  gif: gifFacts,
  webp: webpFacts,
  bmp: bmpFacts,
  tiff: tiffFacts,
  heif: heifFacts,
  movie: movieFacts,
  webm: webmFacts,
};

/** Says what a file is from its headers, without decoding it. A source that fails is `missing`. */
export async function probeFile(source: ByteSource): Promise<Probe> {
  try {
    const reader = new Reader(source);
    const facts: FileFacts = {
      isVideo: false,
      orientation: 1,
      isAnimated: false,
      mayHaveAlpha: false,
      durationSec: null,
      clip: null,
      ...(await PARSERS[await sniff(reader)](reader)),
    };
    refuseIfTooLarge(facts.width, facts.height);
    if (facts.width > 0 && facts.height > 0) return { facts, problem: null };
    if (!facts.isVideo) fail('damaged');
    return { facts: { ...facts, width: 0, height: 0 }, problem: null };
  } catch (error) {
    return { facts: null, problem: error instanceof FormatError ? error.problem : 'damaged' };
  }
}
