import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/app/components/Banner';
import type { Tone } from '@/app/theme/tones';

import type { WorkstationStatus } from './pairingRequests';

const STATUS_TONES: Record<WorkstationStatus, Tone> = {
  connected: 'success',
  closed: 'warning',
  unreachable: 'warning',
  revoked: 'danger',
};

interface WorkstationStatusBannerProps extends Pick<ComponentProps<typeof Banner>, 'action'> {
  status: WorkstationStatus;
}

export function WorkstationStatusBanner({ status, action }: WorkstationStatusBannerProps): ReactElement {
  const { t } = useTranslation('streaming', { keyPrefix: 'statuses' });
  return (
    <Banner
      tone={STATUS_TONES[status]}
      title={t(`${status}.title`)}
      message={t(`${status}.message`)}
      action={action}
    />
  );
}
