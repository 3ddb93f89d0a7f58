import type { ReactElement } from 'react';

import type { Action } from '@/components/ActionButton';
import { Notice } from '@/components/Notice';
import type { ListedFinisher } from '@/core/regatta/finisherList';
import { formatOrdinal, joinWithDots } from '@/utils/text';

interface LatestFinishNoticeProps {
  finisher: ListedFinisher | undefined;
  /** Shown in place of her name when several classes finish together. */
  className?: string;
  emptyText: string;
  action: Action | undefined;
}

export function LatestFinishNotice({ finisher, className, emptyText, action }: LatestFinishNoticeProps): ReactElement {
  if (!finisher) return <Notice tone="info" icon="flag-checkered" title={emptyText} dense />;
  const title = joinWithDots([formatOrdinal(finisher.place), finisher.sailId, className ?? finisher.name]);
  return <Notice tone="success" icon="check" title={title} action={action} dense />;
}
