import { useEffect, useMemo, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  clamp,
  Easing,
  type SharedValue,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { SeriesLayout } from './seriesLayout';

/** One horizontal scroll position, which the header and every row follow on the UI thread. */
export interface ColumnScroll {
  layout: SeriesLayout;
  offset: SharedValue<number>;
  /** The races in and near the viewport. The others are not mounted. */
  mountedRaceIndexes: number[];
}

/** The mounted columns change in steps of this many, and extend one step beyond each side of the viewport. */
const COLUMNS_PER_STEP = 2;
/** A released drag travels on for this long at its velocity, then stops on a column boundary. */
const MOMENTUM_SECONDS = 0.2;

export function useColumnScroll(
  layout: SeriesLayout,
  raceCount: number,
): { scroll: ColumnScroll; gesture: PanGesture } {
  const offset = useSharedValue(0);
  const [step, setStep] = useState(0);
  const maxOffset = layout.scrollContentWidth - layout.viewportWidth;
  const stepWidth = layout.columnWidth * COLUMNS_PER_STEP;

  useEffect(() => offset.set(Math.min(offset.get(), maxOffset)), [offset, maxOffset]);
  useAnimatedReaction(
    () => Math.floor(offset.get() / stepWidth),
    (currentStep, previousStep) => {
      if (currentStep !== previousStep) scheduleOnRN(setStep, currentStep);
    },
  );

  const gesture = Gesture.Pan()
    .withTestId('scroll races')
    .enabled(maxOffset > 0)
    .activeOffsetX([-10, 10])
    .failOffsetY([-10, 10])
    .onBegin(() => cancelAnimation(offset))
    .onChange(({ changeX }) => offset.set(clamp(offset.get() - changeX, 0, maxOffset)))
    .onEnd(({ velocityX }) => {
      const columnIndex = Math.round((offset.get() - velocityX * MOMENTUM_SECONDS) / layout.columnWidth);
      offset.set(
        withTiming(clamp(columnIndex * layout.columnWidth, 0, maxOffset), { easing: Easing.out(Easing.cubic) }),
      );
    });

  const scroll = useMemo(() => {
    const startIndex = (step - 1) * COLUMNS_PER_STEP;
    const endIndex = (step + 2) * COLUMNS_PER_STEP + layout.viewportWidth / layout.columnWidth;
    const mountedRaceIndexes = [...Array(raceCount).keys()].filter((index) => index >= startIndex && index < endIndex);
    return { layout, offset, mountedRaceIndexes };
  }, [layout, offset, raceCount, step]);
  return { scroll, gesture };
}
