import { fireEvent, screen, waitFor, waitForElementToBeRemoved } from '@testing-library/react-native';

import { createConditions } from '@/test/fakes/falls';
import { renderWithProviders } from '@/test/support/renderWithProviders';
import { BUILT_IN_LIQUIDS } from '@/utils/physics/liquids';

import { Button } from '../Button';
import { ConditionsFields } from './ConditionsFields';
import { useConditionsForm } from './useConditionsForm';

async function renderForm() {
  const onSubmit = jest.fn();
  function Form() {
    const form = useConditionsForm(createConditions({ liquidId: 'castor_oil' }, BUILT_IN_LIQUIDS.castor_oil));
    return (
      <>
        <ConditionsFields form={form} presets={[]} />
        <Button label="Submit" onPress={form.handleSubmit((values) => onSubmit(values))} />
      </>
    );
  }
  await renderWithProviders(<Form />);
  return async function submitForm() {
    fireEvent.press(screen.getByRole('button', { name: 'Submit' }));
    await waitFor(() => expect(onSubmit).toHaveBeenCalled());
    return onSubmit.mock.lastCall[0];
  };
}

function selectOption(label: string, value: string) {
  fireEvent.press(screen.getByText(label));
  fireEvent(screen.UNSAFE_getAllByProps({ prompt: label })[0], 'valueChange', value);
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
}

test('a weighed ball gets its density from mass and diameter', async () => {
  const submitForm = await renderForm();
  selectOption('Ball material', 'weighed');
  fireEvent.changeText(screen.getByLabelText('Mass of one ball'), '0,5105');
  fireEvent.changeText(screen.getByLabelText('Ball diameter'), '5');
  expect((await submitForm()).params.ballDensityKgM3).toBe(7800);
});

test('an unknown liquid needs only a density', async () => {
  const submitForm = await renderForm();
  selectOption('Liquid', 'unknown');
  fireEvent.changeText(screen.getByLabelText('Liquid density'), '1100');
  expect(await submitForm()).toMatchObject({
    params: { liquidId: null },
    liquid: { densityKgM3: 1100, viscosityPaS: null },
  });
});

test('an edit shows and clears the error that it causes in another field', async () => {
  await renderForm();
  fireEvent.changeText(screen.getByLabelText('Cylinder inner diameter'), '4');
  expect(await screen.findByText('The ball must be narrower than the cylinder')).toBeTruthy();
  fireEvent.changeText(screen.getByLabelText('Cylinder inner diameter'), '40');
  await waitForElementToBeRemoved(() => screen.getByText('The ball must be narrower than the cylinder'));
});
