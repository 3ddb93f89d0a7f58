import { createThemedStyles } from '@/theme';

export interface TableHandlers {
  onOpenCompetitor: (competitorId: string) => void;
  onAdjust: (competitorId: string, raceNumber: number) => void;
}

export const RANK_COLUMN_WIDTH = 48;

/** The styles that the series table and the single-race table share. */
export const useTableStyles = createThemedStyles((palette) => ({
  header: { minHeight: 36, flexDirection: 'row', backgroundColor: palette.brand },
  competitorTitle: { flex: 1, alignSelf: 'center', paddingLeft: RANK_COLUMN_WIDTH },
  row: {
    minHeight: 54,
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.surface,
  },
  cell: { alignItems: 'center', justifyContent: 'center' },
  discardedCell: { backgroundColor: palette.background },
  netCell: { backgroundColor: palette.primaryContainer },
}));
