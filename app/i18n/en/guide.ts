export const guide = {
  title: 'Set up your bench',
  subtitle: 'Five habits for a good result',
  offer: { title: 'First time at the bench?', action: 'Read the guide' },
  start: 'Set up the run',
  distanceLabel: '30–40 cm',
  topics: {
    backdrop: {
      title: 'Use a plain backdrop',
      text: 'Stand white paper behind a dark ball, or dark card behind a light one. Light the tube evenly, without glare.',
    },
    distance: {
      title: 'Film from 30–\u206040 cm',
      text: 'Hold the phone upright, level with the middle of the liquid, with the whole column and the base in view. A stand helps, but a steady hand is enough.',
    },
    height: {
      title: 'Measure the liquid’s height',
      text: 'Use a ruler, from the inside of the bottom to the surface. Viscope takes its scale from this length.',
    },
    temperature: {
      title: 'Read the temperature',
      text: 'Measure it in the liquid before every drop. One degree changes the viscosity of glycerol or castor oil by 8 to 9 %.',
    },
    axis: {
      title: 'Drop on the axis',
      text: 'Release the ball just above the middle of the surface, ideally through a drop guide such as a funnel. Near the wall it falls too slowly.',
    },
  },
};
