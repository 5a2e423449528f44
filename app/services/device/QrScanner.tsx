import { CameraView } from 'expo-camera';
import { type ReactElement, useRef } from 'react';

import type { QrScannerProps } from '@/types/services';

/** The camera reports a code for every frame that shows it. */
const REPEAT_INTERVAL_MS = 2000;

/** Requires the camera permission and a stopped `SpatialSession`. */
export function QrScanner({ onScan, ...viewProps }: QrScannerProps): ReactElement {
  const lastScan = useRef({ text: '', timeMs: 0 });

  function handleScan({ data: text }: { data: string }): void {
    const timeMs = Date.now();
    const isRepeat = text === lastScan.current.text && timeMs - lastScan.current.timeMs < REPEAT_INTERVAL_MS;
    lastScan.current = { text, timeMs };
    if (!isRepeat) onScan(text);
  }

  return (
    <CameraView
      {...viewProps}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={handleScan}
    />
  );
}
