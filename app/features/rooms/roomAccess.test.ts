import type { RoomDetail } from '@/types/room';

import { getRoomAccess } from './roomAccess';

const DEVICE = { userId: 'user-1', deviceId: 'phone', status: 'connected' } as const;

function createRoom(recordingBlock: RoomDetail['recordingBlock'], isAligned = true): RoomDetail {
  return {
    recordingBlock,
    restoreStates: [{ user: { id: 'user-1' }, deviceId: 'phone', isAligned }],
  } as RoomDetail;
}

test('an aligned phone in a running room may record', () => {
  expect(getRoomAccess(createRoom(null), DEVICE).recordingBlock).toBeNull();
});

test('a phone in review may not record', () => {
  expect(getRoomAccess(createRoom(null, false), DEVICE).recordingBlock).toBe('notAligned');
});

test.each([{ deviceId: 'tablet' }, { userId: 'user-2' }])(
  'an alignment does not carry over to %j',
  (change) => {
    expect(getRoomAccess(createRoom(null), { ...DEVICE, ...change })).toMatchObject({
      restoreState: null,
      recordingBlock: 'notAligned',
    });
  },
);

test.each([
  [null, 'reconnecting'],
  ['paused', 'reconnecting'],
  ['observer', 'observer'],
] as const)('without a connection, the server’s block %s becomes %s', (serverBlock, expected) => {
  expect(getRoomAccess(createRoom(serverBlock), { ...DEVICE, status: 'reconnecting' }).recordingBlock).toBe(
    expected,
  );
});
