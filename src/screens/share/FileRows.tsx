import { type ReactElement, useState } from 'react';

import { ChoiceChips } from '@/components/ChoiceChips';
import { LinkRow } from '@/components/LinkRow';
import { MenuSheet } from '@/components/MenuSheet';
import type { Choice } from '@/components/RadioList';
import { renderResultsFile, renderStatusFile } from '@/core/reports/csvFiles';
import { createFileName } from '@/core/reports/fileNames';
import { useAppState } from '@/hooks/useAppState';
import { useRuntime } from '@/hooks/useRuntime';
import { updateSettings } from '@/store/actions/settingsActions';
import { renderCurrentScoreboard } from '@/store/publishing/scoreboard';
import { reportFailure } from '@/store/toasts';
import type { Regatta, Settings } from '@/types';

interface FileRowsProps {
  regatta: Regatta;
}

const PAPER_CHOICES: Choice<Settings['paperSize']>[] = [
  { value: 'a4', label: 'A4' },
  { value: 'letter', label: 'Letter' },
];

/** The ways to share that need no results site. */
export function FileRows({ regatta }: FileRowsProps): ReactElement {
  const runtime = useRuntime();
  const { documents } = runtime.services;
  const { event } = regatta;
  const paperSize = useAppState((state) => state.settings.paperSize);
  const [isPrintMenuOpen, setIsPrintMenuOpen] = useState(false);

  function printScoreboard(): void {
    const printing = documents.printHtml(renderCurrentScoreboard(runtime, event.id, 'paper'), paperSize);
    reportFailure(runtime, printing, 'The scoreboard could not be printed. Try sharing a PDF.');
  }

  function sharePdf(): void {
    const html = renderCurrentScoreboard(runtime, event.id, 'paper');
    reportFailure(
      runtime,
      documents.sharePdf(createFileName(event.name, '-results.pdf'), html, paperSize),
      'The PDF could not be made. Try again.',
    );
  }

  function shareCsv(suffix: string, text: string): void {
    const sharing = documents.shareTextFile({
      fileName: createFileName(event.name, suffix),
      mimeType: 'text/csv',
      text,
    });
    reportFailure(runtime, sharing, 'The file could not be shared. Try again.');
  }

  return (
    <>
      <LinkRow
        icon="printer-outline"
        title="Print or PDF"
        description="For the notice board"
        onPress={() => setIsPrintMenuOpen(true)}
      />
      <LinkRow
        icon="file-clock-outline"
        title="Result status file"
        description="Start, finish and duration of each race"
        onPress={() => shareCsv('-status.csv', renderStatusFile(regatta))}
      />
      <LinkRow
        icon="file-table-outline"
        title="Results file"
        description="For Sailwave or a spreadsheet"
        onPress={() => shareCsv('-results.csv', renderResultsFile(regatta))}
      />
      {isPrintMenuOpen && (
        <MenuSheet
          title="Print or PDF"
          onDismiss={() => setIsPrintMenuOpen(false)}
          items={[
            { title: 'Print', icon: 'printer-outline', onPress: printScoreboard },
            { title: 'Share as PDF', icon: 'file-pdf-box', onPress: sharePdf },
          ]}
        >
          <ChoiceChips
            label="Paper size of the PDF"
            choices={PAPER_CHOICES}
            value={paperSize}
            onChange={(value) => updateSettings(runtime, { paperSize: value })}
          />
        </MenuSheet>
      )}
    </>
  );
}
