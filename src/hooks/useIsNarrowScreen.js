import { useWindowDimensions } from 'react-native';

import { layoutTokens } from '../styles/layoutTokens';

export function useIsNarrowScreen() {
  return useWindowDimensions().width < layoutTokens.narrowScreenWidth;
}
