import { continueWithoutAccount } from '@/app/features/account/accountThunks';
import { createRun, loadRunAttachments } from '@/app/features/library/runThunks';
import clip from '@/dev/clips/castor-handheld.clip.json';
import { getClipSetup } from '@/dev/clips/clip';
import { createFakeFileStore } from '@/test/fakes/fileStore';
import { buildRun } from '@/test/fakes/runs';
import { createTestStore } from '@/test/support/testStore';

import { attachPendingViews, queueView } from './pendingViews';

const RUN = buildRun();
const VIEW = { id: 'view', scaleMarks: getClipSetup(clip).scaleMarks, observations: [], events: [] };

async function queueViewOfMissingRun() {
  const fileStore = createFakeFileStore();
  const store = createTestStore({ fileStore });
  await store.dispatch(continueWithoutAccount());
  await store.dispatch(queueView(RUN.id, VIEW));
  await store.dispatch(attachPendingViews());
  return { store, getPendingSize: () => fileStore.getSize('pendingViews/local.json') };
}

afterEach(() => jest.useRealTimers());

test('a view waits on disk until its run exists', async () => {
  const { store, getPendingSize } = await queueViewOfMissingRun();
  expect(await getPendingSize()).not.toBeNull();

  await store.dispatch(createRun({ run: RUN }));
  await store.dispatch(attachPendingViews(RUN.id));
  expect((await store.dispatch(loadRunAttachments(RUN.id))).views).toMatchObject([VIEW]);
  expect(await getPendingSize()).toBeNull();
});

test('a view whose run never arrives is removed after a week', async () => {
  const { store, getPendingSize } = await queueViewOfMissingRun();
  jest.useFakeTimers({ now: Date.now() + 8 * 24 * 3_600_000, advanceTimers: true });
  await store.dispatch(attachPendingViews());
  expect(await getPendingSize()).toBeNull();
});
