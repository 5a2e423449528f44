import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { Banner } from '@/app/components/Banner';
import { Button } from '@/app/components/Button';
import { useCamera } from '@/app/components/camera/CameraProvider';
import { useErrorToast } from '@/app/services/api/useErrorMessage';
import { useServices } from '@/app/services/ServicesProvider';
import { radius } from '@/app/theme/tokens';
import type { JoinTarget } from '@/types/room';
import { parseJoinLink } from '@/utils/formats/joinLink';

type ScannerState = 'closed' | 'blocked' | 'scanning' | 'sawOtherCode';

export function CodeScanner({ onScan }: { onScan(target: JoinTarget): void }): ReactElement {
  const { t } = useTranslation('rooms', { keyPrefix: 'join.scanner' });
  const { QrScanner, cameraPermission } = useServices();
  const camera = useCamera();
  const showError = useErrorToast();
  const [state, setState] = useState<ScannerState>('closed');

  async function openScanner(): Promise<void> {
    Keyboard.dismiss();
    if ((await cameraPermission.request()) !== 'granted') return setState('blocked');
    // The AR session may still hold the camera from an earlier run.
    await camera.stop();
    setState('scanning');
  }

  function handleScan(text: string): void {
    const target = parseJoinLink(text);
    setState(target ? 'closed' : 'sawOtherCode');
    if (target) onScan(target);
  }

  if (state === 'scanning' || state === 'sawOtherCode') {
    return (
      <>
        <QrScanner onScan={handleScan} style={styles.scanner} />
        {state === 'sawOtherCode' && <Banner tone="warning" message={t('otherCode')} />}
        <Button variant="secondary" label={t('stop')} onPress={() => setState('closed')} />
      </>
    );
  }
  return (
    <>
      <Button
        variant="secondary"
        icon="scan-outline"
        label={t('open')}
        onPress={() => openScanner().catch(showError)}
      />
      {state === 'blocked' && (
        <Banner
          tone="warning"
          icon="videocam-off-outline"
          title={t('blocked.title')}
          message={t('blocked.message')}
          action={{
            label: t('blocked.action'),
            onPress: () => cameraPermission.openSettings().catch(showError),
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scanner: { aspectRatio: 1, borderRadius: radius.lg, overflow: 'hidden' },
});
