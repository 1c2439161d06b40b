export const auth = {
  email: {
    label: 'E-mail address',
    invalid: 'Enter an e-mail address, like name@example.com.',
  },
  password: {
    label: 'Password',
    show: 'Show password',
    hide: 'Hide password',
    hint: 'At least {{minLength}} characters. A few words work well.',
    missing: 'Enter your password.',
    tooShort: 'Use at least {{minLength}} characters.',
    tooLong: 'Use at most {{maxLength}} characters.',
  },
  signIn: {
    title: 'Sign in',
    reasons: {
      account: 'Sign in to measure places and help the next person get in.',
      addPhotos: 'Sign in to add photos, so others know what to expect.',
      addPlace: 'Sign in to put a new place on the map.',
      contributions: 'Sign in to see and change what you’ve added.',
      measure: 'Sign in to share your measurements with everyone.',
      osmLink: 'Sign in to link your OpenStreetMap account.',
      report: 'Sign in to tell us what’s wrong.',
    },
    forgotPassword: 'Forgot password?',
    submit: 'Sign in',
    usePasskey: 'Use a passkey',
    newUser: 'New to Rolvia?',
    createAccount: 'Create an account',
    done: 'You’re signed in',
  },
  signUp: {
    title: 'Create your account',
    introduction:
      'Your e-mail address is never shown with what you add to the map.',
    license:
      'The places and measurements you add are published under the Open Database License (ODbL), so anyone can use them.',
    readLicense: 'Read the ODbL',
    submit: 'Create account',
    done: 'Your account is ready',
  },
  reset: {
    emailTitle: 'Forgot your password?',
    emailIntroduction:
      'Enter the address you signed up with. We’ll send you a code to choose a new password.',
    sendCode: 'Send code',
    codeTitle: 'Check your e-mail',
    codeIntroduction:
      'If {{email}} has an account, a code is on its way. It works for 15 minutes.',
    code: '{{digitCount}}-digit code',
    codeInvalid: 'Enter the {{digitCount}} digits from the e-mail.',
    resendCode: 'Send a new code',
    codeResent: 'A new code is on its way',
    codeResentHint: 'Use the newest one. It may be in your spam folder.',
    newPassword: 'New password',
    consequences:
      'A new password signs you out on your other devices and removes your passkeys.',
    submit: 'Save and sign in',
    done: 'Your password is changed',
  },
  /** Keyed by RequestFailure.code. */
  errors: {
    email_taken: 'This address already has an account. Sign in instead.',
    invalid_credentials: 'That e-mail address and password don’t match.',
    invalid_passkey: 'We couldn’t check that passkey. Try again.',
    invalid_reset_code:
      'That code is wrong or has expired. Check it, or ask for a new one.',
    passkey_exists: 'This phone already has a passkey for your account.',
    passkeys_unavailable:
      'Passkeys aren’t available right now. Use your password instead.',
    unknown_passkey:
      'That passkey no longer belongs to an account. Use your password instead.',
  },
  noPasskey:
    'This phone has no passkey for Rolvia. Sign in with your password, then add one under Account.',
  rateLimited_one: 'Too many tries. Try again in {{count}} minute.',
  rateLimited_other: 'Too many tries. Try again in {{count}} minutes.',
};
