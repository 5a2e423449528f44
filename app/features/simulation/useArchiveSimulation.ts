import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/app/components/toast';
import { useAppDispatch } from '@/app/store/hooks';

import { archiveSimulation, archiveSimulationIfDirty } from './archiveSimulation';

interface ArchiveActions {
  saveToArchive(): void;
  saveChangesToArchive(): void;
}

/** Saves to the archive on request, and on unmount when there are unsaved changes; a toast gives the outcome. */
export function useArchiveSimulation(): ArchiveActions {
  const { t } = useTranslation('simulation');
  const dispatch = useAppDispatch();

  function reportOutcome(saving: Promise<boolean>): void {
    saving.then(
      (isSaved) => isSaved && showToast('success', t('archive.saved')),
      () => showToast('error', t('archive.failed')),
    );
  }

  const saveChangesToArchive = (): void => reportOutcome(dispatch(archiveSimulationIfDirty()));
  const handleUnmount = useEffectEvent(saveChangesToArchive);
  useEffect(() => () => handleUnmount(), []);

  return { saveToArchive: () => reportOutcome(dispatch(archiveSimulation())), saveChangesToArchive };
}
