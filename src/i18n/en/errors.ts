export const errors = {
  loadFailed: 'This didn’t load',
  offline: 'No connection',
  linkFailed: 'No app on this phone can open that link.',
  saveFailed:
    'This couldn’t be saved on your phone. Free up some space and try again.',
  crash: {
    title: 'Something went wrong',
    message: 'Rolvia had to stop. Your profile and settings are still saved.',
    restart: 'Back to the map',
  },
  /** Keyed by RequestFailure.code. */
  codes: {
    network_error:
      'We can’t reach Rolvia. Check your connection and try again.',
    timeout: 'Rolvia took too long to answer. Try again.',
    unexpected_error: 'Something went wrong. Try again.',
    account_suspended: 'A moderator has suspended this account.',
    body_too_large: 'This is too large to send.',
    contribution_deleted:
      'This was deleted earlier, so it can’t be sent again.',
    dependency_failed: 'An earlier change to this place has to be sent first.',
    empty_measurement: 'This measurement has no values. Add at least one.',
    id_conflict:
      'This clashes with another contribution. Discard it and add it again.',
    image_too_large: 'This photo is too large. Try another one.',
    invalid_image: 'This file isn’t a photo that we can read.',
    measurement_removed: 'A moderator has removed this measurement.',
    not_owner: 'Only the person who added this, or a moderator, can change it.',
    osm_account_restricted:
      'This OpenStreetMap account can’t edit. Sign in on their website to see why.',
    osm_authorization_invalid: 'That attempt has expired. Start again.',
    osm_not_configured:
      'Linking to OpenStreetMap is unavailable at the moment.',
    osm_not_linked: 'Link your OpenStreetMap account first.',
    osm_scope_missing:
      'Rolvia needs to read your name and edit the map. Start again and leave every box ticked.',
    osm_unavailable: 'We can’t reach OpenStreetMap right now. Try again later.',
    photo_file_missing: 'This photo is no longer on your phone. Add it again.',
    photo_not_found: 'This photo has been removed.',
    place_hidden: 'This place is hidden from the map.',
    report_closed: 'A moderator has already handled this report.',
    storage_unavailable: 'We can’t store photos right now. Try again later.',
    user_is_moderator: 'A moderator’s account can’t be suspended.',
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
