import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { layout } from './layoutStyles';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A button of any shape that dims while it is pressed. */
export function Touchable({ style, ...pressableProps }: TouchableProps): ReactElement {
  return <Pressable role="button" {...pressableProps} style={({ pressed }) => [style, pressed && layout.dimmed]} />;
}
