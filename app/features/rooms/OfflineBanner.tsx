import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/app/components/Banner';
import { selectIsSessionExpired } from '@/app/features/account/accountSlice';
import { SessionExpiredBanner } from '@/app/features/account/SessionExpiredBanner';
import { selectIsOnline } from '@/app/features/sync/syncSlice';
import { useAppSelector } from '@/app/store/hooks';

import { useConnectionStatus } from './RealtimeProvider';

/** Says why the server data on screen may be out of date. */
export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation(['rooms', 'common']);
  const isOnline = useAppSelector(selectIsOnline);
  const isSessionExpired = useAppSelector(selectIsSessionExpired);
  const status = useConnectionStatus();
  if (isSessionExpired) return <SessionExpiredBanner />;
  if (isOnline && status !== 'reconnecting') return null;
  return (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      title={t('common:states.needsConnection')}
      message={t('notices.outdated')}
    />
  );
}
