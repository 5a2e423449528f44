import type { ReactElement } from 'react';

import { Text } from './Text';

/** The line under a field: its error, or else its hint. */
export function FieldMessage({ error, hint }: { error?: string; hint?: string }): ReactElement | null {
  if (error) {
    return (
      <Text role="alert" aria-live="polite" variant="caption" color="danger">
        {error}
      </Text>
    );
  }
  return hint ? (
    <Text variant="caption" color="textMuted">
      {hint}
    </Text>
  ) : null;
}
