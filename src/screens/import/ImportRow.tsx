import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { layout } from '@/components/layoutStyles';
import type { PreviewRow } from '@/core/import/importPreview';
import { createThemedStyles, SCREEN_MARGIN } from '@/theme';

interface ImportRowProps {
  row: PreviewRow;
}

export function ImportRow({
  row: { rowNumber, sailId, name, className, divisionName, flag },
}: ImportRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible testID="import row" style={[styles.row, flag !== null && styles.flaggedRow]}>
      <AppIcon name={flag ? 'alert-circle' : 'check'} color={flag ? 'error' : 'success'} size={22} />
      <View style={layout.fill}>
        <View style={layout.row}>
          <AppText variant="scoreStrong" dense style={styles.sailId}>
            {sailId || '–'}
          </AppText>
          <AppText dense numberOfLines={2} style={layout.fill}>
            {name || '–'}
          </AppText>
          <AppText variant="caption" color="secondaryText" dense numberOfLines={2} style={styles.grouping}>
            {[className, divisionName].filter(Boolean).join('\n')}
          </AppText>
        </View>
        {flag && <AppText variant="captionStrong" color="error">{`Row ${rowNumber}: ${flag}`}</AppText>}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 6,
    borderTopWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.surface,
  },
  flaggedRow: { backgroundColor: palette.errorContainer },
  sailId: { minWidth: 84, maxWidth: '40%' },
  grouping: { maxWidth: '26%', textAlign: 'right' },
}));
