import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { useState } from 'react';
import { FullWindowOverlay } from 'react-native-screens';

import { renderWithProviders } from '@/test/support/renderWithProviders';

import { Sheet } from './Sheet';
import { showToast } from './toast';

function OpenSheet() {
  const [isVisible, setIsVisible] = useState(true);
  return <Sheet isVisible={isVisible} title="Notes" onClose={() => setIsVisible(false)} />;
}

beforeEach(async () => {
  jest.useFakeTimers();
  await renderWithProviders(<OpenSheet />);
  act(() => showToast('error', 'Not saved'));
});

test('a toast appears over an open sheet', () => {
  expect(within(screen.UNSAFE_getByType(FullWindowOverlay)).getByText('Not saved')).toBeOnTheScreen();
});

test('a toast stays when the sheet under it closes', () => {
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  expect(screen.queryByText('Notes')).toBeNull();
  expect(screen.getByText('Not saved')).toBeOnTheScreen();
});
