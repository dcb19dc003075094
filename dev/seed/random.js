import { createHash } from 'node:crypto';

/** Returns a number in [0, 1) that depends on `keys` alone, so every seed makes the same choices. */
export function hashToFraction(...keys) {
  return createHash('sha256').update(keys.join(':')).digest().readUInt32BE() / 2 ** 32;
}

export function pickItem(items, ...keys) {
  return items[Math.floor(hashToFraction(...keys) * items.length)];
}
