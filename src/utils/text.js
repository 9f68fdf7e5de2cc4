/** Returns up to two capitals, from the first two words that hold a letter or digit. */
export function getInitials(name) {
  return name
    .split(/\s+/)
    .map((word) => word.match(/[\p{L}\p{N}]/u)?.[0])
    .filter(Boolean)
    .slice(0, 2)
    .join('')
    .toUpperCase();
}

/** Removes the direction marks and zero-width characters that text copied from mail or a PDF carries. */
export function stripInvisibleCharacters(text) {
  return text.replace(/\p{Cf}/gu, '');
}

export function formatCount(count, noun) {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
