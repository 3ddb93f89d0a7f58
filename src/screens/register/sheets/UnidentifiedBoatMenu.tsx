import type { ReactElement } from 'react';

import { MenuSheet } from '@/components/MenuSheet';
import type { Finish } from '@/types';
import { formatOrdinal, joinWithDots } from '@/utils/text';

import type { RegisterPartProps } from '../registerSheet';
import { getFinishMenuItems } from './finishMenuItems';

interface UnidentifiedBoatMenuProps extends RegisterPartProps {
  finish: Finish;
}

export function UnidentifiedBoatMenu({ finish, ...partProps }: UnidentifiedBoatMenuProps): ReactElement {
  const { register, onChangeSheet } = partProps;
  const finisher = register.finishers.find((candidate) => candidate.finish.id === finish.id);
  return (
    <MenuSheet
      title="Unidentified boat"
      subtitle={joinWithDots([
        finisher && formatOrdinal(finisher.place),
        finish.sailDigits && `Sail has ${finish.sailDigits}`,
      ])}
      onDismiss={() => onChangeSheet(null)}
      items={[
        {
          title: 'Assign to a competitor',
          description: 'Of this class or another',
          icon: 'account-search-outline',
          onPress: () => onChangeSheet({ kind: 'assign', finish }),
        },
        {
          title: 'Enter as a new competitor',
          icon: 'account-plus-outline',
          onPress: () => onChangeSheet({ kind: 'enterAsNew', finish }),
        },
        ...getFinishMenuItems(partProps, finish),
      ]}
    />
  );
}
