import { fireEvent, screen } from '@testing-library/react-native';

import { Button } from '@/app/components/Button';
import { createFakeServices } from '@/test/fakes/services';
import { renderWithProviders } from '@/test/support/renderWithProviders';

import { usePrintBaseSheet } from './usePrintBaseSheet';

function PrintButton() {
  const room = { id: '7c1f0a52-93b4-4e0e-8a55-1d2c3b4a5f60', name: '<b>Bench 4</b>' };
  return <Button label="Print" onPress={usePrintBaseSheet(room)} />;
}

test('the base sheet has the pattern, and the room’s name as text', async () => {
  const services = createFakeServices();
  await renderWithProviders(<PrintButton />, { services });
  fireEvent.press(screen.getByRole('button', { name: 'Print' }));

  const [page] = services.documentExchange.printedPages;
  expect(page).toContain('<svg');
  expect(page).toContain('&lt;b&gt;Bench 4');
});
