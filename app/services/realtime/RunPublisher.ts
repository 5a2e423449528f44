import type { PosePayload, RunStatePayload } from '@/types/realtime';
import type { TrackPoint } from '@/types/run';
import type { Unsubscribe } from '@/types/spatialSession';

import type { RealtimeClient } from './RealtimeClient';

const MAX_POINTS_PER_MESSAGE = 500;

/** Streams this phone's run to a channel, and sends it again from its start after a reconnect. */
export class RunPublisher {
  private readonly unsubscribe: Unsubscribe;
  private state: RunStatePayload | null = null;
  private points: TrackPoint[] = [];

  constructor(
    private readonly client: RealtimeClient,
    private readonly channelId: string,
  ) {
    this.unsubscribe = client.subscribeToStatus((status) => {
      if (status !== 'connected') return;
      this.sendState();
      this.sendPoints(0);
    });
  }

  publishPose(pose: PosePayload): void {
    this.client.send({ ...pose, type: 'pose', channelId: this.channelId });
  }

  /** Sends nothing when `state` equals the previous one. A new `runId` starts a new track. */
  publishState(state: RunStatePayload): void {
    if (JSON.stringify(state) === JSON.stringify(this.state)) return;
    if (state.runId !== this.state?.runId) this.points = [];
    this.state = state;
    this.sendState();
  }

  /** Appends `points` to the run of the latest `publishState`. */
  publishPoints(points: TrackPoint[]): void {
    const startIndex = this.points.length;
    for (const point of points) this.points.push(point);
    this.sendPoints(startIndex);
  }

  /** Tells the receivers that this phone is idle. */
  close(): void {
    if (this.state) {
      this.publishState({ ...this.state, status: 'idle', runId: null, followedRunId: null, events: [] });
    }
    this.unsubscribe();
  }

  private sendState(): void {
    if (this.state) this.client.send({ ...this.state, type: 'run:state', channelId: this.channelId });
  }

  private sendPoints(firstIndex: number): void {
    const runId = this.state?.runId;
    if (!runId) return;
    for (let startIndex = firstIndex; startIndex < this.points.length; startIndex += MAX_POINTS_PER_MESSAGE) {
      const points = this.points.slice(startIndex, startIndex + MAX_POINTS_PER_MESSAGE);
      this.client.send({ type: 'run:points', channelId: this.channelId, runId, startIndex, points });
    }
  }
}
