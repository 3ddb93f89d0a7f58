import { type ReactElement, useState } from 'react';

import { ScreenFrame } from '@/components/ScreenFrame';
import type { ImportPreview } from '@/core/import/importPreview';
import { useRegatta } from '@/hooks/useAppState';
import { useRuntime } from '@/hooks/useRuntime';
import { importCompetitors } from '@/store/actions/setupActions';
import type { ScreenProps } from '@/types/navigation';

import { ImportProblemPanel } from './ImportProblemPanel';
import { ImportReview } from './ImportReview';
import type { ImportSource } from './importSource';
import { SourcePicker } from './SourcePicker';

export function ImportScreen({ navigation, route }: ScreenProps<'Import'>): ReactElement {
  const runtime = useRuntime();
  const { eventId } = route.params;
  const regatta = useRegatta(eventId);
  const [source, setSource] = useState<ImportSource | null>(null);

  function confirmImport(preview: ImportPreview): void {
    // A second tap can arrive while the screen is closing.
    if (!navigation.isFocused()) return;
    navigation.goBack();
    importCompetitors(runtime, eventId, preview);
  }

  function renderStep(): ReactElement {
    if (!source) return <SourcePicker eventId={eventId} onSelect={setSource} />;
    if ('problem' in source.result)
      return <ImportProblemPanel source={source} problem={source.result.problem} onChangeSource={setSource} />;
    return (
      <ImportReview
        regatta={regatta}
        source={source}
        key={source.encoding}
        table={source.result.table}
        onChangeSource={setSource}
        onConfirm={confirmImport}
      />
    );
  }

  return (
    <ScreenFrame
      title="Import competitors"
      onBack={navigation.goBack}
      extendsToBottomEdge={source !== null && 'table' in source.result}
    >
      {renderStep()}
    </ScreenFrame>
  );
}
