import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppIcon } from '@/components/AppIcon';
import { layout } from '@/components/layoutStyles';
import { StatusTag } from '@/components/StatusTag';
import { Touchable } from '@/components/Touchable';
import { useAppState } from '@/hooks/useAppState';
import { selectPublications } from '@/store/publishing/publicationRecords';
import { TOUCH_TARGET } from '@/theme';

import { getUnsentStatusTag } from '../share/statusTags';

interface ShareButtonProps {
  eventId: string;
  onPress: () => void;
}

export function ShareButton({ eventId, onPress }: ShareButtonProps): ReactElement {
  const tag = useAppState((state) => getUnsentStatusTag(selectPublications(state, eventId)));
  return (
    <Touchable aria-label={tag ? `Share, ${tag.label}` : 'Share'} onPress={onPress} style={[layout.row, styles.button]}>
      {tag && <StatusTag {...tag} />}
      <AppIcon name="share-variant" color="onBrand" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: TOUCH_TARGET, paddingHorizontal: 12 },
});
