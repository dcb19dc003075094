export function toggleValue(values, value) {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

export function sumValues(values) {
  return values.reduce((total, value) => total + value, 0);
}

/** Keeps the first item of each key. */
export function removeDuplicates(items, getKey) {
  const seenKeys = new Set();
  return items.filter((item) => !seenKeys.has(getKey(item)) && seenKeys.add(getKey(item)));
}

/** Returns the entries of `values` that differ from those of `original`. */
export function pickChanges(original, values) {
  return Object.fromEntries(
    Object.entries(values).filter(([key, value]) => value !== (original[key] ?? null)),
  );
}

/** Turns `{ value: label }` into the options of a picker. */
export function toOptions(labels) {
  return Object.entries(labels).map(([value, label]) => ({ value, label }));
}
