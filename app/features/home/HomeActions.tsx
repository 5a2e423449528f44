import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/app/components/Button';
import { ButtonRow } from '@/app/components/ButtonRow';
import { useArSupport } from '@/app/components/camera/useArSupport';
import { Text } from '@/app/components/Text';
import { useStartRun } from '@/app/features/setup/useStartRun';

export function HomeActions(): ReactElement {
  const { t } = useTranslation('home');
  const startRun = useStartRun();
  const lacksAr = useArSupport() === false;
  return (
    <>
      <Button icon="videocam" label={t('actions.newRun')} disabled={lacksAr} onPress={() => startRun()} />
      {lacksAr && (
        <Text variant="caption" color="textMuted" align="center">
          {t('noArSupport')}
        </Text>
      )}
      <ButtonRow>
        <Button
          variant="secondary"
          icon="flask-outline"
          label={t('actions.newSimulation')}
          onPress={() => router.push('/simulation')}
        />
        <Button
          variant="secondary"
          icon="qr-code-outline"
          label={t('actions.joinRoom')}
          onPress={() => router.push('/join')}
        />
      </ButtonRow>
    </>
  );
}
