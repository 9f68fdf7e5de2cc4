import { stripInvisibleCharacters } from './text';

// These formatters accept partial input and drop only separators, so that validation still sees
// a surplus digit or a stray letter.

export function stripSeparators(text) {
  return stripInvisibleCharacters(text).replace(/[\s\-\u2010-\u2015\u2212]/g, '');
}

function joinGroups(text, groupStarts, separator) {
  const characters = stripSeparators(text);
  return groupStarts
    .map((start, index) => characters.slice(start, groupStarts[index + 1]))
    .filter(Boolean)
    .join(separator);
}

export function formatBsb(text) {
  return joinGroups(text, [0, 3], '-');
}

export function formatAbn(text) {
  return joinGroups(text, [0, 2, 5, 8], ' ');
}

export function formatAccountNumber(text) {
  const hasEightDigits = stripSeparators(text).length === 8;
  return joinGroups(text, hasEightDigits ? [0, 4] : [0, 3, 6], ' ');
}
