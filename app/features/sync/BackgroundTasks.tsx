import NetInfo, { NetInfoStateType } from '@react-native-community/netinfo';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { showToast } from '@/app/components/toast';
import { selectAccount } from '@/app/features/account/accountSlice';
import { selectSettings } from '@/app/features/settings/settingsSlice';
import { baseApi } from '@/app/services/api/baseApi';
import { useAppDispatch, useAppSelector } from '@/app/store/hooks';

import { subscribeToSyncNotices, synchronizeLibrary, updateConnectivity } from './syncThunks';

const SYNC_INTERVAL_MS = 60_000;

/** Starts synchronisation on every occasion that may let it progress, and announces its notices. */
export function BackgroundTasks(): null {
  const dispatch = useAppDispatch();
  const { t } = useTranslation('sync');
  const account = useAppSelector(selectAccount);
  const { videoUploadPolicy } = useAppSelector(selectSettings);

  useEffect(() => {
    // The default probe calls a public host, but a lab's network may reach only the school's server.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return NetInfo.addEventListener(({ isConnected, type, details }) => {
      const isMetered = type === NetInfoStateType.cellular || (details?.isConnectionExpensive ?? false);
      void dispatch(updateConnectivity({ isOnline: isConnected !== false, isMetered }));
    });
  }, [dispatch]);

  useEffect(() => {
    void dispatch(synchronizeLibrary());
    const interval = setInterval(() => dispatch(synchronizeLibrary()), SYNC_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', (status) => {
      if (status !== 'active') return;
      dispatch(baseApi.internalActions.onFocus());
      void dispatch(synchronizeLibrary());
    });
    return () => {
      clearInterval(interval);
      subscription.remove();
    };
  }, [dispatch, account, videoUploadPolicy]);

  useEffect(
    () =>
      dispatch(
        subscribeToSyncNotices((notice, { displayCode }) =>
          showToast('info', t(`notices.${notice}.toast`, { displayCode })),
        ),
      ),
    [dispatch, t, account],
  );

  return null;
}
