import { StyleSheet } from 'react-native';

import { SCREEN_MARGIN } from '@/theme';

/** Layouts that many screens share. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  /** For FilterChips, whose touch targets already space the rows. */
  chipRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  /** Fields side by side, aligned at the top since either can show an error. */
  fieldRow: { flexDirection: 'row', gap: 12 },
  spreadRow: { flexDirection: 'row', justifyContent: 'space-around', gap: 8 },
  stack: { gap: 12 },
  screenContent: { padding: SCREEN_MARGIN, gap: 12 },
  screenMargins: { paddingHorizontal: SCREEN_MARGIN },
  dimmed: { opacity: 0.45 },
  centeredText: { textAlign: 'center' },
});
