import { fireEvent, render, screen } from '@testing-library/react-native';

import { QrScanner } from './QrScanner';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView' }));

test('a code that stays in view is reported once', () => {
  jest.useFakeTimers();
  const onScan = jest.fn();
  render(<QrScanner testID="scanner" onScan={onScan} />);
  for (const data of ['A', 'A', 'B']) fireEvent(screen.getByTestId('scanner'), 'barcodeScanned', { data });
  expect(onScan.mock.calls).toEqual([['A'], ['B']]);
});
