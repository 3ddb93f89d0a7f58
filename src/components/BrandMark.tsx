import type { ReactElement } from 'react';
import { Path, Svg } from 'react-native-svg';

import { usePalette } from '@/theme';

interface BrandMarkProps {
  size: number;
}

/** Two sails approaching the finishing mark. */
export function BrandMark({ size }: BrandMarkProps): ReactElement {
  const palette = usePalette();
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
      <Path d="M22 3C13 11 7.5 22 6 34h16z" fill={palette.onBrand} />
      <Path d="M35.5 12C30 18 27 25.5 26 34h9.5z" fill={palette.logoSail} />
      <Path d="M41.5 7v25.5" stroke={palette.accent} strokeWidth={3.6} strokeLinecap="round" />
      <Path
        d="M6 41q4.5-3 9 0t9 0 9 0 9 0"
        stroke={palette.onBrand}
        strokeWidth={3.4}
        strokeLinecap="round"
        fill="none"
      />
    </Svg>
  );
}
