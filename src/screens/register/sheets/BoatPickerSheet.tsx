import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { BoatRow } from '@/components/BoatRow';
import { layout } from '@/components/layoutStyles';
import { MessagePanel } from '@/components/MessagePanel';
import { SearchField } from '@/components/SearchField';
import { Sheet } from '@/components/Sheet';
import { VirtualList } from '@/components/VirtualList';
import { searchBySailIdOrName } from '@/core/regatta/search';

interface ListedBoat {
  sailId: string;
  name: string;
  detail?: string;
}

interface BoatPickerSheetProps<Boat> {
  title: string;
  boats: readonly Boat[];
  onSelect: (boat: Boat) => void;
  onDismiss: () => void;
}

export function BoatPickerSheet<Boat extends ListedBoat>({
  title,
  boats,
  onSelect,
  onDismiss,
}: BoatPickerSheetProps<Boat>): ReactElement {
  const [query, setQuery] = useState('');
  const matches = searchBySailIdOrName(boats, query);
  return (
    <Sheet title={title} containsList onDismiss={onDismiss}>
      <View style={layout.screenMargins}>
        <SearchField onChangeQuery={setQuery} />
      </View>
      {matches.length > 0 ? (
        <VirtualList
          data={matches}
          renderItem={({ item }) => (
            <BoatRow sailId={item.sailId} name={item.name} detail={item.detail} onPress={() => onSelect(item)} />
          )}
        />
      ) : (
        <MessagePanel icon="magnify" title="Nobody matches" message="Boats that already have a place are not listed." />
      )}
    </Sheet>
  );
}
