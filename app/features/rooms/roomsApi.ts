import { baseApi } from '@/app/services/api/baseApi';
import { type ApiClient, unwrap } from '@/app/services/api/client';
import type { SynchronousThunk } from '@/app/store/types';
import type { components } from '@/types/api';
import type { GuestRole, RoomCreation, RoomDetail, RoomSummary } from '@/types/room';

type Schemas = components['schemas'];
type InRoom<Fields = unknown> = { roomId: string } & Fields;

const ROOM_PAGE_SIZE = 200;

async function fetchAllRooms(client: ApiClient): Promise<{ data: RoomSummary[] }> {
  const rooms: RoomSummary[] = [];
  for (;;) {
    const query = { limit: ROOM_PAGE_SIZE, offset: rooms.length };
    const page = await unwrap(client.GET('/rooms', { params: { query } }));
    rooms.push(...page);
    if (page.length < ROOM_PAGE_SIZE) return { data: rooms };
  }
}

function getRoomParams(roomId: string): { params: { path: { roomId: string } } } {
  return { params: { path: { roomId } } };
}

async function closeRooms(client: ApiClient, roomIds: string[]): Promise<{ data: null }> {
  for (const roomId of roomIds) {
    await unwrap(client.PATCH('/rooms/{roomId}', { ...getRoomParams(roomId), body: { state: 'closed' } }));
  }
  return { data: null };
}

/** The cache's tags for everything that a class shares. */
export const classroomApi = baseApi.enhanceEndpoints({
  addTagTypes: ['Room', 'RoomList', 'Organization', 'Task', 'ReviewQueue'],
});

/**
 * A change to a room refetches it. Storing the response instead could overwrite a newer `room:state`,
 * because the two travel on different connections.
 */
function getRoomTags(_result: unknown, _error: unknown, { roomId }: InRoom): { type: 'Room'; id: string }[] {
  return [{ type: 'Room', id: roomId }];
}

