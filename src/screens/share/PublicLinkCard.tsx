import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { ButtonRow } from '@/components/ButtonRow';
import { layout } from '@/components/layoutStyles';
import { SurfaceCard } from '@/components/SurfaceCard';
import { useRuntime } from '@/hooks/useRuntime';
import { reportFailure, showToast } from '@/store/toasts';
import { usePalette } from '@/theme';
import type { EventSharing } from '@/types';
import { formatDateTime } from '@/utils/time';

interface PublicLinkCardProps {
  publicPage: NonNullable<EventSharing['publicPage']>;
}

function removeScheme(url: string): string {
  return url.replace(/^https?:\/\//, '');
}

export function PublicLinkCard({ publicPage: { url, tvUrl, publishedAt } }: PublicLinkCardProps): ReactElement {
  const runtime = useRuntime();
  const palette = usePalette();
  const { device } = runtime.services;

  function copyLink(): void {
    const copying = device.copyText(url).then(() => showToast(runtime, 'Link copied'));
    reportFailure(runtime, copying, 'The link could not be copied.');
  }

  return (
    <SurfaceCard style={layout.stack}>
      <View style={styles.summary}>
        <View accessible role="img" aria-label="QR code of the results link" style={styles.qrCode}>
          <QRCode
            value={url}
            size={116}
            quietZone={10}
            color={palette.onAccent}
            backgroundColor={palette.signalWhite}
          />
        </View>
        <View style={styles.text}>
          <AppText variant="title">TV and spectators</AppText>
          <AppText variant="captionStrong" color="primary" selectable>
            {removeScheme(url)}
          </AppText>
          <AppText variant="caption" color="secondaryText">{`Last sent ${formatDateTime(publishedAt)}`}</AppText>
        </View>
      </View>
      <AppText color="secondaryText">
        {'On a TV, type '}
        <AppText variant="bodyStrong">{removeScheme(tvUrl)}</AppText>
      </AppText>
      <ButtonRow>
        <ActionButton label="Copy link" icon="content-copy" emphasis="secondary" onPress={copyLink} />
        <ActionButton
          label="Open"
          icon="open-in-new"
          emphasis="secondary"
          onPress={() => reportFailure(runtime, device.openUrl(url), 'The link could not be opened.')}
        />
      </ButtonRow>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  qrCode: { overflow: 'hidden', borderRadius: 8 },
  text: { flex: 1, gap: 4 },
});
