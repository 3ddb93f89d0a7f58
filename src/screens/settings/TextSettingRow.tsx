import { type ReactElement, useState } from 'react';

import type { IconName } from '@/components/AppIcon';
import type { KeyboardProps } from '@/components/FormTextField';
import { LinkRow } from '@/components/LinkRow';
import { TextPromptSheet } from '@/components/TextPromptSheet';
import type { TextSchema } from '@/core/regatta/validation';

interface TextSettingRowProps extends KeyboardProps {
  icon: IconName;
  title: string;
  hint: string;
  value: string;
  schema: TextSchema;
  onChange: (value: string) => void;
}

export function TextSettingRow({ icon, title, value, onChange, ...promptProps }: TextSettingRowProps): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <LinkRow icon={icon} title={title} description={value || 'Not set'} onPress={() => setIsEditing(true)} />
      {isEditing && (
        <TextPromptSheet
          title={title}
          label={title}
          initialText={value}
          onSubmit={onChange}
          onDismiss={() => setIsEditing(false)}
          {...promptProps}
        />
      )}
    </>
  );
}
