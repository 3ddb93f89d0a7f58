import { type ReactElement, type ReactNode, useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { layout } from './layoutStyles';

interface MultiTouchButtonProps {
  label: string;
  onPress: () => void;
  onLongPress?: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A finger that slides further than this, in points, is scrolling. */
const MAX_TAP_DISTANCE = 24;

/** A button that also counts a tap begun while another finger is down. A Pressable would drop that tap. */
export function MultiTouchButton({
  label,
  onPress,
  onLongPress,
  style,
  children,
}: MultiTouchButtonProps): ReactElement {
  const [isPressed, setIsPressed] = useState(false);
  const tap = Gesture.Tap()
    .withTestId(`tap ${label}`)
    .runOnJS(true)
    .maxDistance(MAX_TAP_DISTANCE)
    .shouldCancelWhenOutside(false)
    .onBegin(() => setIsPressed(true))
    .onStart(() => onPress())
    .onFinalize(() => setIsPressed(false));
  const longPress = Gesture.LongPress()
    .runOnJS(true)
    .onStart(() => (onLongPress ?? onPress)());

  return (
    <GestureDetector gesture={Gesture.Race(tap, longPress)} touchAction="pan-y">
      <View
        accessible
        role="button"
        accessibilityLabel={label}
        accessibilityActions={[{ name: 'activate' }, ...(onLongPress ? [{ name: 'longpress', label: 'Options' }] : [])]}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === 'activate' ? onPress() : onLongPress?.()
        }
        style={[style, isPressed && layout.dimmed]}
      >
        {children}
      </View>
    </GestureDetector>
  );
}
