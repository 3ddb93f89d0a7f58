import { zodResolver } from '@hookform/resolvers/zod';
import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard, ScrollView, View } from 'react-native';

import { DiscardDialog } from '@/components/DiscardDialog';
import { FormTextField } from '@/components/FormTextField';
import { GroupHeading } from '@/components/GroupHeading';
import { layout } from '@/components/layoutStyles';
import { ScreenFrame } from '@/components/ScreenFrame';
import { SubmitBar } from '@/components/SubmitBar';
import { emailFormSchema } from '@/core/reports/shareValidation';
import { useAppState, useRegatta } from '@/hooks/useAppState';
import { useRuntime } from '@/hooks/useRuntime';
import { updateSettings } from '@/store/actions/settingsActions';
import { queueEmail } from '@/store/publishing/queuePublications';
import { renderCurrentScoreboard } from '@/store/publishing/scoreboard';
import { createThemedStyles } from '@/theme';
import type { ScreenProps } from '@/types/navigation';

export function EmailScreen({ navigation, route }: ScreenProps<'Email'>): ReactElement {
  const styles = useStyles();
  const runtime = useRuntime();
  const { HtmlView } = runtime.services;
  const { event } = useRegatta(route.params.eventId);
  const lastRecipients = useAppState((state) => state.settings.emailRecipients);
  const [html] = useState(() => renderCurrentScoreboard(runtime, event.id, 'screen'));
  const [isQueued, setIsQueued] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const { control, formState, handleSubmit, setFocus } = useForm({
    defaultValues: { recipients: lastRecipients.join(', '), subject: `${event.name} results` },
    resolver: zodResolver(emailFormSchema),
  });

  usePreventRemove(formState.isDirty && !isQueued, ({ data }) => setBlockedAction(data.action));
  useEffect(() => {
    if (isQueued) navigation.goBack();
  }, [isQueued, navigation]);

  const submitForm = handleSubmit((input) => {
    updateSettings(runtime, { emailRecipients: input.recipients });
    setIsQueued(queueEmail(runtime, event.id, input));
  });

  return (
    <ScreenFrame title="Email scoreboard" onBack={navigation.goBack} extendsToBottomEdge>
      <ScrollView
        style={styles.fields}
        contentContainerStyle={layout.screenContent}
        keyboardShouldPersistTaps="handled"
      >
        <FormTextField
          control={control}
          name="recipients"
          label="To"
          hint="Separate addresses with a comma or a space."
          autoFocus={lastRecipients.length === 0}
          keyboardType="email-address"
          autoCapitalize="none"
          returnKeyType="next"
          onSubmitEditing={() => setFocus('subject')}
        />
        <FormTextField
          control={control}
          name="subject"
          label="Subject"
          returnKeyType="done"
          onSubmitEditing={Keyboard.dismiss}
        />
        <GroupHeading>Preview</GroupHeading>
      </ScrollView>
      <View style={styles.preview}>
        <HtmlView html={html} />
      </View>
      <SubmitBar label="Send" icon="send" disabled={isQueued || formState.isSubmitting} onPress={submitForm} />
      {blockedAction && (
        <DiscardDialog onDiscard={() => navigation.dispatch(blockedAction)} onDismiss={() => setBlockedAction(null)} />
      )}
    </ScreenFrame>
  );
}

const useStyles = createThemedStyles((palette) => ({
  fields: { flexGrow: 0 },
  preview: { flex: 1, borderTopWidth: 1, borderColor: palette.divider, backgroundColor: palette.signalWhite },
}));
