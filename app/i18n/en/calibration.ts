export const calibration = {
  progress: 'Step {{step}} of {{total}}',
  quality: 'Quality',
  depth: 'Depth',
  baseNotTracked:
    'The phone has lost sight of the base. Point it at the cylinder, hold still, and try again.',
  advice: {
    improveTracking: {
      label: 'Scan a little more',
      detail: 'Tracking was unsteady when the scale was set. Add light, move slowly, and set it again.',
    },
    checkScale: {
      label: 'Check the scale',
      detail:
        'The handles and the distance to the base disagree. Check both, and that the liquid is {{height}} high.',
    },
    moveCloser: {
      label: 'Move closer',
      detail: 'The ball will be very small in the picture. Move closer, and set the scale from there.',
    },
    showWholeColumn: {
      label: 'Show the whole column',
      detail:
        'Part of the liquid is at the edge of the picture or beyond it. Step back, and set the scale from there.',
    },
  },
  scan: {
    title: 'Scan the bench',
    hint: 'Point the phone at the bench around the cylinder, and move it slowly from side to side.',
    found: 'Bench found. Hold the phone 30–40 cm away, with the whole cylinder in view.',
    searching: 'Searching…',
    mesh: 'Mesh',
  },
  base: {
    title: 'Tap the base centre',
    hint: 'Tap where the cylinder’s axis meets the bench, or aim the crosshair there.',
    placed: 'The dashed line should run up the middle of the tube. Tap again to move it.',
    missed: 'That point is not on the bench. Tap lower, or go back and scan a little more.',
    notTracking: 'The phone is not tracking the bench yet. Move it slowly, then tap again.',
    lost: 'The camera was interrupted, so the base is no longer located. Tap it again.',
    useCrosshair: 'Use crosshair',
    clear: 'Clear',
  },
  direction: {
    title: 'Drag the direction line',
    hint: 'Point it at something on the bench that won’t move. The arrows turn it too.',
    turnLeft: 'Turn the line anticlockwise',
    turnRight: 'Turn the line clockwise',
  },
  scale: {
    title: 'Set the scale',
    check: 'Check both handles: on the near edge of the surface and the bottom, {{height}} apart.',
    place: 'Drag the handles to the near edge of the surface and of the bottom, {{height}} apart.',
    inverted: 'The surface handle must be above the bottom handle.',
    frameHint: 'Get the whole liquid column in view and hold still.',
    freeze: 'Freeze the picture',
    retake: 'Retake',
    frozenFrame: 'Frozen picture of the cylinder',
    handles: { topPixel: 'Surface handle', bottomPixel: 'Bottom handle' },
    nudge: {
      up: 'Move the handle up',
      down: 'Move the handle down',
      left: 'Move the handle left',
      right: 'Move the handle right',
    },
  },
  replace: {
    title: 'Replace the shared anchor?',
    message: 'Every other phone in the room will have to align again.',
    confirm: 'Replace',
  },
  propose: {
    title: 'Ask the host to replace the anchor?',
    message: 'The room already has a shared anchor. You can record with this one once the host approves it.',
    confirm: 'Ask the host',
  },
  reference: {
    title: 'Capture the reference image',
    hint: 'Show the cylinder and the bench around it, so that any phone can find this spot.',
    capture: 'Capture image',
    failed: 'The calibration was not saved. {{cause}}',
  },
};
