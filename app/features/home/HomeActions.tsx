import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Button } from '@/app/components/Button';
import { ButtonRow } from '@/app/components/ButtonRow';
import { useArSupport } from '@/app/components/camera/useArSupport';
import { Text } from '@/app/components/Text';
import { useStartRun } from '@/app/features/setup/useStartRun';

/** Narrower than this, the two secondary buttons share a row only without their icons. */
const ICON_MIN_WIDTH = 350;

export function HomeActions(): ReactElement {
  const { t } = useTranslation('home');
  const startRun = useStartRun();
  const lacksAr = useArSupport() === false;
  const showsIcons = useWindowDimensions().width >= ICON_MIN_WIDTH;

  const runButton = (
    <Button
      icon={!lacksAr || showsIcons ? 'videocam' : undefined}
      label={t('actions.newRun')}
      disabled={lacksAr}
      onPress={() => startRun()}
    />
  );
  const simulationButton = (
    <Button
      variant={lacksAr ? 'primary' : 'secondary'}
      icon={lacksAr || showsIcons ? 'flask-outline' : undefined}
      label={t('actions.newSimulation')}
      onPress={() => router.push('/simulation')}
    />
  );
  return (
    <>
      {lacksAr ? simulationButton : runButton}
      <ButtonRow>
        {lacksAr ? runButton : simulationButton}
        <Button
          variant="secondary"
          icon={showsIcons ? 'qr-code-outline' : undefined}
          label={t('actions.joinRoom')}
          onPress={() => router.push('/join')}
        />
      </ButtonRow>
      {lacksAr && (
        <Text variant="caption" color="textMuted" align="center">
          {t('noArSupport')}
        </Text>
      )}
    </>
  );
}
