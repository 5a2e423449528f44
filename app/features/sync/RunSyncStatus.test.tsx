import { screen } from '@testing-library/react-native';

import { buildLibraryRun } from '@/test/fakes/runs';
import { renderWithProviders } from '@/test/support/renderWithProviders';
import type { LibraryRun } from '@/types/library';

import { RunSyncStatus } from './RunSyncStatus';

it.each<[Partial<LibraryRun>, string, string]>([
  [{ syncState: 'failed', syncProblem: 'forbidden' }, 'Needs permission', 'Retry now'],
  [{ syncState: 'local', syncProblem: 'timeout' }, 'Needs connection', 'Retry now'],
  [
    { syncState: 'synced', hasPendingVideo: true },
    'The video is still only on this phone',
    'Upload video now',
  ],
  [{ syncState: 'synced', syncNotice: 'editOverruled' }, 'Your changes were not applied', 'Got it'],
  [{ syncState: 'failed', syncProblem: 'conflict', hasRefusedAttachment: true }, 'already has 10', 'Discard'],
  [{ ownerId: null }, 'Saved on this phone', 'Sign in'],
])('explains %j as "%s" and offers "%s"', async (overrides, text, actionName) => {
  await renderWithProviders(<RunSyncStatus run={buildLibraryRun({ ownerId: 'user', ...overrides })} />);

  expect(screen.getByText(text, { exact: false })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: actionName })).toBeEnabled();
});
