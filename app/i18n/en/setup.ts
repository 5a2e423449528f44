export const setup = {
  title: 'Set up the run',
  openGuide: 'How to set up the bench',
  calibrate: 'Scan and calibrate',
  recalibrate: 'Calibrate again',
  continue: 'Open capture',
  enterValues: 'Enter your measured values to continue.',
  fixErrors: 'To continue, correct the marked value: {{error}}',
  liquid: {
    custom: 'Custom values',
    unknown: 'Unknown liquid',
    name: 'Name (optional)',
    viscosity: 'Expected viscosity',
    refTemp: 'Values hold at',
    tempCoeff: 'Arrhenius constant B (optional)',
    tempCoeffHint: 'How fast the liquid thins as it warms. It does not affect the measured result.',
    refractiveIndexHint: 'Use 1.47 if unsure.',
    temperatureHint: 'Read it in the liquid, just before the drop.',
    temperatureHintWithDensity: 'Read it in the liquid. Density: {{density}}.',
  },
  ball: {
    material: 'Ball material',
    custom: 'Enter the density',
    weighed: 'Weigh the ball',
    mass: 'Mass of one ball',
    massHint: 'Weigh ten together and divide by ten. The density is worked out for you.',
  },
  cylinder: {
    title: 'Cylinder',
    heightHint:
      'Measure the height with a ruler, from the inside of the bottom to the surface. It sets the scale: 1 % here is 1 % in the result.',
  },
  forecast: {
    title: 'Expect a fall of about {{seconds}} s',
    advice: 'Release the ball on the axis, just above the surface. A drop guide helps.',
    tooFast: 'That is too quick to track well. Try a smaller or lighter ball.',
  },
};
