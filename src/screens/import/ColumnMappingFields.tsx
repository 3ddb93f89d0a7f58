import { Children, type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import type { Choice } from '@/components/RadioList';
import { type ColumnMapping, ENTRY_FIELDS, type EntryTable } from '@/core/import/entryTable';

import { SelectField } from './SelectField';

interface ColumnMappingFieldsProps {
  table: EntryTable;
  mapping: ColumnMapping;
  onChange: (mapping: ColumnMapping) => void;
  /** Further fields, shown at full width. */
  children: ReactNode;
}

const MAX_EXAMPLE_LENGTH = 60;

export function ColumnMappingFields({ table, mapping, onChange, children }: ColumnMappingFieldsProps): ReactElement {
  const [areAllFieldsShown, setAreAllFieldsShown] = useState(false);
  const shownFields = ENTRY_FIELDS.filter(
    ({ field, isPrimary }) => isPrimary || areAllFieldsShown || table.mapping[field] !== null,
  );
  const choices: Choice<number | null>[] = [
    { value: null, label: 'Not used' },
    ...table.columnNames.map((label, index) => ({
      value: index,
      label,
      description: table.rows.at(0)?.cells.at(index)?.slice(0, MAX_EXAMPLE_LENGTH),
    })),
  ];
  return (
    <>
      <View style={styles.fields}>
        {shownFields.map(({ field, label }) => (
          <View key={field} style={styles.halfField}>
            <SelectField
              label={label}
              choices={choices}
              value={mapping[field]}
              onChange={(columnIndex) => onChange({ ...mapping, [field]: columnIndex })}
            />
          </View>
        ))}
        {Children.map(children, (child) => child && <View style={styles.fullField}>{child}</View>)}
      </View>
      {shownFields.length < ENTRY_FIELDS.length && (
        <ActionButton
          label="More columns"
          emphasis="text"
          style={styles.moreButton}
          onPress={() => setAreAllFieldsShown(true)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 16, paddingVertical: 12 },
  halfField: { width: '48.5%' },
  fullField: { width: '100%' },
  moreButton: { marginTop: -10 },
});
