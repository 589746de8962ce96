import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 364;

export function useIsNarrowScreen(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_WIDTH;
}
