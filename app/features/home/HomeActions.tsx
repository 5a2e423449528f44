import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/app/components/Button';
import { ButtonRow } from '@/app/components/ButtonRow';

export function HomeActions(): ReactElement {
  const { t } = useTranslation('home');
  return (
    <>
      <Button icon="videocam" label={t('actions.newRun')} onPress={() => router.push('/setup')} />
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
