const PODIUM_SIZE = 3;

/** Zero earns no medal, and players who share a rank are on the podium all together or not at all. */
export function splitPodium(entries) {
  const firstExcludedRank = entries[PODIUM_SIZE]?.rank ?? Infinity;
  const podium = entries.filter(({ rank, value }) => value > 0 && rank < firstExcludedRank);
  return { podium, rows: entries.slice(podium.length) };
}

/** Returns the name of a theme color, or undefined for no medal. */
export function getMedalColor({ rank, value }) {
  return value > 0 ? ['accent', 'silver', 'bronze'][rank - 1] : undefined;
}
