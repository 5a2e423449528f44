import type { Run, RunTrack } from '@/types/run';

/** Manual timing needs the video, and the camera's pose in its frames to place the marks. */
export function canTimeManually(run: Run, track: RunTrack): boolean {
  return run.video !== null && run.scaleMarks !== null && track.cameraPath.length > 1;
}
