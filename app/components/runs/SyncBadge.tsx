import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/app/components/Badge';
import type { IconName } from '@/app/components/Icon';
import type { Tone } from '@/app/theme/tones';
import type { LibraryRun } from '@/types/library';
import type { SyncState } from '@/types/run';

type DisplayedSyncState = SyncState | 'videoPending';
type SyncFields = Pick<LibraryRun, 'syncState' | 'hasPendingVideo'>;

export const SYNC_APPEARANCES: Record<DisplayedSyncState, { tone: Tone; icon: IconName }> = {
  local: { tone: 'warning', icon: 'phone-portrait-outline' },
  uploading: { tone: 'primary', icon: 'cloud-upload-outline' },
  synced: { tone: 'success', icon: 'cloud-done-outline' },
  failed: { tone: 'danger', icon: 'cloud-offline-outline' },
  videoPending: { tone: 'warning', icon: 'videocam-outline' },
};

export function getDisplayedSyncState({ syncState, hasPendingVideo }: SyncFields): DisplayedSyncState {
  return syncState === 'synced' && hasPendingVideo ? 'videoPending' : syncState;
}

export function SyncBadge({ run }: { run: SyncFields }): ReactElement {
  const { t } = useTranslation('sync');
  const state = getDisplayedSyncState(run);
  return <Badge label={t(`states.${state}`)} {...SYNC_APPEARANCES[state]} />;
}
