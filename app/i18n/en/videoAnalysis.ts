export const videoAnalysis = {
  pick: {
    title: 'Analyse a video file',
    message: 'Drop a video from any camera here.',
    release: 'Release to open it',
    reading: 'Reading the file…',
    button: 'Choose a video',
    limits: 'MP4, MOV, WebM or MKV, up to {{size}} and {{frameCount, number}} frames.',
  },
  fixedCamera: {
    title: 'The camera must be fixed',
    message: 'Film from a tripod or a stand. A hand-held video gives a wrong speed.',
  },
  summary: '{{width}} × {{height}} · {{frameRate}} fps · {{duration}}',
  close: {
    label: 'Close the video',
    question: 'Close this video?',
    message: 'Its marks and its unsaved result will be lost.',
  },
  frame: 'Video frame',
  decoding: 'Decoding the frame',
  truncated: {
    title: 'This file is cut short',
    message:
      'Its last {{missingDuration}} are missing. Copy it from the camera again, unless what is left shows the whole fall.',
  },
  position: 'Frame to mark',
  marks: {
    title: 'Mark the tube',
    help: 'Click or drag in the picture. Arrow keys move a focused mark by 1 pixel, or by 10 with Shift.',
    handle: '{{name}}, at {{x}}, {{y}}',
    loupe: 'Magnified view of the selected mark',
    x: 'From the left',
    y: 'From the top',
    names: {
      topPixel: 'Surface',
      bottomPixel: 'Bottom',
      leftWallPixel: 'Left wall',
      rightWallPixel: 'Right wall',
    },
    hints: {
      topPixel:
        'The near edge of the liquid’s surface. If the column is not all in view, mark two points on the near wall and enter their distance as the liquid height.',
      bottomPixel: 'The near edge of the bottom of the liquid.',
      leftWallPixel: 'The outer edge of the glass, about half-way down.',
      rightWallPixel: 'The outer edge of the glass, level with the left mark.',
    },
  },
  camera: {
    title: 'Camera',
    distance: 'Distance to the tube',
    distanceHint: 'Level, from the lens to the tube’s centre',
    height: 'Lens height',
    heightHint: 'Above the bench',
    speed: 'Speed of the video',
    realTime: 'Real time',
    slowedDown: 'Slowed down',
    captureRate: 'Capture rate',
    captureRateHint:
      'The rate it was filmed at, such as 240. The file plays at {{frameRate}} fps, and the whole fall must be slowed equally.',
    outOfRange: 'Enter a number from {{min}} to {{max}}',
  },
  blockers: {
    unplacedMarks: 'Place all four marks first.',
    invalidFields: 'Fill in or correct the fields first.',
    handlesReversed: 'The surface mark must be above the bottom mark.',
    wallsReversed: 'The left wall mark must be left of the right one.',
    cameraInsideTube: 'The distance to the tube must be more than the tube’s radius.',
    implausibleCamera:
      'No ordinary lens sees the marks like this. Check the distance, the lens height and the liquid height.',
  },
  diameterMismatch:
    'By your marks the tube is {{measured}} wide, which does not fit its inner diameter. Check the marks and the liquid height.',
  analyse: 'Analyse',
  analysing: 'Following the ball…',
  save: 'Save to the archive',
  saving: 'Saving the run and its video…',
  saved: 'The run is in the archive',
  noBall: {
    title: 'No falling ball was found',
    message: 'Check the marks, the ball diameter and the liquid height, then analyse again.',
  },
  cameraMoved: {
    title: 'The camera moved',
    message:
      'The tube shifts by {{shift}} pixels or more in this video, so the speed cannot be measured. Film again from a tripod, or record in the app, which follows the phone’s movement.',
  },
  cameraDrifted: {
    title: 'The camera moved slightly',
    message:
      'The tube shifts by {{shift}} pixels during the fall. The result may be further off than its uncertainty says.',
  },
  problems: {
    unsupportedBrowser: {
      title: 'This browser cannot decode video',
      message: 'It lacks WebCodecs. Use a current Chrome, Edge, Firefox or Safari.',
    },
    unsupportedCodec: {
      title: 'This browser cannot decode {{codec}}',
      message: 'Convert the video to H.264, or try another browser.',
    },
    unknownFormat: {
      title: 'This is not a video file that can be read',
      message: 'Choose an MP4, MOV, WebM or MKV file.',
    },
    noVideoTrack: {
      title: 'This file has no video',
      message: 'It holds only sound. Choose the file with the pictures.',
    },
    incomplete: {
      title: 'This file is cut short',
      message:
        'The part that lists its frames is missing, so none can be read. Copy it from the camera again.',
    },
    tooLarge: { title: 'This video is too large', message: 'Trim it to the drop and try again.' },
    damaged: {
      title: 'The video could not be decoded',
      message: 'The file may be damaged. Copy it from the camera again.',
    },
    workerFailed: {
      title: 'The video decoder did not start',
      message: 'Check the connection to the server, and try again.',
    },
  },
};
