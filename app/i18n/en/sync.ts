export const sync = {
  states: {
    local: 'Local',
    uploading: 'Uploading',
    synced: 'Synced',
    failed: 'Upload failed',
    videoPending: 'Video to upload',
  },
  status: {
    localOnly: 'Saved on this phone. Sign in to back it up.',
    waiting: 'Saved on this phone. It uploads in a moment.',
    waitingOffline: 'Saved on this phone. It uploads when you are back online.',
    retrying: 'Saved on this phone. Viscope keeps trying.',
    failed: 'The run is safe on this phone. {{advice}}',
    result: 'Uploading the result',
    video: 'Uploading the video',
    videoWaiting: 'The result is uploaded. The video is still only on this phone.',
    uploadVideo: 'Upload video now',
    pause: 'Pause',
    retry: 'Retry now',
    signIn: 'Sign in',
  },
  pendingCount_one: '{{count}} to upload',
  pendingCount_other: '{{count}} to upload',
  uploads: {
    title: 'Uploads',
    done: 'Everything is uploaded.',
    offline: 'Your runs are saved on this phone and upload when you are back online.',
    failed: 'Your runs are safe on this phone. Open one that failed to see why.',
    uploadAll: 'Upload all now',
    uploadMetered: 'Upload all using mobile data',
    otherChanges_one: '{{count}} more change is waiting.',
    otherChanges_other: '{{count}} more changes are waiting.',
  },
  sessionExpired: {
    title: 'Sign in again',
    message: 'Your sign-in has expired. Your runs are safe on this phone and upload after you sign in.',
  },
  refusedAttachment: {
    title: 'A view or reference was not uploaded',
    causes: {
      limit: 'This run already has 10 of them, which is the most that it can hold.',
      access: 'Needs permission. Ask the host whether you are still in the room.',
      content: 'It is too large for your account’s storage, or has values that the server cannot use.',
    },
    discard: 'Discard',
    discardTitle: 'Discard what was not uploaded?',
    discardMessage: 'The view or reference is removed from this phone for good. The run and its result stay.',
  },
  notices: {
    dismiss: 'Got it',
    editOverruled: {
      toast: 'Run {{displayCode}} was accepted before your changes arrived.',
      title: 'Your changes were not applied',
      message: 'This run was accepted before they arrived, so it shows the accepted values.',
    },
    deletionOverruled: {
      toast: 'Run {{displayCode}} could not be deleted and is back in your archive.',
      title: 'This run was not deleted',
      message: 'It was accepted before your deletion arrived, or you may no longer delete it.',
    },
    reviewOutdated: {
      toast: 'Run {{displayCode}} changed on another device. Review it again.',
      title: 'Review this run again',
      message: 'It changed on another device before your decision arrived.',
    },
    reviewLost: {
      toast: 'Run {{displayCode}} needs its host’s review again.',
      title: 'Needs review again',
      message:
        'The server was restored from a backup made before the host’s decision. Your result is unchanged.',
    },
    becameSolo: {
      toast: 'The room did not take run {{displayCode}}. It is saved as a solo run.',
      title: 'Saved as a solo run',
      message: 'You can no longer record in that room. You can submit the run to a room later.',
    },
  },
  errors: {
    offline: {
      title: 'Needs connection',
      message: 'The server cannot be reached. Check your network and try again.',
    },
    timeout: { title: 'Needs connection', message: 'The server took too long to answer. Try again.' },
    server: {
      title: 'Server problem',
      message: 'The server is not working right now. Try again in a moment.',
    },
    unauthorized: { title: 'Sign in again', message: 'Your sign-in has expired.' },
    signedOut: { title: 'Needs an account', message: 'Sign in to use this.' },
    forbidden: {
      title: 'Needs permission',
      message: 'Your account may not do this. Ask the host or an admin.',
    },
    notFound: { title: 'Not found', message: 'It does not exist, or it is not shared with you.' },
    conflict: {
      title: 'Changed in the meantime',
      message: 'Someone else has just changed this. Check it and try again.',
    },
    gone: { title: 'Deleted', message: 'This has been deleted.' },
    tooLarge: {
      title: 'Too large',
      message: 'The server takes up to 100,000 points a run and 1 GB a video, while your account has space.',
    },
    invalid: { title: 'Not accepted', message: 'The server refused these values. Check them and try again.' },
    rateLimited: { title: 'Too many tries', message: 'Wait a few minutes, then try again.' },
    storage: {
      title: 'Storage problem',
      message: 'This phone could not read or save the data. Free some space and try again.',
    },
    unexpected: {
      title: 'Something went wrong',
      message: 'Try again. If it keeps happening, restart Viscope.',
    },
    invalid_code: { title: 'Wrong code', message: 'That code is wrong or has expired.' },
    email_domain_not_allowed: {
      title: 'Needs permission',
      message: 'This server only takes your school’s email addresses.',
    },
    mail_failed: {
      title: 'Email not sent',
      message: 'The server could not send the email. Try again in a moment.',
    },
    quota_exceeded: {
      title: 'Account storage is full',
      message: 'Delete runs that you no longer need, then try again.',
    },
    unknown_join_code: {
      title: 'No room has this code',
      message: 'Check the code. The host may have renewed it.',
    },
    removed_from_room: {
      title: 'Needs permission',
      message: 'The host has removed you from this room, and can readmit you.',
    },
    room_closed: { title: 'Room closed', message: 'Ask the host to reopen it.' },
    room_paused: { title: 'Room paused', message: 'No runs can start until the host is back.' },
    not_aligned: { title: 'Not aligned', message: 'Align this phone to the shared anchor first.' },
    anchor_changed: {
      title: 'The anchor has changed',
      message: 'Someone has just set another anchor. Try again with the new one.',
    },
    unknown_email: {
      title: 'No account has this address',
      message: 'Check it, or ask them to sign in to this server once.',
    },
    last_admin: { title: 'An admin is needed', message: 'Make another member an admin first.' },
    not_empty: { title: 'Still in use', message: 'It has rooms or classes, which are kept with their runs.' },
    run_accepted: { title: 'Already accepted', message: 'An accepted run can no longer be changed.' },
  },
};
