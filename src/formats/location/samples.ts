import { fail } from '../bytes';
import { findBox, needBox, openFullBox, type Box } from '../containers/boxes';
import type { Reader } from '../reader';
import type { ByteRange } from '../types';

/** The runs of samples that a track's table lists, with offsets counted from `base`. */
export async function readChunks(
  reader: Reader,
  table: readonly Box[],
  base: number,
): Promise<{ chunks: ByteRange[]; hasFixedSampleSize: boolean }> {
  const wide = findBox(table, 'co64');
  const offsetSize = wide ? 8 : 4;
  const { cursor: offsets } = await openFullBox(reader, wide ?? needBox(table, 'stco'));
  const { cursor: layout } = await openFullBox(reader, needBox(table, 'stsc'));
  const { cursor: sizes } = await openFullBox(reader, needBox(table, 'stsz'));
  const runs = layout.list(layout.uint(4), 12, () => {
    const run = { firstChunk: layout.uint(4), sampleCount: layout.uint(4) };
    layout.skip(4);
    return run;
  });
  const fixedSize = sizes.uint(4);
  let samplesLeft = sizes.uint(4);
  let [chunkNumber, runIndex] = [0, 0];
  const chunks = offsets.list(offsets.uint(4), offsetSize, () => {
    chunkNumber += 1;
    while ((runs[runIndex + 1]?.firstChunk ?? Infinity) <= chunkNumber) runIndex += 1;
    const count = Math.min(samplesLeft, runs[runIndex]?.sampleCount ?? fail('damaged'));
    samplesLeft -= count;
    let length = fixedSize * count;
    if (fixedSize === 0) for (let left = count; left > 0; left--) length += sizes.uint(4);
    return { offset: base + offsets.uint(offsetSize), length };
  });
  if (samplesLeft > 0) fail('damaged');
  return { chunks, hasFixedSampleSize: fixedSize > 0 };
}
