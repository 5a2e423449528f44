import { continueWithoutAccount } from '@/app/features/account/accountThunks';
import { createTestStore } from '@/test/support/testStore';

import { archiveSimulationIfDirty } from './archiveSimulation';
import { parameterChanged } from './simulationSlice';

async function createLocalStore() {
  const store = createTestStore();
  await store.dispatch(continueWithoutAccount());
  return store;
}

describe('archiveSimulationIfDirty', () => {
  it('saves nothing when the user only looked', async () => {
    const { dispatch } = await createLocalStore();

    expect(await dispatch(archiveSimulationIfDirty())).toBe(false);
  });

  it('saves a change once, however often it is called', async () => {
    const { dispatch } = await createLocalStore();
    dispatch(parameterChanged({ field: 'tempC', value: 40 }));

    const outcomes = await Promise.all([
      dispatch(archiveSimulationIfDirty()),
      dispatch(archiveSimulationIfDirty()),
    ]);

    expect(outcomes).toEqual([true, false]);
  });

  it('does not save a ball that will not sink', async () => {
    const { dispatch } = await createLocalStore();
    dispatch(parameterChanged({ field: 'ballDensityKgM3', value: 900 }));

    expect(await dispatch(archiveSimulationIfDirty())).toBe(false);
  });
});
