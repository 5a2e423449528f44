import type { RoomSummary } from '@/types/room';

import { selectBackgroundRooms } from './backgroundRooms';

function createRoom(state: RoomSummary['state'], myRole: RoomSummary['myRole']): RoomSummary {
  return { state, myRole } as RoomSummary;
}

test('a closed room stays joined only for its host', () => {
  const hostedRoom = createRoom('closed', 'host');
  expect(selectBackgroundRooms([createRoom('closed', 'participant'), hostedRoom])).toEqual([hostedRoom]);
});

test('closed rooms never displace an open room at the channel limit', () => {
  const openRoom = createRoom('open', 'observer');
  const rooms = selectBackgroundRooms([...Array(200).fill(createRoom('closed', 'host')), openRoom]);
  expect(rooms).toHaveLength(150);
  expect(rooms).toContain(openRoom);
});
