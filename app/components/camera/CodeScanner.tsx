import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { useErrorToast } from '@/app/services/api/useErrorMessage';
import { useServices } from '@/app/services/ServicesProvider';
import { radius } from '@/app/theme/tokens';

import { Banner } from '../Banner';
import { Button } from '../Button';
import { useCamera } from './CameraProvider';

type ScannerState = 'closed' | 'blocked' | 'scanning' | 'sawOtherCode';

interface CodeScannerProps<Content> {
  /** Null for another kind of code, for which the scanner stays open and shows `otherCodeMessage`. */
  parseCode(text: string): Content | null;
  otherCodeMessage: string;
  onScan(content: Content): void;
}

/** A button that opens the QR scanner in its place. */
export function CodeScanner<Content>({
  parseCode,
  otherCodeMessage,
  onScan,
}: CodeScannerProps<Content>): ReactElement {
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
    const content = parseCode(text);
    setState(content ? 'closed' : 'sawOtherCode');
    if (content) onScan(content);
  }

  if (state === 'scanning' || state === 'sawOtherCode') {
    return (
      <>
        <QrScanner onScan={handleScan} style={styles.scanner} />
        {state === 'sawOtherCode' && <Banner tone="warning" message={otherCodeMessage} />}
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
