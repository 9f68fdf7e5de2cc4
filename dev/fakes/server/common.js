export const TODAY = '2027-01-12';
export const NOW = '2027-01-12T09:41:00+11:00';

/** Returns a valid UUID that ends in `number`, so that fixture IDs are stable and readable. */
export function createId(number) {
  return `00000000-0000-7000-8000-${String(number).padStart(12, '0')}`;
}

export function buildPage(items, overrides) {
  return { items, nextCursor: null, ...overrides };
}
