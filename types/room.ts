import type { components } from './api';
import type { ConnectionStatus } from './realtime';

type Schemas = components['schemas'];

export type RoomSummary = Schemas['RoomSummary'];
export type RoomDetail = Schemas['RoomDetail'];
export type RoomCreation = Schemas['RoomCreation'];
export type RoomMember = Schemas['RoomMemberSummary'];
export type RoomRole = RoomMember['role'];
export type GuestRole = Schemas['RoomJoin']['role'];
export type SharedAnchor = Schemas['SharedAnchor'];
export type DeviceRestoreState = Schemas['DeviceRestoreState'];

export type OrganizationSummary = Schemas['OrganizationSummary'];
export type OrganizationDetail = Schemas['OrganizationDetail'];
export type OrganizationMember = Schemas['OrganizationMemberSummary'];

export type TaskFields = Schemas['TaskFields'];
export type TaskDescription = Schemas['TaskDescription'];
export type TaskSummary = Schemas['TaskSummary'];
export type TaskDetail = Schemas['TaskDetail'];
export type Submission = Schemas['Submission'];

/** Why this phone may not arm in a room: the server's reason, or one that depends on the phone. */
export type RecordingBlock = NonNullable<RoomDetail['recordingBlock']> | 'reconnecting' | 'notAligned';

/** A room as this phone sees it. */
export interface RoomAccess {
  status: ConnectionStatus;
  /** This phone's latest restore of the shared anchor. */
  restoreState: DeviceRestoreState | null;
  recordingBlock: RecordingBlock | null;
}

export interface JoinTarget {
  code: string;
  /** Null for a bare code, which belongs to the server that the user is signed in to. */
  serverUrl: string | null;
}
