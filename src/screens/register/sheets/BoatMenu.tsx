import type { ReactElement } from 'react';

import { CodeGrid } from '@/components/CodeGrid';
import { type MenuItem, MenuSheet } from '@/components/MenuSheet';
import { getEffectiveAdjustments } from '@/core/regatta/adjustments';
import { getCodeMeaning, getDisplayCode } from '@/core/scoring/scoringCodes';
import { clearLineCode, recordLineCode } from '@/store/actions/adjustmentActions';
import { recordFinish } from '@/store/actions/finishActions';
import type { ScoringCode } from '@/types';
import { formatOrdinal, joinWithDots } from '@/utils/text';

import type { RegisterPartProps } from '../registerSheet';
import { getFinishMenuItems } from './finishMenuItems';

interface BoatMenuProps extends RegisterPartProps {
  competitorId: string;
}

const LINE_CODES: ScoringCode[] = ['OCS', 'UFD', 'BFD', 'ZFP', 'DNS', 'DNC', 'RET', 'NSC'];

export function BoatMenu({ competitorId, ...partProps }: BoatMenuProps): ReactElement | null {
  const { register, onChangeSheet } = partProps;
  const { race, target, entries, finishers } = register;
  const entry = entries.find((candidate) => candidate.competitorId === competitorId);
  if (!entry) return null;
  const finisher = finishers.find(({ finish }) => finish.competitorId === competitorId);
  const adjustments = getEffectiveAdjustments(race).get(competitorId) ?? [];

  const codeButtons = LINE_CODES.map((code) => {
    const isSelected = adjustments.some((adjustment) => adjustment.code === code);
    const selectCode = (): void => {
      if (!isSelected) recordLineCode(target, competitorId, code);
      onChangeSheet(null);
    };
    return { label: code, meaning: getCodeMeaning(code), isSelected, onPress: selectCode };
  });
  const clearItems = adjustments.map((adjustment): MenuItem => ({
    title: `Clear ${getDisplayCode(adjustment)}`,
    description: adjustment.reason,
    icon: 'eraser',
    onPress: () => clearLineCode(target, adjustment),
  }));
  const unfinishedItems: (MenuItem | false)[] = [
    {
      title: `Finish ${formatOrdinal(finishers.length + 1)}`,
      icon: 'flag-checkered',
      onPress: () => recordFinish(target, { competitorId }),
    },
    finishers.length > 0 && {
      title: 'Insert at an earlier place',
      icon: 'playlist-plus',
      onPress: () => onChangeSheet({ kind: 'insert', entry }),
    },
  ];

  return (
    <MenuSheet
      title={entry.sailId}
      subtitle={joinWithDots([entry.name, `Race ${race.number}`, finisher && formatOrdinal(finisher.place)])}
      onDismiss={() => onChangeSheet(null)}
      items={[...clearItems, ...(finisher ? getFinishMenuItems(partProps, finisher.finish) : unfinishedItems)]}
    >
      <CodeGrid buttons={codeButtons} />
    </MenuSheet>
  );
}
