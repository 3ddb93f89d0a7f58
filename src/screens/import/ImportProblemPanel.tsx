import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { GroupHeading } from '@/components/GroupHeading';
import { layout } from '@/components/layoutStyles';
import { LinkRow } from '@/components/LinkRow';
import { MessagePanel } from '@/components/MessagePanel';
import { Notice } from '@/components/Notice';
import { SurfaceCard } from '@/components/SurfaceCard';
import { TEXT_ENCODINGS } from '@/core/import/decodeText';
import type { ImportProblem } from '@/core/import/entryTable';

import { type ImportSource, rereadSource } from './importSource';

interface ImportProblemPanelProps {
  source: ImportSource;
  problem: ImportProblem;
  onChangeSource: (source: ImportSource | null) => void;
}

export function ImportProblemPanel({ source, problem, onChangeSource }: ImportProblemPanelProps): ReactElement {
  if (problem.kind === 'wrongEncoding') {
    return (
      <ScrollView contentContainerStyle={layout.screenContent}>
        <Notice
          tone="warning"
          icon="translate"
          title={source.name}
          message={problem.message}
          action={{ label: 'Change', onPress: () => onChangeSource(null) }}
        />
        <GroupHeading>Read the file as</GroupHeading>
        <SurfaceCard containsRows>
          {TEXT_ENCODINGS.map(({ encoding, label }) => (
            <LinkRow key={encoding} title={label} onPress={() => onChangeSource(rereadSource(source, encoding))} />
          ))}
        </SurfaceCard>
      </ScrollView>
    );
  }
  return (
    <MessagePanel
      icon="file-alert-outline"
      title={problem.kind === 'tooLarge' ? 'This list is too large' : 'No competitors found'}
      message={problem.message}
    >
      <ActionButton label="Try another list" onPress={() => onChangeSource(null)} />
    </MessagePanel>
  );
}
