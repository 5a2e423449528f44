import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../useAnnouncement';
import { CameraPill } from './CameraPill';
import { useCameraState } from './CameraProvider';

/** Says how to restore tracking while it is limited or interrupted. */
export function TrackingAdvice(): ReactElement | null {
  const { t } = useTranslation('capture');
  const { status, trackingState } = useCameraState();
  const problem = status === 'interrupted' ? status : trackingState;
  const advice = problem === 'normal' ? null : t(`tracking.${problem}`);
  useAnnouncement(advice);
  if (advice === null) return null;
  return <CameraPill role="alert" icon="alert-circle" iconColor="warning" label={advice} />;
}
