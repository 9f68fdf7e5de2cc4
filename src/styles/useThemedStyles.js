import { useMemo } from 'react';

import { usePalette } from './palette';

/** Builds a style sheet for the current colour scheme. `createStyles` must be module-level. */
export function useThemedStyles(createStyles) {
  const palette = usePalette();
  return useMemo(() => createStyles(palette), [createStyles, palette]);
}
