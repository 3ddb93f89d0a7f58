import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { AppText } from '@/components/AppText';
import { GroupHeading } from '@/components/GroupHeading';
import { layout } from '@/components/layoutStyles';
import { LinkRow } from '@/components/LinkRow';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { ScreenFrame } from '@/components/ScreenFrame';
import { StatusTag } from '@/components/StatusTag';
import { SurfaceCard } from '@/components/SurfaceCard';
import { isRaceRunning } from '@/core/regatta/races';
import { useAppState, useRegatta } from '@/hooks/useAppState';
import { useResultsSiteUrl } from '@/hooks/useResultsSiteUrl';
import { useRuntime } from '@/hooks/useRuntime';
import { selectPublications, selectSharing } from '@/store/publishing/publicationRecords';
import { queueUpload } from '@/store/publishing/queuePublications';
import type { ScreenProps } from '@/types/navigation';
import { formatCount } from '@/utils/text';

import { FileRows } from './FileRows';
import { PublicationRow } from './PublicationRow';
import { PublicLinkCard } from './PublicLinkCard';
import { RunningRaceNotice } from './RunningRaceNotice';
import { SharingOptions } from './SharingOptions';
import { getUnsentStatusTag } from './statusTags';

function describeOfflineState(pendingCount: number): string {
  return `No connection. ${pendingCount > 0 ? formatCount(pendingCount, 'item') : 'Uploads and emails'} will be sent when it returns.`;
}

export function ShareScreen({ navigation, route }: ScreenProps<'Share'>): ReactElement {
  const runtime = useRuntime();
  const { eventId } = route.params;
  const regatta = useRegatta(eventId);
  const hasSite = useResultsSiteUrl() !== '';
  const isOnline = useAppState((state) => state.isOnline);
  const publicPage = useAppState((state) => selectSharing(state, eventId).publicPage);
  const publications = useAppState((state) =>
    selectPublications(state, eventId).sort((first, second) => second.createdAt - first.createdAt),
  );

  const pendingCount = publications.filter(({ status }) => status === 'pending').length;
  const uploadTag = getUnsentStatusTag(publications.filter(({ kind }) => kind === 'upload'));

  return (
    <ScreenFrame title="Share results" onBack={navigation.goBack}>
      {hasSite && !isOnline && (
        <Notice tone="warning" icon="cloud-off-outline" message={describeOfflineState(pendingCount)} fullWidth />
      )}
      <ScrollView contentContainerStyle={layout.screenContent}>
        {!hasSite && (
          <Notice
            tone="info"
            icon="web"
            title="No results site yet"
            message="To upload or email, enter your club’s results site address. Print and files work without it."
            action={{ label: 'Settings', onPress: () => navigation.navigate('Settings', { eventId }) }}
          />
        )}
        {regatta.races.filter(isRaceRunning).map((race) => (
          <RunningRaceNotice key={race.id} regatta={regatta} race={race} />
        ))}
        {publicPage && <PublicLinkCard publicPage={publicPage} />}
        <SurfaceCard containsRows>
          <ListRow
            icon="cloud-upload-outline"
            title="Upload to the results site"
            description={regatta.event.uploadFileName}
            trailing={uploadTag && <StatusTag {...uploadTag} />}
            disabled={!hasSite}
            onPress={() => queueUpload(runtime, eventId)}
          />
          <LinkRow
            icon="email-outline"
            title="Email scoreboard"
            description="Preview, then send"
            disabled={!hasSite}
            onPress={() => navigation.navigate('Email', { eventId })}
          />
          <FileRows regatta={regatta} />
        </SurfaceCard>
        {publications.length > 0 && (
          <>
            <GroupHeading>Recent</GroupHeading>
            <SurfaceCard containsRows>
              {publications.map((publication) => (
                <PublicationRow key={publication.id} publication={publication} />
              ))}
            </SurfaceCard>
          </>
        )}
        <GroupHeading>Options</GroupHeading>
        <SharingOptions regatta={regatta} />
        <AppText variant="caption" color="secondaryText">
          The scoreboard has competitors’ names, sail IDs and scores, and anyone with the link can read it. Email
          addresses go to your club’s results site for sending. Adjustment reasons stay on this phone.
        </AppText>
      </ScrollView>
    </ScreenFrame>
  );
}
