import { buildLibraryRun } from '@/test/fakes/runs';
import type { LibraryRun, ServerRunDetails } from '@/types/library';

import { getRunPermissions } from './runPermissions';

function createDetails(isHost: boolean): ServerRunDetails {
  return {
    ownerName: 'Student 1',
    roomName: 'Bench 4',
    taskId: null,
    coAuthors: [],
    trackId: 'track',
    canReview: isHost,
    canDelete: isHost,
  };
}

const roomRun = { ownerId: 'owner', roomId: 'room', serverDetails: createDetails(false) };
const hostedRun = { ...roomRun, serverDetails: createDetails(true) };

it.each<[string, Partial<LibraryRun>, string | null, string[]]>([
  ['a local-only run', {}, null, ['canEdit', 'canReview', 'canDelete', 'canAttach']],
  [
    'an own solo run',
    { ownerId: 'owner' },
    'owner',
    ['canEdit', 'canReview', 'canDelete', 'canSubmit', 'canAttach'],
  ],
  [
    'an own accepted solo run',
    { ownerId: 'owner', state: 'accepted' },
    'owner',
    ['canDelete', 'canSubmit', 'canAttach'],
  ],
  ['an own room run', roomRun, 'owner', ['canEdit', 'canDelete', 'canAttach']],
  ['an own accepted room run', { ...roomRun, state: 'accepted' }, 'owner', ['canAttach']],
  ['another member’s run', roomRun, 'member', []],
  ['a run in a hosted room', hostedRun, 'host', ['canReview', 'canDelete', 'canAttach']],
  [
    'an accepted run in a hosted room',
    { ...hostedRun, state: 'accepted' },
    'host',
    ['canDelete', 'canAttach'],
  ],
])('grants only the specified rights on %s', (_description, overrides, userId, expected) => {
  const permissions = Object.entries(getRunPermissions(buildLibraryRun(overrides), userId));

  expect(permissions.filter(([, isGranted]) => isGranted).map(([name]) => name)).toEqual(expected);
});
