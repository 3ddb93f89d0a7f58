import type { ReactElement } from 'react';

import { splitSailId } from '@/core/regatta/sailIds';

import { AppText } from './AppText';

interface SailIdTextProps {
  sailId: string;
  /** Digits to highlight at their last occurrence in the sail number. */
  highlightedDigits?: string;
}

const MAX_LARGE_TEXT_LENGTH = 11;

/** Shows the sail number large and its letters small, as it is read across the water. */
export function SailIdText({ sailId, highlightedDigits = '' }: SailIdTextProps): ReactElement {
  const { prefix, digits, suffix } = splitSailId(sailId);
  if (digits === '' || sailId.length > MAX_LARGE_TEXT_LENGTH) {
    return (
      <AppText variant="scoreStrong" dense numberOfLines={2}>
        {sailId}
      </AppText>
    );
  }
  const highlight = digits.includes(highlightedDigits) ? highlightedDigits : '';
  const highlightIndex = digits.lastIndexOf(highlight);
  return (
    <AppText variant="sailId" dense numberOfLines={2}>
      <AppText variant="sailLetters" color="secondaryText">
        {prefix}
      </AppText>
      {digits.slice(0, highlightIndex)}
      {highlight !== '' && (
        <AppText variant="sailId" color="highlight">
          {highlight}
        </AppText>
      )}
      {digits.slice(highlightIndex + highlight.length) + suffix}
    </AppText>
  );
}
