import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/app/components/Badge';
import type { Tone } from '@/app/theme/tones';
import type { RunState } from '@/types/run';

const TONES: Record<RunState, Tone> = {
  draft: 'neutral',
  recording: 'warning',
  recorded: 'warning',
  analysed: 'primary',
  accepted: 'success',
  rejected: 'danger',
};

export function RunStateBadge({ state }: { state: RunState }): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`runStates.${state}`)} tone={TONES[state]} />;
}
