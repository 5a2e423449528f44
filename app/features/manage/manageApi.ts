import { classroomApi } from '@/app/features/rooms/roomsApi';
import type { components } from '@/types/api';
import type {
  OrganizationDetail,
  OrganizationSummary,
  RoomSummary,
  TaskDetail,
  TaskFields,
  TaskSummary,
} from '@/types/room';

type Schemas = components['schemas'];
type InOrganization<Fields = unknown> = { organizationId: string } & Fields;

export const manageApi = classroomApi.injectEndpoints({
  endpoints: (build) => ({
    listOrganizations: build.query<OrganizationSummary[], void>({
      query: () => (client) => client.GET('/organizations'),
      providesTags: ['Organization'],
    }),
    getOrganization: build.query<OrganizationDetail, InOrganization>({
      query: (path) => (client) => client.GET('/organizations/{organizationId}', { params: { path } }),
      providesTags: ['Organization'],
    }),
    createOrganization: build.mutation<OrganizationDetail, Schemas['OrganizationCreation']>({
      query: (body) => (client) => client.POST('/organizations', { body }),
      invalidatesTags: ['Organization'],
    }),
    renameOrganization: build.mutation<OrganizationDetail, InOrganization<{ name: string }>>({
      query:
        ({ name, ...path }) =>
        (client) =>
          client.PATCH('/organizations/{organizationId}', { params: { path }, body: { name } }),
      invalidatesTags: ['Organization', 'Task', 'RoomList', 'Room'],
    }),
    deleteOrganization: build.mutation<void, InOrganization>({
      query: (path) => (client) => client.DELETE('/organizations/{organizationId}', { params: { path } }),
      invalidatesTags: ['Organization', 'Task'],
    }),
    addOrganizationMember: build.mutation<
      OrganizationDetail,
      InOrganization<Schemas['OrganizationMemberAddition']>
    >({
      query:
        ({ organizationId, ...body }) =>
        (client) =>
          client.POST('/organizations/{organizationId}/members', {
            params: { path: { organizationId } },
            body,
          }),
      invalidatesTags: ['Organization', 'Task'],
    }),
    updateOrganizationMember: build.mutation<
      OrganizationDetail,
      InOrganization<{ userId: string; isAdmin: boolean }>
    >({
      query:
        ({ isAdmin, ...path }) =>
        (client) =>
          client.PATCH('/organizations/{organizationId}/members/{userId}', {
            params: { path },
            body: { isAdmin },
          }),
      invalidatesTags: ['Organization', 'Task'],
    }),
    removeOrganizationMember: build.mutation<void, InOrganization<{ userId: string }>>({
      query: (path) => (client) =>
        client.DELETE('/organizations/{organizationId}/members/{userId}', { params: { path } }),
      invalidatesTags: ['Organization', 'Task'],
    }),
    listTasks: build.query<TaskSummary[], { classId?: string }>({
      query: (query) => (client) => client.GET('/tasks', { params: { query } }),
      providesTags: ['Task'],
    }),
    getTask: build.query<TaskDetail, { taskId: string }>({
      query: (path) => (client) => client.GET('/tasks/{taskId}', { params: { path } }),
      providesTags: ['Task'],
    }),
    createTask: build.mutation<TaskDetail, Schemas['TaskCreation']>({
      query: (body) => (client) => client.POST('/tasks', { body }),
      invalidatesTags: ['Task'],
    }),
    updateTask: build.mutation<TaskDetail, TaskFields & { taskId: string }>({
      query:
        ({ taskId, ...body }) =>
        (client) =>
          client.PUT('/tasks/{taskId}', { params: { path: { taskId } }, body }),
      invalidatesTags: ['Task', 'RoomList', 'Room'],
    }),
    deleteTask: build.mutation<void, { taskId: string }>({
      query: (path) => (client) => client.DELETE('/tasks/{taskId}', { params: { path } }),
      invalidatesTags: ['Task'],
    }),
    createBenchRooms: build.mutation<RoomSummary[], { taskId: string; names: string[] }>({
      query:
        ({ names, ...path }) =>
        (client) =>
          client.POST('/tasks/{taskId}/rooms', { params: { path }, body: { names } }),
      invalidatesTags: ['Task', 'RoomList'],
    }),
  }),
});

/** No realtime event reports a change to an organization or a task, so their screens refetch on opening. */
export const REFETCH_ON_MOUNT = { refetchOnMountOrArgChange: true };
