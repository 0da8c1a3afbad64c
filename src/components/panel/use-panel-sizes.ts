import { useWindowDimensions } from 'react-native';

import { panelSizes } from '@/theme';

export function useIsCompactPanel(): boolean {
  return useWindowDimensions().height < panelSizes.compactWindowHeight;
}

export function usePanelSizes(): (typeof panelSizes)['regular' | 'compact'] {
  return useIsCompactPanel() ? panelSizes.compact : panelSizes.regular;
}
