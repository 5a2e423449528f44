import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import type { IconName } from '../Icon';
import { Screen } from '../Screen';
import { useAnnouncement } from '../useAnnouncement';
import type { CameraAccess } from './useCameraAccess';

type Reason = Exclude<CameraAccess, 'checking' | 'granted'>;

const ICONS: Record<Reason, IconName> = {
  undetermined: 'camera-outline',
  blocked: 'videocam-off-outline',
  needsInstall: 'download-outline',
  unsupported: 'phone-portrait-outline',
  failed: 'alert-circle-outline',
};

/** A way to go on without the camera. */
export interface CameraAlternative {
  label: string;
  onPress(): void;
}

interface CameraUnavailableProps {
  alternative?: CameraAlternative;
  reason: Reason;
  onResolve?(): void;
}

export function CameraUnavailable({ reason, alternative, onResolve }: CameraUnavailableProps): ReactElement {
  const { t } = useTranslation('capture', { keyPrefix: 'camera' });
  const isRoutine = reason === 'undetermined' || reason === 'needsInstall';
  useAnnouncement(t(`${reason}.title`));
  return (
    <Screen title={t('title')}>
      <EmptyState
        icon={ICONS[reason]}
        tone={isRoutine ? 'primary' : 'warning'}
        title={t(`${reason}.title`)}
        message={t(`${reason}.message`)}
      >
        {reason !== 'unsupported' && onResolve && (
          <Button label={t(`${reason}.action`)} onPress={onResolve} />
        )}
        {alternative && <Button variant="ghost" {...alternative} />}
        {reason !== 'undetermined' && !alternative && (
          <Button
            variant="secondary"
            icon="flask-outline"
            label={t('openSimulation')}
            onPress={() => router.dismissTo('/simulation')}
          />
        )}
      </EmptyState>
    </Screen>
  );
}
