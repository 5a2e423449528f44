import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/app/components/toast';
import { selectHasProfile, selectProfileKey } from '@/app/features/account/accountSlice';
import { useServices } from '@/app/services/ServicesProvider';
import { useAppDispatch, useAppSelector } from '@/app/store/hooks';

import { recoverDrop } from './dropThunks';

/** Recovers the current profile's unfinished run. After a failure it stays on disk for the next attempt. */
export function useRunRecovery(): void {
  const { t } = useTranslation('capture');
  const { crashReporter } = useServices();
  const dispatch = useAppDispatch();
  const profileKey = useAppSelector((state) => (selectHasProfile(state) ? selectProfileKey(state) : null));

  const startRecovery = useEffectEvent(() => {
    dispatch(recoverDrop()).then(
      (drop) =>
        drop && showToast('info', t(drop.video ? 'notices.recovered' : 'notices.recoveredWithoutVideo')),
      (error: unknown) => crashReporter.reportError(error),
    );
  });
  useEffect(() => {
    if (profileKey !== null) startRecovery();
  }, [profileKey]);
}
