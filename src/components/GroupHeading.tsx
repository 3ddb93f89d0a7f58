import type { ReactElement } from 'react';

import { AppText, type AppTextProps } from './AppText';

export function GroupHeading(textProps: AppTextProps): ReactElement {
  return <AppText variant="overline" color="secondaryText" role="heading" {...textProps} />;
}
