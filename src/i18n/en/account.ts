export const account = {
  title: 'Account',
  roles: {contributor: 'Contributor', moderator: 'Moderator'},
  signedOut: {
    title: 'Sign in or create an account',
    hint: 'To measure places and add photos',
  },
  expired: {
    title: 'Sign in again',
    hint: '{{email}} was signed out on this phone',
    unsent_one: '{{count}} contribution is waiting to be sent',
    unsent_other: '{{count}} contributions are waiting to be sent',
  },
  suspended: {
    title: 'Your account is suspended',
    message:
      'You can’t contribute for now. You can still export your data or delete your account.',
  },
  profileSync: {
    title: 'Keep my profile in my account',
    hint: 'Stores how you get around and your sizes, to restore them on a new phone.',
    confirmTitle: 'Are these your sizes?',
    confirmMessage:
      'Check them first. Every phone that you sign in on will use them.',
    confirm: 'Confirm',
    enabled: 'Your profile is kept in your account',
    disabled: 'Your profile is removed from your account',
    disabledHint: 'It stays on this phone.',
    restored: 'Profile restored from your account',
    restoredValues: 'Width {{chairWidthCm}} cm, highest step {{maxStepCm}} cm',
    undo: 'Undo',
    loadFailed: 'Your account settings didn’t load',
  },
  passkeys: {
    title: 'Passkeys',
    hint: 'Sign in with your fingerprint, face or screen lock.',
    unsupported: 'This phone can’t create passkeys.',
    add: 'Add a passkey',
    added: 'Passkey added',
    createdAt: 'Added {{date}}',
    lastUsedAt: 'Last used {{date}}',
    neverUsed: 'Not used yet',
    removeLabel: 'Remove passkey: {{name}}',
    removeTitle: 'Remove this passkey?',
    removeMessage:
      'It will no longer sign you in. Your password keeps working.',
    remove: 'Remove',
    removed: 'Passkey removed',
    loadFailed: 'Your passkeys didn’t load',
  },
  dataExport: {
    title: 'Export my data',
    hint: 'Your account and contributions in one file',
    pending: 'Preparing your file…',
    failed: 'Your data wasn’t exported',
  },
  signOut: {
    title: 'Sign out',
    confirmTitle: 'Sign out?',
    confirmMessage_one:
      '{{count}} contribution hasn’t been sent. It stays on this phone until you sign in to this account again.',
    confirmMessage_other:
      '{{count}} contributions haven’t been sent. They stay on this phone until you sign in to this account again.',
    allSent: 'Everything has now been sent.',
    confirm: 'Sign out now',
    done: 'You’re signed out',
  },
  deletion: {
    title: 'Delete my account',
    confirmTitle: 'Delete your account?',
    confirmMessage:
      'Your account, passkeys, photos and reports are deleted for good. Your places and measurements stay on the map anonymously.',
    unsent_one: '{{count}} contribution that hasn’t been sent is deleted too.',
    unsent_other:
      '{{count}} contributions that haven’t been sent are deleted too.',
    confirm: 'Delete account',
    done: 'Your account is deleted',
  },
};
