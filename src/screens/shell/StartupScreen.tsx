import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ActionButton';
import { MessagePanel } from '@/components/MessagePanel';
import { ProgressPanel } from '@/components/ProgressPanel';
import { ScreenFrame } from '@/components/ScreenFrame';
import { useAppState } from '@/hooks/useAppState';
import { useRuntime } from '@/hooks/useRuntime';
import { loadState } from '@/store/startup';

export function StartupScreen(): ReactElement {
  const runtime = useRuntime();
  const hasFailed = useAppState((state) => state.loadStatus === 'failed');
  return (
    <ScreenFrame title="Fleetline">
      {hasFailed ? (
        <MessagePanel
          icon="database-alert-outline"
          title="Your events could not be read"
          message="Nothing has been changed or deleted. Try again, and restart the phone if that does not help."
        >
          <ActionButton label="Try again" icon="refresh" onPress={() => loadState(runtime)} />
        </MessagePanel>
      ) : (
        <ProgressPanel message="Opening your events…" />
      )}
    </ScreenFrame>
  );
}
