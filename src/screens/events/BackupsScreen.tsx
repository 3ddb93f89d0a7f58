import { type ReactElement, useEffect, useState } from 'react';
import { ScrollView } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { layout } from '@/components/layoutStyles';
import { LinkRow } from '@/components/LinkRow';
import { MessagePanel } from '@/components/MessagePanel';
import { Notice } from '@/components/Notice';
import { ProgressPanel } from '@/components/ProgressPanel';
import { ScreenFrame } from '@/components/ScreenFrame';
import { SurfaceCard } from '@/components/SurfaceCard';
import { summarizeRegatta } from '@/core/regatta/events';
import { useRuntime } from '@/hooks/useRuntime';
import { replaceEvent } from '@/store/actions/eventFileActions';
import { type Backup, readBackups } from '@/store/backups/backupFiles';
import { showToast } from '@/store/toasts';
import type { ScreenProps } from '@/types/navigation';
import { formatDateTime } from '@/utils/time';

export function BackupsScreen({ navigation, route }: ScreenProps<'Backups'>): ReactElement {
  const runtime = useRuntime();
  const { eventId } = route.params;
  const [backups, setBackups] = useState<Backup[] | 'loading' | 'failed'>('loading');
  const [selectedBackup, setSelectedBackup] = useState<Backup | null>(null);

  useEffect(() => {
    readBackups(runtime.services.backupFiles, eventId).then(setBackups, () => setBackups('failed'));
  }, [runtime, eventId]);

  async function restoreBackup({ regatta }: Backup): Promise<void> {
    if (!(await replaceEvent(runtime, regatta))) return;
    showToast(runtime, `Restored ${regatta.event.name}`);
    navigation.popTo('Events');
  }

  function renderContent(): ReactElement {
    if (backups === 'loading') return <ProgressPanel message="Reading the backups…" />;
    if (backups === 'failed' || backups.length === 0) {
      return (
        <MessagePanel
          icon="history"
          title={backups === 'failed' ? 'The backups could not be read' : 'No backups yet'}
          message="Fleetline saves a backup on this phone each time you close or correct a race."
        >
          <ActionButton label="Back to events" onPress={navigation.goBack} />
        </MessagePanel>
      );
    }
    return (
      <ScrollView contentContainerStyle={layout.screenContent}>
        <Notice
          tone="info"
          icon="information-outline"
          message="The last ten backups are kept on this phone. For a copy that survives the phone, export the event."
        />
        <SurfaceCard containsRows>
          {backups.map((backup) => (
            <LinkRow
              key={backup.savedAt}
              icon="history"
              title={`Saved ${formatDateTime(backup.savedAt)}`}
              description={summarizeRegatta(backup.regatta)}
              onPress={() => setSelectedBackup(backup)}
            />
          ))}
        </SurfaceCard>
      </ScrollView>
    );
  }

  return (
    <ScreenFrame title="Restore a backup" onBack={navigation.goBack}>
      {renderContent()}
      {selectedBackup && (
        <ConfirmDialog
          title={`Restore ${selectedBackup.regatta.event.name}?`}
          message={`Changes made since ${formatDateTime(selectedBackup.savedAt)} are undone. What is on the phone now is backed up first. A results page that is kept up to date changes too.`}
          confirmLabel="Restore"
          onConfirm={() => restoreBackup(selectedBackup)}
          onDismiss={() => setSelectedBackup(null)}
        />
      )}
    </ScreenFrame>
  );
}
