import type { ReactElement } from 'react';

import { AppIcon } from './AppIcon';
import { ListRow, type ListRowProps } from './ListRow';

/** A row that opens a screen, a sheet or a system dialog. */
export function LinkRow(rowProps: ListRowProps): ReactElement {
  return <ListRow trailing={<AppIcon name="chevron-right" />} {...rowProps} />;
}
