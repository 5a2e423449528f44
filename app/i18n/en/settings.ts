export const settings = {
  account: {
    title: 'Account',
    addName: 'Add your name',
    server: 'Server',
    localData: 'Unclaimed work',
    localDataHint: 'It is on this phone, in no account. Add it if it is yours.',
  },
  localOnly: {
    title: 'You are not signed in',
    message: 'Your runs are only on this phone. Sign in to back them up and to join rooms.',
    signIn: 'Sign in',
  },
  lab: {
    title: 'Lab',
    guide: 'Set-up guide',
    workstation: '3D workstation',
    notPaired: 'Not paired',
    manage: 'Schools, classes and tasks',
    needsAccount: 'Sign in to manage classes',
  },
  display: {
    title: 'Units and display',
    viscosityUnit: 'Viscosity unit',
    lengthUnit: 'Length unit',
    language: 'Language',
    languages: { system: 'System', en: 'English', zh: '简体中文' },
    theme: 'Theme',
    themes: { system: 'System', light: 'Light', dark: 'Dark' },
  },
  storage: {
    title: 'Storage',
    phone: 'On this phone',
    phoneUsage: '{{used}} used · {{free}} free',
    account: 'In your account',
    mediaQuota: 'Videos: {{used}} of {{quota}}',
    dataQuota: 'Results: {{used}} of {{quota}}',
    failed: '{{cause}}. Tap to try again.',
    videoUpload: 'Upload videos',
    policies: { always: 'Always', wifi: 'On Wi-Fi', manual: 'When I ask' },
    removeVideos: 'Remove synced videos',
    removable: 'Frees {{size}}',
    nothingRemovable: 'There are none on this phone',
    removeVideosTitle: 'Remove synced videos?',
    removeVideosMessage:
      'This frees {{size}}. The videos stay in your account and play when you are online. Videos that are not uploaded yet are kept.',
    remove: 'Remove',
    freed: '{{size}} freed',
  },
  export: { action: 'Export my data', hint: 'Everything in your account, as a ZIP file' },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'Your runs stay in your account. Nobody else who uses this phone will see them.',
    pending_one:
      '{{count}} run is not fully uploaded. It stays on this phone, hidden from others, and uploads when you sign in as {{email}} again.',
    pending_other:
      '{{count}} runs are not fully uploaded. They stay on this phone, hidden from others, and upload when you sign in as {{email}} again.',
  },
  deletion: {
    action: 'Delete account',
    hint: 'Removes your data for good',
    title: 'Delete your account?',
    message:
      'The runs, videos, presets and simulations of {{email}} are deleted from the server and from this phone. Runs that a teacher accepted stay in their room without your name. This cannot be undone.',
    confirm: 'Delete for good',
    lastAdmin: {
      title: 'Hand over your classes first',
      message:
        'You are the only admin of a school or class that others use. Make another member an admin, then delete your account. Nothing was deleted.',
      confirm: 'Open my classes',
    },
  },
};
