import { findLocationPatches } from '../location';
import { probeFile } from '../probe';

export const sourceOf = (buffer) => ({
  size: buffer.length,
  read: async (offset, length) => buffer.subarray(offset, offset + length),
});

export const probe = (buffer) => probeFile(sourceOf(buffer));

/** The copy that would be shared, or null. */
export async function cleaned(buffer, keepsLocation = false) {
  const patches = await findLocationPatches(sourceOf(buffer), { keepsLocation });
  const copy = Buffer.from(buffer);
  patches?.forEach(({ offset, bytes }) => copy.set(bytes, offset));
  return patches && copy;
}
