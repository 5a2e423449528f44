import type { RunRecorder } from './RunRecorder';

/** Connects the features that observe a capture, through `recorder.subscribeToUpdates`. */
export function useCaptureObservers(_recorder: RunRecorder): void {}
