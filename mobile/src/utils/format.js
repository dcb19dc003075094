const numberFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 2 });
const ORDINAL_SUFFIXES = { 1: 'st', 2: 'nd', 3: 'rd' };

export function formatNumber(value) {
  return numberFormat.format(value);
}

export function formatCompactNumber(value) {
  return value >= 1000 ? `${formatNumber(value / 1000)}k` : formatNumber(value);
}

export function pluralizeNoun(count, noun) {
  if (count === 1) return noun;
  return noun.endsWith('ch') ? `${noun}es` : `${noun}s`;
}

export function formatCount(count, noun) {
  return `${formatNumber(count)} ${pluralizeNoun(count, noun)}`;
}

export function formatOrdinal(rank) {
  const isTeen = Math.floor(rank / 10) % 10 === 1;
  return `${rank}${(!isTeen && ORDINAL_SUFFIXES[rank % 10]) || 'th'}`;
}

export function formatList(words) {
  return words.length < 2 ? words.join('') : `${words.slice(0, -1).join(', ')} and ${words.at(-1)}`;
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

export function getFirstName(name) {
  const [firstWord] = name.split(/\s+/);
  return ['Coach', 'Former'].includes(firstWord) ? name : firstWord;
}

/** "Mateo Alvarez" gives "Mateo A.". */
export function abbreviateName(name) {
  const [firstWord, ...otherWords] = name.split(/\s+/);
  return otherWords.length > 0 ? `${firstWord} ${getInitials(otherWords.at(-1))}.` : name;
}

export function getInitials(name) {
  const [firstWord, ...otherWords] = name.split(/\s+/);
  return [firstWord, ...otherWords.slice(-1)]
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
}

export function formatVideoTime(seconds) {
  const tenths = Math.round(seconds * 10);
  return `${Math.floor(tenths / 600)}:${((tenths % 600) / 10).toFixed(1).padStart(4, '0')}`;
}
