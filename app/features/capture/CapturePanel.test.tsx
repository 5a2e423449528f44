import { AccessibilityInfo } from 'react-native';

import { createConditions } from '@/test/fakes/falls';
import { renderWithProviders } from '@/test/support/renderWithProviders';

import { CapturePanel } from './CapturePanel';

test('the screen reader hears what blocks Arm, and the remedy', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  const problem = { title: 'Recalibrate base', message: 'Move closer.' };
  await renderWithProviders(
    <CapturePanel conditions={createConditions()} hint="" problem={problem} shutter={null} trailing={null} />,
  );
  expect(announce).toHaveBeenCalledWith('Recalibrate base\nMove closer.');
});
