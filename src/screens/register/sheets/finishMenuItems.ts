import type { MenuItem } from '@/components/MenuSheet';
import { removeFinish, toggleDeadHeat } from '@/store/actions/finishActions';
import type { Finish } from '@/types';

import type { RegisterPartProps } from '../registerSheet';

/** Returns the corrections that apply to any finish, identified or not. */
export function getFinishMenuItems(
  { register, onChangeSheet }: RegisterPartProps,
  finish: Finish,
): (MenuItem | false)[] {
  const { target, finishers } = register;
  const index = finishers.findIndex((finisher) => finisher.finish.id === finish.id);
  return [
    finishers.length > 1 && {
      title: 'Move to another place',
      icon: 'swap-vertical',
      onPress: () => onChangeSheet({ kind: 'move', finish }),
    },
    index > 0 && {
      title: `${finish.isTiedWithPrevious ? 'Clear the dead heat' : 'Dead heat'} with ${finishers[index - 1].sailId}`,
      icon: 'equal',
      onPress: () => toggleDeadHeat(target, finish),
    },
    { title: 'Remove her place', icon: 'close', destructive: true, onPress: () => removeFinish(target, finish) },
  ];
}
