import type { ReactNode } from 'react';
import { AppText } from '../AppText';

export function Wordmark(): ReactNode {
  return (
    <AppText
      variant="display"
      role="heading"
      centred
      maxFontSizeMultiplier={1.4}
      style={{ fontSize: 44, lineHeight: 52 }}
    >
      Earmark
    </AppText>
  );
}
