import type { RoomSummary } from '@/types/room';

/** Numbers compare by value, so that "Bench 2" precedes "Bench 10". */
const collator = new Intl.Collator(undefined, { numeric: true });

export function sortRoomsByName(rooms: RoomSummary[]): RoomSummary[] {
  return [...rooms].sort((first, second) => collator.compare(first.name, second.name));
}
