import type { ReactElement } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { type TextInputProps, View } from 'react-native';
import { TextInput, useTheme } from 'react-native-paper';

import { CONTROL_RADIUS, createThemedStyles } from '@/theme';

import { AppText } from './AppText';

export type KeyboardProps = Pick<
  TextInputProps,
  | 'autoCapitalize'
  | 'autoFocus'
  | 'keyboardType'
  | 'multiline'
  | 'onSubmitEditing'
  | 'placeholder'
  | 'returnKeyType'
  | 'selectTextOnFocus'
>;

interface FormTextFieldProps<Values extends FieldValues, Output> extends KeyboardProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  /** Shown under the field while it has no error. */
  hint?: string;
  onChangeText?: (text: string) => void;
}

export function FormTextField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output>,
): ReactElement {
  const { control, name, label, hint, onChangeText, ...keyboardProps } = props;
  const styles = useStyles();
  const theme = useTheme();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const note = error?.message ?? hint;

  function handleChangeText(text: string): void {
    onChange(text);
    onChangeText?.(text);
  }

  return (
    <View>
      <TextInput
        ref={ref}
        mode="outlined"
        label={label}
        accessibilityLabel={label}
        value={value ?? ''}
        onChangeText={handleChangeText}
        onBlur={onBlur}
        error={Boolean(error)}
        autoCorrect={false}
        submitBehavior={keyboardProps.multiline ? 'newline' : 'submit'}
        keyboardAppearance={theme.dark ? 'dark' : 'light'}
        outlineStyle={styles.outline}
        style={[styles.input, keyboardProps.multiline && styles.multilineInput]}
        {...keyboardProps}
      />
      {note ? (
        <AppText variant="caption" color={error ? 'error' : 'secondaryText'} aria-live="polite" style={styles.note}>
          {note}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  input: { backgroundColor: palette.surface },
  multilineInput: { minHeight: 160, maxHeight: 220 },
  outline: { borderRadius: CONTROL_RADIUS },
  note: { marginTop: 4, marginHorizontal: 4 },
}));
