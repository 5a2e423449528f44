import type { components } from './api';
import type { TrackPoint } from './run';

type Schemas = components['schemas'];

export type ClientMessage = Schemas['ClientMessage'];
export type ServerMessage = Schemas['ServerMessage'];
export type Sender = Schemas['Sender'];

/** The fields of a stream message that its sender chooses. */
type Payload<Message> = Omit<Message, 'type' | 'channelId'>;
export type PosePayload = Payload<Schemas['PoseMessage']>;
export type RunStatePayload = Payload<Schemas['RunStateMessage']>;

/**
 * `idle`: no channel is joined, so there is no socket. `connecting`: the first attempt is under way.
 * `unauthorized`: the server refuses the token, and the client has stopped trying.
 */
export type ConnectionStatus = 'idle' | 'connecting' | 'connected' | 'reconnecting' | 'unauthorized';

/** The optional streams of a room. Run states and points always arrive. */
export interface StreamOptions {
  receivesPoses?: boolean;
  receivesFrames?: boolean;
}

/** What another phone is recording now. */
export interface LiveRun extends RunStatePayload {
  sender: Sender;
  points: TrackPoint[];
}
