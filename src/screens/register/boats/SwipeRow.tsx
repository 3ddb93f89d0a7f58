import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { BoatRow, type BoatRowProps } from '@/components/BoatRow';
import { createThemedStyles, SCREEN_MARGIN } from '@/theme';

interface SwipeRowProps extends BoatRowProps {
  /** Left records a place and right removes one. */
  direction: 'left' | 'right';
  /** Revealed behind the row. */
  swipeLabel: ReactNode;
  onSwipe: () => void;
  onOpenOptions: () => void;
}

const ACTIVATION_DISTANCE = 10;
const COMMIT_DISTANCE = 64;
const FLICK_DISTANCE = 24;
const FLICK_VELOCITY = 600;

export function SwipeRow({ direction, swipeLabel, onSwipe, onOpenOptions, ...rowProps }: SwipeRowProps): ReactElement {
  const styles = useStyles();
  const isLeft = direction === 'left';
  const sign = isLeft ? -1 : 1;
  const offset = useSharedValue(0);
  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const actionStyle = useAnimatedStyle(() => ({ opacity: offset.get() === 0 ? 0 : 1 }));

  const pan = Gesture.Pan()
    .withTestId(`swipe ${direction} ${rowProps.sailId}`)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offset.set(sign * Math.max(0, sign * translationX)))
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const distance = sign * translationX;
      const isFlick = distance >= FLICK_DISTANCE && sign * velocityX >= FLICK_VELOCITY;
      // The action runs on release, not after the animation, so that quick swipes keep their order.
      const isCommitted = isCompleted && (distance >= COMMIT_DISTANCE || isFlick);
      if (isCommitted) scheduleOnRN(onSwipe);
      // The list reuses a committed row for another boat, so it returns at once.
      offset.set(isCommitted ? 0 : withTiming(0, { duration: 150 }));
    });

  const actionColor = isLeft ? 'onSuccess' : 'onError';
  return (
    <View style={styles.container}>
      <Animated.View
        aria-hidden
        style={[styles.action, isLeft ? styles.finishAction : styles.removeAction, actionStyle]}
      >
        <AppIcon name={isLeft ? 'flag-checkered' : 'close'} color={actionColor} />
        <AppText variant="sailId" color={actionColor} dense>
          {swipeLabel}
        </AppText>
      </Animated.View>
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={rowStyle}>
          <BoatRow
            {...rowProps}
            onLongPress={onOpenOptions}
            accessibilityActions={[
              { name: 'swipe', label: isLeft ? 'Record finish' : 'Remove place' },
              { name: 'options', label: 'Codes and corrections' },
            ]}
            onAccessibilityAction={({ nativeEvent }) =>
              nativeEvent.actionName === 'swipe' ? onSwipe() : onOpenOptions()
            }
          />
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  container: { overflow: 'hidden' },
  action: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: SCREEN_MARGIN,
  },
  finishAction: { justifyContent: 'flex-end', backgroundColor: palette.success },
  removeAction: { backgroundColor: palette.error },
}));