export const roomsApi = classroomApi.injectEndpoints({
  endpoints: (build) => ({
    listRooms: build.query<RoomSummary[], void>({ query: () => fetchAllRooms, providesTags: ['RoomList'] }),
    getRoom: build.query<RoomDetail, string>({
      query: (roomId) => (client) => client.GET('/rooms/{roomId}', getRoomParams(roomId)),
      providesTags: (_room, _error, id) => [{ type: 'Room', id }],
    }),
    getRestoreImage: build.query<Schemas['RestoreImage'], InRoom<{ stateId: string }>>({
      query: (path) => (client) =>
        client.GET('/rooms/{roomId}/restore-states/{stateId}/image', { params: { path } }),
      keepUnusedDataFor: 0,
    }),
    createRoom: build.mutation<RoomDetail, RoomCreation>({
      query: (body) => (client) => client.POST('/rooms', { body }),
      invalidatesTags: ['RoomList', 'Organization', 'Task'],
    }),
    joinRoom: build.mutation<RoomDetail, Schemas['RoomJoin']>({
      query: (body) => (client) => client.POST('/rooms/join', { body }),
      invalidatesTags: ['Room', 'RoomList', 'Organization', 'Task'],
    }),
    updateRoom: build.mutation<RoomDetail, InRoom<Schemas['RoomUpdate']>>({
      query:
        ({ roomId, ...body }) =>
        (client) =>
          client.PATCH('/rooms/{roomId}', { ...getRoomParams(roomId), body }),
      invalidatesTags: ['Room', 'RoomList', 'Task'],
    }),
    closeRooms: build.mutation<null, string[]>({
      query: (roomIds) => (client) => closeRooms(client, roomIds),
      invalidatesTags: ['Room', 'RoomList', 'Task'],
    }),
    leaveRoom: build.mutation<void, InRoom>({
      query:
        ({ roomId }) =>
        (client) =>
          client.POST('/rooms/{roomId}/leave', getRoomParams(roomId)),
      invalidatesTags: ['RoomList'],
    }),
    resumeRoom: build.mutation<RoomDetail, InRoom>({
      query:
        ({ roomId }) =>
        (client) =>
          client.POST('/rooms/{roomId}/resume', getRoomParams(roomId)),
      invalidatesTags: getRoomTags,
    }),
    renewJoinCode: build.mutation<RoomDetail, InRoom>({
      query:
        ({ roomId }) =>
        (client) =>
          client.POST('/rooms/{roomId}/join-code', getRoomParams(roomId)),
      invalidatesTags: getRoomTags,
    }),
    handOverRoom: build.mutation<RoomDetail, InRoom<{ userId: string }>>({
      query:
        ({ roomId, ...body }) =>
        (client) =>
          client.POST('/rooms/{roomId}/host', { ...getRoomParams(roomId), body }),
      invalidatesTags: getRoomTags,
    }),
    changeRole: build.mutation<RoomDetail, InRoom<{ userId: string; role: GuestRole }>>({
      query:
        ({ role, ...path }) =>
        (client) =>
          client.PATCH('/rooms/{roomId}/members/{userId}', { params: { path }, body: { role } }),
      invalidatesTags: getRoomTags,
    }),
    removeMember: build.mutation<RoomDetail, InRoom<{ userId: string }>>({
      query: (path) => (client) => client.DELETE('/rooms/{roomId}/members/{userId}', { params: { path } }),
      invalidatesTags: getRoomTags,
    }),
    checkArm: build.mutation<void, InRoom<Schemas['ArmRequest']>>({
      query:
        ({ roomId, ...body }) =>
        (client) =>
          client.POST('/rooms/{roomId}/arm', { ...getRoomParams(roomId), body }),
    }),
    setAnchor: build.mutation<RoomDetail, InRoom<Schemas['AnchorSubmission']>>({
      query:
        ({ roomId, ...body }) =>
        (client) =>
          client.PUT('/rooms/{roomId}/anchor', { ...getRoomParams(roomId), body }),
      invalidatesTags: getRoomTags,
    }),
    approveAnchorProposal: build.mutation<RoomDetail, InRoom<Schemas['AnchorApproval']>>({
      query:
        ({ roomId, ...body }) =>
        (client) =>
          client.POST('/rooms/{roomId}/anchor-proposal/approval', { ...getRoomParams(roomId), body }),
      invalidatesTags: getRoomTags,
    }),
    discardAnchorProposal: build.mutation<RoomDetail, InRoom>({
      query:
        ({ roomId }) =>
        (client) =>
          client.DELETE('/rooms/{roomId}/anchor-proposal', getRoomParams(roomId)),
      invalidatesTags: getRoomTags,
    }),
    reportRestore: build.mutation<RoomDetail, InRoom<Schemas['RestoreReport']>>({
      query:
        ({ roomId, ...body }) =>
        (client) =>
          client.PUT('/rooms/{roomId}/restore-state', { ...getRoomParams(roomId), body }),
      invalidatesTags: getRoomTags,
    }),
    confirmRestore: build.mutation<RoomDetail, InRoom<{ stateId: string }>>({
      query: (path) => (client) =>
        client.POST('/rooms/{roomId}/restore-states/{stateId}/confirmation', { params: { path } }),
      invalidatesTags: getRoomTags,
    }),
  }),
});

/** Writes a `room:state` into the room's entry and the room list. */
export function storeRoom(room: RoomDetail): SynchronousThunk {
  return (dispatch) => {
    dispatch(roomsApi.util.upsertQueryEntries([{ endpointName: 'getRoom', arg: room.id, value: room }]));
    dispatch(
      roomsApi.util.updateQueryData('listRooms', undefined, (rooms) => {
        const index = rooms.findIndex(({ id }) => id === room.id);
        if (index >= 0) rooms[index] = room;
      }),
    );
    // A list response that is still in flight may be older than `room`, and would overwrite it.
    if (dispatch(roomsApi.util.getRunningQueryThunk('listRooms', undefined))) {
      dispatch(roomsApi.util.invalidateTags(['RoomList']));
    }
  };
}
