import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/app/components/Banner';
import { useAppSelector } from '@/app/store/hooks';

import { selectIsSessionExpired } from './accountSlice';

export function SessionExpiredBanner(): ReactElement | null {
  const { t } = useTranslation('sync');
  if (!useAppSelector(selectIsSessionExpired)) return null;
  return (
    <Banner
      tone="warning"
      title={t('sessionExpired.title')}
      message={t('sessionExpired.message')}
      action={{ label: t('status.signIn'), onPress: () => router.push('/sign-in') }}
    />
  );
}
