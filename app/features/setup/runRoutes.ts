import { type Href, useLocalSearchParams } from 'expo-router';

/** The steps of a run replace one another, so that leaving any of them returns to where it began. */
export function getRunStepHref(pathname: '/setup' | '/calibrate' | '/capture', roomId: string | null): Href {
  return { pathname, params: roomId === null ? {} : { roomId } };
}

export function getRestoreHref(roomId: string): Href {
  return { pathname: '/rooms/[roomId]/restore', params: { roomId } };
}

export function useRoomIdParam(): string | null {
  return useLocalSearchParams<{ roomId?: string }>().roomId ?? null;
}

export function getWatchHref(roomId: string): Href {
  return { pathname: '/capture', params: { roomId, mode: 'watch' } };
}
