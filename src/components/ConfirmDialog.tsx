import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { useModalFocus } from './ModalBackground';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  onConfirm: () => void;
  /** Called after onConfirm too. */
  onDismiss: () => void;
  children?: ReactNode;
}

export function ConfirmDialog(props: ConfirmDialogProps): ReactElement {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', destructive, onConfirm, onDismiss, children } = props;
  const { height } = useWindowDimensions();
  useModalFocus();

  function handleConfirm(): void {
    onConfirm();
    onDismiss();
  }

  return (
    <Portal>
      <Dialog visible onDismiss={onDismiss} style={styles.dialog}>
        <View role="alertdialog" aria-label={title}>
          <ScrollView style={{ maxHeight: height * 0.6 }} contentContainerStyle={styles.content}>
            <AppText variant="title" role="heading">
              {title}
            </AppText>
            <AppText color="secondaryText">{message}</AppText>
            {children}
          </ScrollView>
          <View style={styles.actions}>
            <ActionButton label={cancelLabel} emphasis="text" onPress={onDismiss} />
            <ActionButton label={confirmLabel} destructive={destructive} onPress={handleConfirm} />
          </View>
        </View>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { width: '88%', maxWidth: 440, alignSelf: 'center', marginHorizontal: 0 },
  content: { gap: 12, paddingHorizontal: 24 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: 8, padding: 20 },
});
