import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { type ColorName, DENSE_TEXT_MAX_SCALE, TEXT_STYLES, type TextVariant, usePalette } from '@/theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** For fixed-size controls and tables: one line, with limited scaling. */
  dense?: boolean;
}

const DENSE_PROPS: TextProps = { numberOfLines: 1, maxFontSizeMultiplier: DENSE_TEXT_MAX_SCALE };

export function AppText({
  variant = 'body',
  color = 'text',
  dense = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const palette = usePalette();
  return (
    <Text {...(dense && DENSE_PROPS)} {...textProps} style={[TEXT_STYLES[variant], { color: palette[color] }, style]} />
  );
}
