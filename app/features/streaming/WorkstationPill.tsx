import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CameraPill } from '@/app/components/camera/CameraPill';

import type { WorkstationStatus } from './pairingRequests';

/** Tells whether the camera is being streamed. A null `status` shows nothing. */
export function WorkstationPill({ status }: { status: WorkstationStatus | null }): ReactElement | null {
  const { t } = useTranslation('streaming');
  if (status === null) return null;
  const label = t(`pill.${status}`);
  return (
    <CameraPill
      accessible
      role="status"
      aria-label={t('pill.label', { status: label })}
      icon="desktop-outline"
      iconColor={status === 'connected' ? 'success' : 'warning'}
      label={label}
    />
  );
}
