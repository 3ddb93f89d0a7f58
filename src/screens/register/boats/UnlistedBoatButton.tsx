import type { ReactElement } from 'react';

import { FilterChip } from '@/components/FilterChip';

interface UnlistedBoatButtonProps {
  onPress: () => void;
}

/** Holds the next place for a boat that cannot be identified yet. */
export function UnlistedBoatButton({ onPress }: UnlistedBoatButtonProps): ReactElement {
  return <FilterChip label="Not on the list" onPress={onPress} />;
}
