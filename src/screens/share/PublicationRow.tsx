import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { IconAction } from '@/components/IconAction';
import { layout } from '@/components/layoutStyles';
import { StatusTag } from '@/components/StatusTag';
import { useRuntime } from '@/hooks/useRuntime';
import { isAwaitingDelivery } from '@/store/publishing/attemptPublication';
import { OTHER_DEVICE_CODE } from '@/store/publishing/failureMessages';
import { cancelPublication, retryPublication } from '@/store/publishing/queuePublications';
import type { Publication } from '@/types';
import { formatCount, formatList } from '@/utils/text';
import { formatDateTime } from '@/utils/time';

import { STATUS_TAGS } from './statusTags';

interface PublicationRowProps {
  publication: Publication;
}

function getTitle(publication: Publication): string {
  if (publication.kind === 'email') return `Email to ${formatList(publication.recipients)}`;
  return publication.kind === 'upload' ? `Upload of ${publication.fileName}` : 'Removal from the site';
}

function describeProgress(publication: Publication): string {
  const { status, failure, retryCount, createdAt, publishedAt } = publication;
  if (status === 'sent') return `Sent ${formatDateTime(publishedAt ?? createdAt)}`;
  if (status === 'failed') return `Failed: ${failure?.message}`;
  if (isAwaitingDelivery(publication)) return 'The site has it and is delivering it';
  return failure
    ? `Tried ${formatCount(retryCount, 'time')}: ${failure.message}`
    : `Queued ${formatDateTime(createdAt)}`;
}

export function PublicationRow({ publication }: PublicationRowProps): ReactElement {
  const runtime = useRuntime();
  const { id, status, failure } = publication;
  const title = getTitle(publication);
  const canCancel = status === 'pending' && !isAwaitingDelivery(publication);
  return (
    <View style={styles.row}>
      <View style={layout.fill}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color={status === 'failed' ? 'error' : 'secondaryText'}>
          {describeProgress(publication)}
        </AppText>
        {status === 'pending' && (
          <View style={styles.pendingTag}>
            <StatusTag {...STATUS_TAGS.pending} />
          </View>
        )}
      </View>
      {status === 'sent' && <StatusTag {...STATUS_TAGS.sent} />}
      {status === 'failed' && (
        <ActionButton
          label={failure?.code === OTHER_DEVICE_CODE ? 'Take over' : 'Retry'}
          emphasis="text"
          onPress={() => retryPublication(runtime, id)}
        />
      )}
      {status !== 'sent' && (
        <View style={styles.removeButton}>
          <IconAction
            icon="close"
            label={`${canCancel ? 'Cancel' : 'Dismiss'}: ${title}`}
            onPress={() => cancelPublication(runtime, publication)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: 4, paddingVertical: 8 },
  pendingTag: { alignSelf: 'flex-start', marginTop: 4 },
  removeButton: { marginLeft: -4, marginRight: -14 },
});
