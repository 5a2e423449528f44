export const scene = {
  summary: '3D view of a cylinder with {{liquidHeight}} of liquid',
  summaryWithBall:
    '3D view of a cylinder with {{liquidHeight}} of liquid. The ball is {{ballHeight}} above the bottom.',
  phone: 'Phone',
  measured: 'Measured',
  layers: { axes: 'Axes', phones: 'Phone path', scan: 'Scan mesh' },
  controls: {
    turnLeft: 'Move view left',
    turnRight: 'Move view right',
    raise: 'Look from higher up',
    lower: 'Look from lower down',
    show: 'Show view controls',
    hide: 'Hide view controls',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    reset: 'Reset view',
  },
};
