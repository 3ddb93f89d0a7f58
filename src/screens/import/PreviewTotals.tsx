import type { ReactElement } from 'react';
import { View } from 'react-native';

import { layout } from '@/components/layoutStyles';
import { Notice } from '@/components/Notice';
import { StatusTag } from '@/components/StatusTag';
import type { ImportPreview } from '@/core/import/importPreview';
import { getClassRaces, isRaceClosed } from '@/core/regatta/races';
import type { Regatta } from '@/types';
import { formatList } from '@/utils/text';

interface PreviewTotalsProps {
  regatta: Regatta;
  preview: ImportPreview;
}

/** A wrongly mapped column can name thousands of classes. */
const MAX_NAMED_ADDITIONS = 30;

export function PreviewTotals({ regatta: { event, races }, preview }: PreviewTotalsProps): ReactElement {
  const additions = [
    ...preview.newClassNames.map((name) => `New class: ${name}`),
    ...preview.newDivisions.map(
      ({ className, name }) => `New division: ${className ? `${name} (${className})` : name}`,
    ),
  ];
  const lateEntryClassNames = event.classes
    .filter(
      ({ id, name }) =>
        getClassRaces(races, id).some(isRaceClosed) && preview.rows.some((row) => !row.flag && row.className === name),
    )
    .map(({ name }) => name);
  return (
    <>
      <View style={layout.wrappingRow}>
        <StatusTag tone="success" label={`${preview.readyCount} ready`} />
        {preview.flaggedCount > 0 && <StatusTag tone="error" label={`${preview.flaggedCount} flagged`} />}
        {additions.slice(0, MAX_NAMED_ADDITIONS).map((label) => (
          <StatusTag key={label} tone="warning" label={label} />
        ))}
        {additions.length > MAX_NAMED_ADDITIONS && (
          <StatusTag tone="warning" label={`and ${additions.length - MAX_NAMED_ADDITIONS} more`} />
        )}
      </View>
      {preview.problem && <Notice tone="error" icon="alert-circle-outline" message={preview.problem.message} />}
      {lateEntryClassNames.length > 0 && (
        <Notice
          tone="warning"
          icon="clock-alert-outline"
          message={`Late entries in ${formatList(lateEntryClassNames)} score DNC in the closed races, and raise earlier scores for not finishing.`}
        />
      )}
    </>
  );
}
