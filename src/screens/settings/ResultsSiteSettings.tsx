import { type ReactElement, useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { AppIcon } from '@/components/AppIcon';
import { ListRow } from '@/components/ListRow';
import { resultsSiteUrlSchema } from '@/core/reports/shareValidation';
import { useResultsSiteUrl } from '@/hooks/useResultsSiteUrl';
import { useRuntime } from '@/hooks/useRuntime';
import { updateSettings } from '@/store/actions/settingsActions';
import { type ConnectionTestResult, testConnection } from '@/store/publishing/resultsSite';
import { usePalette } from '@/theme';

import { TextSettingRow } from './TextSettingRow';

interface ConnectionTest {
  siteUrl: string;
  /** Null while the test runs. */
  result: ConnectionTestResult | null;
}

export function ResultsSiteSettings(): ReactElement {
  const runtime = useRuntime();
  const palette = usePalette();
  const siteUrl = useResultsSiteUrl();
  const [lastTest, setLastTest] = useState<ConnectionTest | null>(null);
  const test = lastTest?.siteUrl === siteUrl ? lastTest : null;

  async function runTest(): Promise<void> {
    setLastTest({ siteUrl, result: null });
    setLastTest({ siteUrl, result: await testConnection(runtime) });
  }

  function renderTestState({ result }: ConnectionTest): ReactElement {
    if (!result) return <ActivityIndicator color={palette.primary} aria-label="Testing" />;
    return result.isConnected ? (
      <AppIcon name="check-circle" color="success" />
    ) : (
      <AppIcon name="alert-circle" color="error" />
    );
  }

  return (
    <>
      <TextSettingRow
        icon="web"
        title="Results site address"
        hint="The https:// address of your club’s Fleetline server."
        placeholder="https://"
        value={siteUrl}
        schema={resultsSiteUrlSchema}
        keyboardType="url"
        autoCapitalize="none"
        onChange={(resultsSiteUrl) => updateSettings(runtime, { resultsSiteUrl })}
      />
      {siteUrl !== '' && (
        <ListRow
          icon="access-point-network"
          title="Test the connection"
          description={test?.result?.message}
          trailing={test && renderTestState(test)}
          onPress={runTest}
        />
      )}
    </>
  );
}
