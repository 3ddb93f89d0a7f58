import { type ReactElement, useState } from 'react';
import { ScrollView } from 'react-native';
import { z } from 'zod';

import { AppText } from '@/components/AppText';
import { layout } from '@/components/layoutStyles';
import { LinkRow } from '@/components/LinkRow';
import { MenuSheet } from '@/components/MenuSheet';
import { Notice } from '@/components/Notice';
import { ProgressPanel } from '@/components/ProgressPanel';
import { SurfaceCard } from '@/components/SurfaceCard';
import { TextPromptSheet } from '@/components/TextPromptSheet';
import { readEntryText, readEventCompetitors } from '@/core/import/readEntries';
import { summarizeRegatta } from '@/core/regatta/events';
import { useAppState } from '@/hooks/useAppState';
import { useRuntime } from '@/hooks/useRuntime';
import { FILE_ACCESS_DENIED_MESSAGE } from '@/store/actions/eventFileActions';

import { type ImportSource, pickEntryFile } from './importSource';

interface SourcePickerProps {
  eventId: string;
  onSelect: (source: ImportSource) => void;
}

const pastedTextSchema = z.string().regex(/\S/, 'Paste the entry list first.');

export function SourcePicker({ eventId, onSelect }: SourcePickerProps): ReactElement {
  const { documents } = useRuntime().services;
  const otherRegattas = useAppState((state) =>
    Object.values(state.regattasByEventId).filter(({ event }) => event.id !== eventId && event.competitors.length > 0),
  );
  const [sheet, setSheet] = useState<'paste' | 'event' | null>(null);
  const [fileState, setFileState] = useState<'idle' | 'reading' | 'denied'>('idle');

  async function chooseFile(): Promise<void> {
    setFileState('reading');
    try {
      const source = await pickEntryFile(documents);
      setFileState('idle');
      if (source) onSelect(source);
    } catch {
      setFileState('denied');
    }
  }

  if (fileState === 'reading') return <ProgressPanel message="Reading the file…" />;
  return (
    <ScrollView contentContainerStyle={layout.screenContent}>
      {fileState === 'denied' && (
        <Notice tone="error" icon="lock-outline" title="No access to the file" message={FILE_ACCESS_DENIED_MESSAGE} />
      )}
      <SurfaceCard containsRows>
        <LinkRow
          icon="file-delimited-outline"
          title="Choose a file"
          description="CSV, or Sailwave CSV, .blw or JSON"
          onPress={chooseFile}
        />
        <LinkRow
          icon="content-paste"
          title="Paste a list"
          description="From a spreadsheet or a message"
          onPress={() => setSheet('paste')}
        />
        {otherRegattas.length > 0 && (
          <LinkRow
            icon="sail-boat"
            title="From another event"
            description="Competitors already on this phone"
            onPress={() => setSheet('event')}
          />
        )}
      </SurfaceCard>
      <AppText variant="caption" color="secondaryText">
        Each competitor needs a sail ID and a name; class and division are optional. Nothing else is read, and you check
        the list before anything is added.
      </AppText>
      {sheet === 'paste' && (
        <TextPromptSheet
          title="Paste a list"
          label="Entry list"
          hint="One competitor on each line, with or without a header."
          multiline
          autoCapitalize="none"
          schema={pastedTextSchema}
          submitLabel="Preview"
          onSubmit={(text) => onSelect({ name: 'Pasted list', result: readEntryText(text) })}
          onDismiss={() => setSheet(null)}
        />
      )}
      {sheet === 'event' && (
        <MenuSheet
          title="From another event"
          onDismiss={() => setSheet(null)}
          items={otherRegattas.map((regatta) => ({
            title: regatta.event.name,
            description: summarizeRegatta(regatta),
            onPress: () => onSelect({ name: regatta.event.name, result: readEventCompetitors(regatta.event) }),
          }))}
        />
      )}
    </ScrollView>
  );
}
