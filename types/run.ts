import type { Analysis, InstrumentUncertainties, ReferenceResult, TimeWindow } from './analysis';
import type { ScaleHandles, ScaleMarks } from './calibration';
import type { CameraSample } from './camera';
import type { Pixel, Size, Vector3 } from './geometry';
import type { Conditions } from './parameters';

export type RunState = 'draft' | 'recording' | 'recorded' | 'analysed' | 'accepted' | 'rejected';

export type SyncState = 'local' | 'uploading' | 'synced' | 'failed';

/** How the positions were obtained. */
export type RunSource = 'tracked' | 'manual' | 'importedTable' | 'importedVideo';

export type LeadingResult = 'ladenburg' | 'dragCorrected';

/** The ball's centre in the local frame. Every `tMs` of a run counts from its first frame. */
export interface TrackPoint extends Vector3 {
  tMs: number;
  /** From 0 to 1; the analysis excludes points below 0.5. */
  confidence: number;
}

export type KeyEventKind = 'enterLiquid' | 'trackingLost' | 'trackingRegained' | 'bottom' | 'stop';

export interface KeyEvent {
  tMs: number;
  kind: KeyEventKind;
}

/** A raw detection of the ball, from which a `TrackPoint` can be located again. */
export interface Observation extends CameraSample {
  pixel: Pixel;
  confidence: number;
  /** The scale handles as tracked in this frame. They replace the position in `pose`, which drifts. */
  handles?: ScaleHandles | null;
}

/** The bulk data of a run, stored apart from its metadata. */
export interface RunTrack {
  observations: Observation[];
  points: TrackPoint[];
  /** The camera at each frame of the video. */
  cameraPath: CameraSample[];
}

/** The two frames in which the user marked the ball, in place of a failed track. */
export interface ManualTiming {
  start: Observation;
  end: Observation;
}

export interface RunVideo {
  /** Server media key; null until uploaded. */
  key: string | null;
  /** The run's `tMs` at playback position 0. */
  startMs: number;
  durationMs: number;
  /** Size of the upright image that the run's pixels and intrinsics refer to. */
  imageSize: Size;
}

export interface ParameterEdit {
  editedAt: string;
  /** Path within `Conditions`, such as `params.liquidHeightMm`. */
  field: string;
  previousValue: number | string | null;
  value: number | string | null;
}

/** The same drop, followed by another phone that is aligned to the same anchor. */
export interface RunView {
  id: string;
  recordedBy: string;
  scaleMarks: ScaleMarks;
  observations: Observation[];
  events: KeyEvent[];
}

export interface Run extends Conditions {
  id: string;
  /** Short code for people to quote, such as `4F2A`. */
  displayCode: string;
  /** Null while the run belongs to the local-only profile. */
  ownerId: string | null;
  roomId: string | null;
  calibrationId: string | null;
  source: RunSource;
  state: RunState;
  /** ISO 8601 instants. */
  startedAt: string;
  endedAt: string | null;
  notes: string;
  /** Null for an imported table. */
  scaleMarks: ScaleMarks | null;
  events: KeyEvent[];
  manualTiming: ManualTiming | null;
  /** The user's choice of terminal window; null selects it automatically. */
  window: TimeWindow | null;
  instrumentUncertainties: InstrumentUncertainties;
  leadingResult: LeadingResult;
  /** Null means "Insufficient steady data". */
  analysis: Analysis | null;
  video: RunVideo | null;
  parameterEdits: ParameterEdit[];
  /** The host's reason for a rejection. */
  reviewComment: string | null;
  /** The server's revision that this copy is based on; 0 before the first upload. */
  revision: number;
}

/** What can be added to a run even after it is accepted. */
export interface RunAttachments {
  references: ReferenceResult[];
  views: RunView[];
}
