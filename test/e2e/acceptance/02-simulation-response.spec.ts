import { expect, test } from '@/test/e2e/support/fixtures';
import { chooseOption, getStat, openSimulation, setParameter } from '@/test/e2e/support/simulation';

test('02 Simulation response: warming the liquid from 20 to 40 °C raises the terminal velocity', async ({
  page,
}) => {
  await openSimulation(page);
  await chooseOption(page, 'Liquid', 'Custom liquid');
  await setParameter(page, 'Liquid density', 1260);
  await setParameter(page, 'Viscosity at 20 °C', 1.4);
  await setParameter(page, 'Ball diameter', 5);
  await setParameter(page, 'Ball density', 7800);
  await setParameter(page, 'Cylinder inner diameter', 40);
  await setParameter(page, 'Temperature', 20);
  await expect(getStat(page, 'Terminal speed')).toContainText('49.0 mm/s');

  await setParameter(page, 'Temperature', 40);

  await expect(getStat(page, 'Terminal speed')).toContainText('257 mm/s');
  await expect(page.getByText('Trend only')).toBeVisible();
});
