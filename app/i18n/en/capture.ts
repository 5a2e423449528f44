export const capture = {
  camera: {
    title: 'Camera',
    starting: 'Starting the camera…',
    openSimulation: 'Open the simulation',
    undetermined: {
      title: 'Viscope measures with the camera',
      message: 'It finds the cylinder and times the ball on this phone. No sound is recorded.',
      action: 'Allow camera',
    },
    blocked: {
      title: 'Camera access is off',
      message:
        'Viscope needs the camera to find the cylinder and time the ball. Turn it on in Settings. The simulation works without it.',
      action: 'Open Settings',
    },
    needsInstall: {
      title: 'One more install is needed',
      message: 'Measuring uses Google Play Services for AR, which is not on this phone yet.',
      action: 'Install',
    },
    unsupported: {
      title: 'This phone does not support AR',
      message:
        'Real runs need a phone with ARKit or ARCore. You can still use the simulation and view the archive.',
    },
    failed: {
      title: 'The camera did not start',
      message: 'Another app may be using it. Close that app, then try again.',
      action: 'Try again',
    },
  },
  tracking: {
    initializing: 'Move the phone slowly',
    excessiveMotion: 'Hold the phone steadier',
    insufficientFeatures: 'Show more of the bench',
    insufficientLight: 'Too dark: add light',
    relocalizing: 'Point back at the cylinder',
    unavailable: 'Tracking is not available',
    interrupted: 'Camera paused',
  },
  status: { idle: 'Idle', armed: 'Armed', tracking: 'Tracking', lost: 'Lost', done: 'Done' },
  announcements: {
    idle: 'Idle.',
    armed: 'Armed. Drop the ball.',
    tracking: 'Tracking the ball.',
    lost: 'Ball lost.',
    done: 'Done. The run has ended.',
  },
  hints: {
    idle: 'Arm, then drop the ball on the axis.',
    armed: 'Drop the ball. Timing starts by itself.',
    tracking: 'Hold steady until the ball lands.',
    lost: 'Keep the whole tube in view.',
    done: 'Working out the result…',
  },
  boxes: { ball: 'Ball', cylinder: 'Cylinder', liquid: 'Liquid' },
  arm: 'Arm',
  arming: 'Starting',
  stop: 'Stop',
  saving: 'Saving',
  calibrate: 'Calibrate',
  recalibrate: 'Recalibrate base',
  quality: 'Quality {{quality}}',
  steady: 'Steady',
  settling: 'Settling',
  elapsed: '{{seconds}} s',
  pointCount_one: '{{count}} point',
  pointCount_other: '{{count}} points',
  editConditions: '{{conditions}}. Change the set-up',
  temperature: {
    title: 'Confirm the temperature',
    hint: 'Read it again: one degree can change the viscosity by 9 %.',
    confirm: 'Confirm',
  },
  noBall: {
    title: 'No ball was tracked',
    message: 'If you dropped one, keep the video and time the ball by hand between two marks.',
    keep: 'Keep the video',
    discard: 'Discard',
  },
  problems: {
    baseLost: 'The camera was paused, so the phone no longer knows where the cylinder is.',
    notTracked: {
      title: 'Waiting for steady tracking',
      message: 'Point the phone at the cylinder and the bench.',
    },
    storageFull: {
      title: 'Storage is full',
      message: 'There is no room for the video. Free some space on this phone, then arm again.',
    },
    armFailed: {
      title: 'Recording did not start',
      message: 'Check that the phone has free space, then arm again.',
    },
    saveFailed: {
      title: 'The run is not saved yet',
      message: 'Its points are kept. Free some space on this phone, then try again.',
    },
  },
  notices: {
    timedOut: 'The recording reached its limit of {{minutes}} minutes, and the run was saved.',
    recovered: 'A run that was cut short has been saved.',
    recoveredWithoutVideo: 'The app closed during a run. Its points are saved, but its video is lost.',
    interrupted: 'The run was cut short. Everything up to then is saved.',
    storageFull: 'Storage ran out, so the run is saved without its video.',
    encoder: 'The video failed, so the run is saved without it.',
  },
};
