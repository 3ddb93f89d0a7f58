import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { layout } from '@/components/layoutStyles';
import { MultiTouchButton } from '@/components/MultiTouchButton';
import { getCodeLabels } from '@/core/regatta/adjustments';
import { findRecordedPlace } from '@/core/regatta/finishOrder';
import { useRaceValue } from '@/hooks/useRaceTarget';
import { recordFinish } from '@/store/actions/finishActions';
import type { RaceTarget } from '@/store/actions/raceTarget';
import { type ColorName, createThemedStyles, usePalette } from '@/theme';
import { formatOrdinal } from '@/utils/text';

import type { RegisterPartProps } from '../registerSheet';
import { type GridTile, MAX_SINGLE_LINE_LENGTH } from './gridLayout';

export interface BoatTileProps extends Pick<RegisterPartProps, 'onChangeSheet'> {
  tile: GridTile;
  target: RaceTarget;
}

function getTileColors(isFinished: boolean, hasCode: boolean): { background: ColorName; text: ColorName } {
  if (hasCode)
    return isFinished ? { background: 'error', text: 'onError' } : { background: 'errorContainer', text: 'error' };
  return isFinished ? { background: 'success', text: 'onSuccess' } : { background: 'surface', text: 'text' };
}

export function BoatTile({ tile: { entry, label, letters }, target, onChangeSheet }: BoatTileProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const { competitorId } = entry;
  const [place, code] = useRaceValue(
    target,
    (race) => [findRecordedPlace(race, competitorId), getCodeLabels(race).get(competitorId)] as const,
  );
  const colors = getTileColors(place !== undefined, code !== undefined);
  const smallText = [letters, place ? label : code].filter(Boolean).join(' ');
  const largeText = place ? [place, code].filter(Boolean).join(' ') : label;
  const needsSmallerText = place ? code !== undefined : label.length > MAX_SINGLE_LINE_LENGTH;

  return (
    <MultiTouchButton
      label={[entry.sailId, entry.name, place && formatOrdinal(place), code].filter(Boolean).join(', ')}
      // recordFinish ignores a boat that has finished, so a double tap is harmless.
      onPress={() => recordFinish(target, { competitorId })}
      onLongPress={() => onChangeSheet({ kind: 'boat', competitorId })}
      style={styles.touchTarget}
    >
      <View style={[styles.tile, { backgroundColor: palette[colors.background] }]}>
        {smallText !== '' && (
          <AppText variant={letters ? 'code' : 'columnTitle'} color={colors.text} dense maxFontSizeMultiplier={1}>
            {smallText}
          </AppText>
        )}
        <AppText
          variant={needsSmallerText ? 'columnTitle' : 'tile'}
          color={colors.text}
          dense
          numberOfLines={needsSmallerText && smallText === '' ? 2 : 1}
          style={layout.centeredText}
        >
          {largeText}
        </AppText>
      </View>
    </MultiTouchButton>
  );
}

const useStyles = createThemedStyles((palette) => ({
  touchTarget: { padding: 2 },
  tile: {
    height: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    borderWidth: 1,
    borderColor: palette.divider,
  },
}));
