import { useTranslation } from 'react-i18next';

import { useRunPermissions } from '@/app/features/library/hooks';
import type { LibraryRun } from '@/types/library';

import type { UnavailableReason } from './UnavailableScreen';

/** Why the user cannot change the measurement of `run`; null when they can. */
export function useEditRestriction(run: LibraryRun): UnavailableReason | null {
  const { t } = useTranslation(['runs', 'common']);
  if (useRunPermissions(run).canEdit) return null;
  const icon = 'lock-closed-outline';
  return run.state === 'accepted'
    ? { icon, title: t('common:runStates.accepted'), message: t('actions.frozen') }
    : { icon, title: t('common:states.needsPermission'), message: t('actions.notOwner') };
}
