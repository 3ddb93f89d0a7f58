import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/AppIcon';
import { BoatRow } from '@/components/BoatRow';
import { GroupHeading } from '@/components/GroupHeading';
import { layout } from '@/components/layoutStyles';
import { MessagePanel } from '@/components/MessagePanel';
import { SearchField } from '@/components/SearchField';
import { VirtualList } from '@/components/VirtualList';
import { getClassDivisions } from '@/core/regatta/classes';
import { sortBySailId } from '@/core/regatta/sailIds';
import { searchBySailIdOrName } from '@/core/regatta/search';
import { SCREEN_MARGIN } from '@/theme';
import type { Competitor, RegattaEvent } from '@/types';
import { groupBy } from '@/utils/collections';
import { joinWithDots } from '@/utils/text';

interface CompetitorListProps {
  event: RegattaEvent;
  onSelect: (competitor: Competitor) => void;
}

type ListItem = Competitor | { id: string; heading: string };

/** Lists `competitors` by class and division, with a heading before each group. */
function groupCompetitors(event: RegattaEvent, competitors: readonly Competitor[]): ListItem[] {
  const competitorsByGroupId = groupBy(competitors, ({ classId, divisionId }) => divisionId ?? classId);
  const groups = event.classes.flatMap((boatClass) => [
    ...getClassDivisions(event, boatClass.id).map(({ id, name }) => ({ id, names: [boatClass.name, name] })),
    { id: boatClass.id, names: [boatClass.name] },
  ]);
  return groups.flatMap(({ id, names }) => {
    const members = competitorsByGroupId.get(id);
    return members ? [{ id, heading: joinWithDots([...names, String(members.length)]) }, ...members] : [];
  });
}

export function CompetitorList({ event, onSelect }: CompetitorListProps): ReactElement {
  const [query, setQuery] = useState('');
  const sortedCompetitors = useMemo(() => sortBySailId(event.competitors, ({ sailId }) => sailId), [event.competitors]);
  const items = useMemo(
    () => groupCompetitors(event, searchBySailIdOrName(sortedCompetitors, query)),
    [event, sortedCompetitors, query],
  );

  function renderItem({ item }: { item: ListItem }): ReactElement {
    if ('heading' in item) return <GroupHeading style={styles.heading}>{item.heading}</GroupHeading>;
    return (
      <BoatRow
        sailId={item.sailId}
        name={item.name}
        trailing={<AppIcon name="chevron-right" />}
        onPress={() => onSelect(item)}
      />
    );
  }

  return (
    <>
      <View style={layout.screenMargins}>
        <SearchField onChangeQuery={setQuery} />
      </View>
      {items.length > 0 ? (
        <VirtualList
          data={items}
          keyExtractor={({ id }) => id}
          getItemType={(item) => ('heading' in item ? 'heading' : 'competitor')}
          renderItem={renderItem}
          keyboardDismissMode="on-drag"
        />
      ) : (
        <MessagePanel
          icon="magnify"
          title="Nobody matches"
          message="Check the spelling, or add her as a new competitor."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 16, paddingBottom: 8 },
});
