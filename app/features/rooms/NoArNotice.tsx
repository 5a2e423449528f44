import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/app/components/Banner';
import { useArSupport } from '@/app/components/camera/useArSupport';

/** Explains why a phone without AR has no camera controls; renders nothing on other phones. */
export function NoArNotice(): ReactElement | null {
  const { t } = useTranslation('rooms', { keyPrefix: 'notices.noAr' });
  if (useArSupport() !== false) return null;
  return <Banner tone="neutral" icon="videocam-off-outline" title={t('title')} message={t('message')} />;
}
