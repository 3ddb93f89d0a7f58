import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

import { type ColorName, usePalette } from '@/theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface AppIconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decorative: the control or text beside it carries the accessibility label. */
export function AppIcon({ name, color = 'secondaryText', size = 24 }: AppIconProps): ReactElement {
  const palette = usePalette();
  return <MaterialCommunityIcons name={name} color={palette[color]} size={size} aria-hidden />;
}
