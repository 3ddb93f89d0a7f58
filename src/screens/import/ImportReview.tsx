import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { layout } from '@/components/layoutStyles';
import { ListRow } from '@/components/ListRow';
import { SubmitBar } from '@/components/SubmitBar';
import { SurfaceCard } from '@/components/SurfaceCard';
import { VirtualList } from '@/components/VirtualList';
import { TEXT_ENCODINGS } from '@/core/import/decodeText';
import type { EntryTable } from '@/core/import/entryTable';
import { buildImportPreview, type ImportPreview } from '@/core/import/importPreview';
import type { Regatta } from '@/types';
import { formatCount } from '@/utils/text';

import { ColumnMappingFields } from './ColumnMappingFields';
import { FallbackClassField } from './FallbackClassField';
import { ImportRow } from './ImportRow';
import { type ImportSource, rereadSource } from './importSource';
import { PreviewTotals } from './PreviewTotals';
import { SelectField } from './SelectField';

interface ImportReviewProps {
  regatta: Regatta;
  source: ImportSource;
  table: EntryTable;
  onChangeSource: (source: ImportSource | null) => void;
  onConfirm: (preview: ImportPreview) => void;
}

const ENCODING_CHOICES = TEXT_ENCODINGS.map(({ encoding, label }) => ({ value: encoding, label }));

function getSubmitLabel({ readyCount, newClassNames }: ImportPreview, needsClass: boolean): string {
  if (readyCount === 0) return 'Nobody to add';
  if (needsClass) return 'Choose a class first';
  const classesText = newClassNames.length > 0 ? ` and ${formatCount(newClassNames.length, 'class', 'classes')}` : '';
  return `Add ${formatCount(readyCount, 'competitor')}${classesText}`;
}

export function ImportReview({ regatta, source, table, onChangeSource, onConfirm }: ImportReviewProps): ReactElement {
  const { event } = regatta;
  const [mapping, setMapping] = useState(table.mapping);
  const [fallbackClassName, setFallbackClassName] = useState(event.classes.length === 1 ? event.classes[0].name : null);
  const preview = useMemo(
    () => buildImportPreview(table, mapping, event, fallbackClassName),
    [table, mapping, event, fallbackClassName],
  );
  const flaggedRowsFirst = useMemo(
    () => [...preview.rows.filter((row) => row.flag), ...preview.rows.filter((row) => !row.flag)],
    [preview],
  );
  const needsClass = preview.classlessCount > 0 && fallbackClassName === null;

  const header = (
    <View style={layout.screenContent}>
      <SurfaceCard containsRows>
        <ListRow
          icon="file-delimited-outline"
          title={source.name}
          description={formatCount(preview.rows.length, 'row')}
          trailing={<ActionButton label="Change" emphasis="text" onPress={() => onChangeSource(null)} />}
        />
        <ColumnMappingFields table={table} mapping={mapping} onChange={setMapping}>
          {preview.classlessCount > 0 && (
            <FallbackClassField
              event={event}
              rowCount={preview.classlessCount}
              className={fallbackClassName}
              onChange={setFallbackClassName}
            />
          )}
          {source.encoding && (
            <SelectField
              label="Read as (check the accents below)"
              choices={ENCODING_CHOICES}
              value={source.encoding}
              onChange={(encoding) => onChangeSource(rereadSource(source, encoding))}
            />
          )}
        </ColumnMappingFields>
      </SurfaceCard>
      <PreviewTotals regatta={regatta} preview={preview} />
    </View>
  );

  return (
    <>
      <VirtualList
        data={flaggedRowsFirst}
        ListHeaderComponent={header}
        renderItem={({ item }) => <ImportRow row={item} />}
      />
      <SubmitBar
        label={getSubmitLabel(preview, needsClass)}
        disabled={preview.readyCount === 0 || needsClass || preview.problem !== null}
        onPress={() => onConfirm(preview)}
      />
    </>
  );
}
