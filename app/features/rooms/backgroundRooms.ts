import type { RoomSummary } from '@/types/room';

/** The server allows a connection 200 channels, and a screen may join further rooms. */
const MAX_BACKGROUND_ROOMS = 150;

/**
 * The rooms whose channels stay joined on every screen. A host's open rooms would pause after 15 minutes
 * without a connection, and a closed room still receives runs for its host to review.
 */
export function selectBackgroundRooms(rooms: RoomSummary[]): RoomSummary[] {
  const openRooms = rooms.filter(({ state }) => state === 'open');
  const closedRooms = rooms.filter(({ state, myRole }) => state === 'closed' && myRole === 'host');
  return [...openRooms, ...closedRooms].slice(0, MAX_BACKGROUND_ROOMS);
}
