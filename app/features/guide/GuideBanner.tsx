import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/app/components/Banner';
import { usePersistedRecord } from '@/app/store/usePersistedRecord';

import { hasSeenGuideRecord } from './hasSeenGuide';

/** Offers the guide to a user whose first run begins in a room, which does not pass through it. */
export function GuideBanner(): ReactElement | null {
  const { t } = useTranslation('guide');
  const hasSeenGuide = usePersistedRecord(hasSeenGuideRecord);
  if (hasSeenGuide.isLoading || hasSeenGuide.value) return null;
  return (
    <Banner
      icon="bulb-outline"
      title={t('offer.title')}
      message={t('subtitle')}
      action={{ label: t('offer.action'), onPress: () => router.push('/guide') }}
    />
  );
}
