import { useWindowDimensions } from 'react-native';
import { COMPACT_MAX_FONT_SCALE } from '@/theme';

const WIDE_WINDOW_WIDTH = 375;

export interface TableMetrics {
  totalsWidth: number;
  nameWidth: number;
  figureWidth: number;
  headerHeight: number;
}

/** Returns the sizes that let the team's totals and the player table share a phone's width at the current font scale. */
export function useTableMetrics(): TableMetrics {
  const { width, fontScale } = useWindowDimensions();
  const scale = Math.min(Math.max(fontScale, 1), COMPACT_MAX_FONT_SCALE);
  return {
    totalsWidth: 90 * scale,
    nameWidth: width >= WIDE_WINDOW_WIDTH ? 90 : 70,
    figureWidth: 47 * scale,
    headerHeight: 50 * scale,
  };
}
