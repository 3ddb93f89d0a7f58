import { memo, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { SegmentedButtons } from 'react-native-paper';

import { createThemedStyles, DENSE_TEXT_MAX_SCALE, TEXT_STYLES, usePalette } from '@/theme';
import type { EventTab } from '@/types/navigation';

interface EventTabsProps {
  value: EventTab;
  onChange: (tab: EventTab) => void;
}

const TABS = [
  { value: 'setup', label: 'Setup', icon: 'tune-variant' },
  { value: 'register', label: 'Register', icon: 'flag-variant' },
  { value: 'results', label: 'Results', icon: 'podium' },
] as const;

/** Below this width, measured in unscaled text, the labels need the icons' space. */
const MIN_WIDTH_FOR_ICONS = 340;

export const EventTabs = memo(function EventTabs({ value, onChange }: EventTabsProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const { width, fontScale } = useWindowDimensions();
  const buttons = TABS.map((tab) => ({
    ...tab,
    icon: width / fontScale >= MIN_WIDTH_FOR_ICONS ? tab.icon : undefined,
    accessibilityLabel: tab.label,
    checkedColor: palette.onAccent,
    uncheckedColor: palette.onBrand,
    labelStyle: TEXT_STYLES.bodyStrong,
    labelMaxFontSizeMultiplier: DENSE_TEXT_MAX_SCALE,
    hitSlop: { top: 4, bottom: 4 },
    style: [styles.tab, tab.value === value && styles.selectedTab],
  }));
  return <SegmentedButtons value={value} onValueChange={onChange} buttons={buttons} style={styles.track} />;
});

const TAB_RADIUS = 20;

const useStyles = createThemedStyles((palette) => ({
  track: { padding: 3, borderRadius: TAB_RADIUS + 3, backgroundColor: palette.brandOverlay },
  // Paper squares the inner corners one by one, so each is set here.
  tab: {
    overflow: 'hidden',
    borderWidth: 0,
    borderRadius: TAB_RADIUS,
    borderTopLeftRadius: TAB_RADIUS,
    borderTopRightRadius: TAB_RADIUS,
    borderBottomLeftRadius: TAB_RADIUS,
    borderBottomRightRadius: TAB_RADIUS,
  },
  selectedTab: { backgroundColor: palette.onBrand },
}));
