export const streaming = {
  pairing: {
    title: '3D workstation',
    purposeTitle: 'Your drops on a big screen',
    purpose:
      'Show them live on a lab PC or a projector, and replay them there. You need no account and no internet.',
    instructions: 'On the workstation, choose “Pair a phone”. Then scan its code or type its address.',
    address: 'LAN workstation address',
    addressHint: 'Include the part after #pair=',
    submit: 'Test and pair',
    otherCode: 'That is not the QR code of a Viscope workstation.',
    problems: {
      invalid: 'Enter the whole address that the workstation shows, from http to its last character.',
      insecure: 'Outside a private network, the address must start with https.',
      unreachable:
        'Needs connection. Check the address, and that this phone is on the workstation’s network.',
      revoked: 'This address is revoked or mistyped. Use the one that the workstation shows now.',
    },
    pairedWith: 'Paired with',
    test: 'Test the connection',
    testing: 'Testing…',
    replace: 'Use another address',
    remove: {
      title: 'Remove the address',
      question: 'Remove the workstation’s address?',
      message: 'This phone stops streaming to it. Your runs stay as they are.',
      confirm: 'Remove',
    },
  },
  statuses: {
    connected: {
      title: 'Connected',
      message: 'While Capture is open, the workstation shows your camera and the drop.',
    },
    closed: {
      title: 'Needs connection',
      message: 'The workstation is not open. Open its page on the PC and try again.',
    },
    unreachable: {
      title: 'Needs connection',
      message: 'The workstation cannot be reached. Check that this phone is on its network.',
    },
    revoked: {
      title: 'Address revoked',
      message: 'The workstation no longer accepts this address. Scan its new code.',
    },
  },
  pill: {
    label: '3D workstation: {{status}}',
    connected: 'Streaming',
    closed: 'Needs connection',
    unreachable: 'Needs connection',
    revoked: 'Address revoked',
  },
  send: {
    title: 'Send to 3D workstation',
    notPaired: 'Pair with a workstation first',
    stages: { track: 'Sending the run…', video: 'Sending the video…' },
    pairAgain: 'Pair again',
    done: 'The run is on the workstation',
  },
};
