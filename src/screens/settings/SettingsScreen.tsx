import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { AppText } from '@/components/AppText';
import { ChoiceChips } from '@/components/ChoiceChips';
import { GroupHeading } from '@/components/GroupHeading';
import { layout } from '@/components/layoutStyles';
import type { Choice } from '@/components/RadioList';
import { ScreenFrame } from '@/components/ScreenFrame';
import { SurfaceCard } from '@/components/SurfaceCard';
import { SwitchRow } from '@/components/SwitchRow';
import { clubNameSchema, uploadFileNameSchema } from '@/core/regatta/validation';
import { useAppState } from '@/hooks/useAppState';
import { useRuntime } from '@/hooks/useRuntime';
import { editEvent } from '@/store/actions/eventActions';
import { updateSettings } from '@/store/actions/settingsActions';
import type { Settings } from '@/types';
import type { ScreenProps } from '@/types/navigation';

import { ResultsSiteSettings } from './ResultsSiteSettings';
import { TextSettingRow } from './TextSettingRow';

const APPEARANCE_CHOICES: Choice<Settings['appearance']>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function SettingsScreen({ navigation, route }: ScreenProps<'Settings'>): ReactElement {
  const runtime = useRuntime();
  const { eventId } = route.params;
  const settings = useAppState((state) => state.settings);
  const event = useAppState((state) => (eventId ? state.regattasByEventId[eventId].event : null));
  const { timerEnabled, uploadFileName } = event ?? settings;

  function updateEventSettings(changes: Partial<Pick<Settings, 'timerEnabled' | 'uploadFileName'>>): void {
    if (eventId) editEvent(runtime, eventId, changes);
    else updateSettings(runtime, changes);
  }

  return (
    <ScreenFrame title="Settings" onBack={navigation.goBack}>
      <ScrollView contentContainerStyle={layout.screenContent}>
        <GroupHeading>{event ? `For ${event.name} only` : 'Defaults for new events'}</GroupHeading>
        <SurfaceCard containsRows>
          <SwitchRow
            icon="timer-outline"
            title="Timer"
            description="Records the start, the first finish and the duration"
            value={timerEnabled}
            onChange={(value) => updateEventSettings({ timerEnabled: value })}
          />
          <TextSettingRow
            icon="file-upload-outline"
            title="Upload file name"
            hint="The last part of the results link."
            value={uploadFileName}
            schema={uploadFileNameSchema}
            autoCapitalize="none"
            onChange={(value) => updateEventSettings({ uploadFileName: value })}
          />
        </SurfaceCard>

        <GroupHeading>For all events</GroupHeading>
        <SurfaceCard containsRows>
          <TextSettingRow
            icon="flag-triangle"
            title="Club name"
            hint="Shown at the top of the scoreboard."
            value={settings.clubName}
            schema={clubNameSchema}
            autoCapitalize="words"
            onChange={(clubName) => updateSettings(runtime, { clubName })}
          />
          <ResultsSiteSettings />
        </SurfaceCard>
        <SurfaceCard>
          <ChoiceChips
            label="Appearance"
            choices={APPEARANCE_CHOICES}
            value={settings.appearance}
            onChange={(appearance) => updateSettings(runtime, { appearance })}
          />
        </SurfaceCard>

        <AppText variant="caption" color="secondaryText" style={layout.centeredText}>
          Fleetline version {runtime.services.appVersion}
        </AppText>
      </ScrollView>
    </ScreenFrame>
  );
}
