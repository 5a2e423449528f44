export const ask = {
  introduction: {
    title: 'Ask about your runs',
    message: 'Answers come from your archive and cite the runs they use.',
  },
  empty: {
    title: 'Nothing to explain yet',
    message: 'Measure a drop or two. Once they have synced, you can ask why the results differ.',
    measure: 'Measure a drop',
  },
  signedOut: {
    title: 'Sign in to ask',
    message: 'Your school’s server writes the explanations from your synced runs.',
    signIn: 'Sign in',
  },
  offline: 'Explanations come from the server. Reconnect to ask a question.',
  sessionExpired: {
    title: 'Sign in again',
    message: 'Your sign-in has expired. Your questions and answers are kept.',
  },
  rateLimited: {
    title: 'Too many questions',
    message: 'You can ask 60 in 10 minutes. Wait a few minutes, then try again.',
  },
  unsynced: {
    run: {
      title: 'This run hasn’t synced yet',
      message: 'Answers use the server’s copy, so you can ask about it once it has uploaded.',
    },
    edits: {
      title: 'Your changes haven’t synced yet',
      message: 'Until they do, answers use the earlier version of this run.',
    },
    upload: 'Upload now',
  },
  missingRun: {
    title: 'This run isn’t on the server',
    message: 'It was deleted, or it is no longer shared with you.',
  },
  question: {
    label: 'Your question',
    placeholder: 'Ask about your runs',
    required: 'Type a question first',
    tooLong: 'Too long: {{length}} of {{maxLength}} characters',
    send: 'Send question',
  },
  subject: {
    run: 'About run {{code}} · {{liquid}}',
    code: 'About run {{code}}',
    unknown: 'About one run',
    clear: 'Ask about all runs',
  },
  suggestions: {
    title: 'Suggested questions',
    archive: {
      difference: 'Why do runs differ?',
      reliability: 'Which run is least reliable?',
      stokes: 'Is Stokes’ law valid?',
      reference: 'Do I match the reference?',
      advice: 'What should I change next time?',
      effect: 'How does temperature affect viscosity?',
    },
    run: {
      difference: 'Why does this run differ?',
      reliability: 'Is this run reliable?',
      stokes: 'Is Stokes’ law valid?',
      reference: 'Does it match the reference?',
      advice: 'What should I change next time?',
      effect: 'How does ball size affect speed?',
    },
  },
  answer: {
    label: 'Explanation, not a measurement',
    pending: 'Reading your runs…',
    authors: {
      engine: 'Written by the evidence engine',
      model: 'Written by a language model; its figures were found in your runs',
    },
  },
  withheld: {
    title: 'Answer no longer available',
    message: 'It used a run that has been deleted or that you can no longer see.',
  },
  evidence: {
    title: 'Evidence',
    run: 'Run {{code}}',
    citedFields: '{{liquid}} · Cited: {{fields}}',
    separator: ', ',
    fields: {
      params: {
        tempC: 'temperature',
        ballDiameterMm: 'ball diameter',
        ballDensityKgM3: 'ball density',
        cylinderInnerDiameterMm: 'cylinder diameter',
        liquidHeightMm: 'liquid height',
      },
      analysis: {
        viscosityPaS: 'viscosity',
        dragCorrectedViscosityPaS: 'exact correction',
        vTerminal: 'terminal speed',
        reynolds: 'Reynolds number',
        uncertainty: 'uncertainty',
        residualRmsM: 'scatter of the points',
        pointCount: 'number of points',
        warnings: 'warnings',
      },
      liquid: 'liquid',
      events: 'key events',
      source: 'timing method',
      references: 'reference',
      notes: 'notes',
    },
  },
  history: {
    title: 'History',
    older: 'Show older questions',
    clear: 'Clear',
    clearTitle: 'Delete all questions?',
    delete: 'Delete question',
    deleteTitle: 'Delete this question?',
    deleteMessage: 'This can’t be undone. Your runs stay as they are.',
  },
};
