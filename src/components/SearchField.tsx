import { type ReactElement, useState } from 'react';
import { Searchbar } from 'react-native-paper';

import { CONTROL_RADIUS, createThemedStyles, TOUCH_TARGET } from '@/theme';

interface SearchFieldProps {
  onChangeQuery: (query: string) => void;
}

const LABEL = 'Search by sail ID or name';

export function SearchField({ onChangeQuery }: SearchFieldProps): ReactElement {
  const styles = useStyles();
  // A value that arrives through a Portal is one render late, which makes the cursor jump, so the text is kept here.
  const [query, setQuery] = useState('');

  function handleChangeText(text: string): void {
    setQuery(text);
    onChangeQuery(text);
  }

  return (
    <Searchbar
      placeholder={LABEL}
      accessibilityLabel={LABEL}
      value={query}
      onChangeText={handleChangeText}
      autoCorrect={false}
      style={styles.field}
      inputStyle={styles.input}
    />
  );
}

const useStyles = createThemedStyles((palette) => ({
  field: {
    borderRadius: CONTROL_RADIUS,
    borderWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.surface,
  },
  input: { minHeight: TOUCH_TARGET },
}));
