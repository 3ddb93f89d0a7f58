import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { GroupHeading } from '@/components/GroupHeading';
import { layout } from '@/components/layoutStyles';
import { Touchable } from '@/components/Touchable';
import { useIsShortScreen } from '@/components/useIsShortScreen';
import { VirtualList } from '@/components/VirtualList';
import type { ListedFinisher } from '@/core/regatta/finisherList';
import { removeFinish } from '@/store/actions/finishActions';
import { createThemedStyles, SCREEN_MARGIN, TOUCH_TARGET } from '@/theme';

import type { RegisterPartProps } from '../registerSheet';
import { getFinisherRowProps } from './finisherRowProps';
import { SwipeRow } from './SwipeRow';

interface FinishedPanelProps extends RegisterPartProps {
  /** Collapsed, the panel shows only the latest finishers. */
  isExpanded: boolean;
  onToggle?: () => void;
}

export function FinishedPanel({ register, isExpanded, onToggle, onChangeSheet }: FinishedPanelProps): ReactElement {
  const styles = useStyles();
  const latestCount = useIsShortScreen() ? 1 : 2;
  const { target, finishers, codesByCompetitorId } = register;

  function renderFinisher(finisher: ListedFinisher): ReactElement {
    const { finish } = finisher;
    const { competitorId } = finish;
    const openOptions = (): void =>
      onChangeSheet(competitorId ? { kind: 'boat', competitorId } : { kind: 'unidentified', finish });
    return (
      <SwipeRow
        {...getFinisherRowProps(finisher, codesByCompetitorId.get(competitorId))}
        direction="right"
        swipeLabel="Remove"
        onSwipe={() => removeFinish(target, finish)}
        onPress={openOptions}
        onOpenOptions={openOptions}
      />
    );
  }

  return (
    <View style={isExpanded && layout.fill}>
      <View style={styles.header}>
        <GroupHeading dense style={layout.fill}>{`Finished · ${finishers.length}`}</GroupHeading>
        {onToggle && (
          <Touchable onPress={onToggle} style={styles.toggle}>
            <AppText variant="overline" color="primary" dense>
              {isExpanded ? 'Show the others' : 'Show all'}
            </AppText>
            <AppIcon name={isExpanded ? 'chevron-down' : 'chevron-up'} color="primary" />
          </Touchable>
        )}
      </View>
      {isExpanded ? (
        <VirtualList
          data={finishers}
          keyExtractor={({ finish }) => finish.id}
          renderItem={({ item }) => renderFinisher(item)}
        />
      ) : (
        finishers
          .slice(-latestCount)
          .map((finisher) => <View key={finisher.finish.id}>{renderFinisher(finisher)}</View>)
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  header: {
    height: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SCREEN_MARGIN,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.background,
  },
  toggle: { height: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: 4, paddingHorizontal: 12 },
}));
