import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN } from '@/theme';

import { AppText } from './AppText';
import { IconAction } from './IconAction';
import { layout } from './layoutStyles';
import { SurfaceCard } from './SurfaceCard';
import { Touchable } from './Touchable';

interface SummaryCardProps {
  title: string;
  subtitle: string;
  onPress: () => void;
  onOpenMenu: () => void;
  children: ReactNode;
}

/** A list card that opens its subject, with a menu and further controls inside it. */
export function SummaryCard({ title, subtitle, onPress, onOpenMenu, children }: SummaryCardProps): ReactElement {
  return (
    // A screen reader cannot reach controls nested in an accessible parent, so the title is the accessible button.
    <Pressable accessible={false} tabIndex={-1} onPress={onPress} style={styles.container}>
      <SurfaceCard style={styles.card}>
        <View style={styles.header}>
          <Touchable onPress={onPress} style={layout.fill}>
            <AppText variant="title">{title}</AppText>
            <AppText variant="caption" color="secondaryText">
              {subtitle}
            </AppText>
          </Touchable>
          <IconAction icon="dots-vertical" label={`Options for ${title}`} onPress={onOpenMenu} />
        </View>
        {children}
      </SurfaceCard>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  container: { marginHorizontal: SCREEN_MARGIN, marginBottom: 12 },
  card: { paddingVertical: 12 },
  header: { flexDirection: 'row', marginRight: -12 },
});
