import { useWindowDimensions } from 'react-native';

const SHORT_SCREEN_HEIGHT = 660;

/** True on a small phone, in landscape, and when large text leaves as little room. */
export function useIsShortScreen(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < SHORT_SCREEN_HEIGHT;
}
