import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DENSE_TEXT_MAX_SCALE } from '@/theme';

interface DenseLayoutMetrics {
  /** The window's width inside the safe area. */
  contentWidth: number;
  /** The factor by which the system enlarges dense text, at least 1. */
  textScale: number;
}

export function useDenseLayoutMetrics(): DenseLayoutMetrics {
  const { width, fontScale } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  return { contentWidth: width - left - right, textScale: Math.min(Math.max(1, fontScale), DENSE_TEXT_MAX_SCALE) };
}
