export const home = {
  actions: { newRun: 'New real run', newSimulation: 'New simulation', joinRoom: 'Join room' },
  noArSupport: 'Real runs need a phone with AR. Simulations and the archive work on this one.',
  empty: {
    title: 'No experiments yet',
    message: 'Preview the fall in a simulation, or set up your cylinder and record a real one.',
  },
  repeatDrop: { title: 'Drop another', calibrated: 'Still calibrated', needsCalibration: 'Calibrate first' },
  recentRuns: 'Recent runs',
  recentSimulations: 'Recent simulations',
};
