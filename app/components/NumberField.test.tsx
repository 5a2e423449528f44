import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '@/test/support/renderWithProviders';

import { NumberField } from './NumberField';

test('a value is shown and typed in the display unit, and reported in the stored one', async () => {
  const onChange = jest.fn();
  await renderWithProviders(
    <NumberField label="Viscosity" unit="mPa·s" factor={1000} value={1.412} onChange={onChange} />,
  );

  fireEvent.changeText(screen.getByDisplayValue('1412'), '950');

  expect(onChange).toHaveBeenCalledWith(0.95);
});
