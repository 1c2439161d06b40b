export const errors = {
  loadFailed: 'This didn’t load',
  offline: 'No connection',
  linkFailed: 'No app on this phone can open that link.',
  crash: {
    title: 'Something went wrong',
    message: 'Rolvia had to stop. Your profile and settings are still saved.',
    restart: 'Back to the map',
  },
  /** Keyed by RequestFailure.code. */
  codes: {
    network_error:
      'We can’t reach Rolvia. Check your connection and try again.',
    timeout: 'Rolvia took too long to answer. Please try again.',
    unexpected_error: 'Something went wrong. Please try again.',
    account_suspended: 'A moderator has suspended this account.',
    place_not_found: 'This place is no longer on the map.',
  },
  /** Keyed by HTTP status, for a code without an entry above. */
  statuses: {
    '401': 'Please sign in again.',
    '403': 'Your account isn’t allowed to do this.',
    '404': 'This is no longer available.',
    '413': 'This is too large to send.',
    '422': 'Some of these details aren’t valid. Check them and try again.',
    '429': 'Too many tries. Wait a little and try again.',
    '500': 'Rolvia is having trouble right now. Try again in a moment.',
  },
};
