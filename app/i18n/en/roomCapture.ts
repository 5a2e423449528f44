export const roomCapture = {
  room: {
    recordSolo: 'Record solo, submit later',
    resume: 'Resume the room',
    align: 'Align this phone',
    share: 'Share it with the room',
    newAnchor: 'Set a new shared anchor',
    reconnecting: {
      title: 'Reconnecting',
      message: 'Room runs need the connection. A solo run uses the same calibration.',
    },
    paused: {
      title: 'The room is paused',
      message: 'No run can start until the host is back.',
      forHost: 'No run can start until you resume it.',
    },
    closed: { title: 'The room is closed', message: 'Only the host can reopen it.' },
    noAnchor: {
      title: 'This calibration is not shared yet',
      message: 'The room needs it as its anchor before the first run.',
    },
    notAligned: {
      title: 'This phone is not aligned',
      message: 'The room’s shared anchor is not the one that this phone holds.',
    },
    proposed: {
      title: 'Waiting for the host',
      message: 'Your calibration becomes the shared anchor once the host approves it.',
    },
  },
  follow: {
    waiting: 'Keep the tube in view. This phone follows the next drop.',
    following: 'Following {{name}}’s drop.',
    pill: '2nd view',
    saved: 'Your view is being added to the run.',
    missed: 'This phone did not see enough of the ball to add a view.',
    failed: 'Your view could not be saved.',
  },
  watch: {
    subtitle: 'Watching live',
    emptyTitle: 'Waiting for the next drop',
    emptyMessage: 'The ball’s path and speed appear here as soon as someone starts a run.',
    follow: 'Follow with the camera',
    noAnchor: 'You can add your own view once the room has a shared anchor.',
    reconnecting: 'The live view continues when the connection is back.',
    openRun: 'Open the result',
    points: 'Points',
    heightAxis: 'Height ({{unit}})',
    chartSummary: 'The ball’s height against time, live.',
  },
};
