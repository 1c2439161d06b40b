export const osm = {
  title: 'OpenStreetMap',
  state: {
    unavailable: 'Unavailable',
    not_linked: 'Not linked',
    linked: 'Linked',
    revoked: 'Link again',
  },
  signIn: 'Sign in',
  completing: 'Linking your account…',
  offline: 'You’re offline. Connect to manage your link.',
  unavailable: {
    title: 'Linking is unavailable',
    message:
      'Rolvia isn’t connected to OpenStreetMap at the moment. Your measurements still help everyone here.',
  },
  start: {
    not_linked: {
      title: 'Measure once, help in other apps too',
      message:
        'OpenStreetMap is the free world map that many accessibility apps use.',
      action: 'Link my account',
      hint: 'Opens your browser, where you can also sign up.',
    },
    revoked: {
      title: 'Your link has stopped working',
      message:
        'OpenStreetMap no longer lets Rolvia edit as {{name}}. Your measurements are safe here.',
      action: 'Link again',
      hint: 'Then you can send what didn’t get through.',
    },
    failed: 'Your account wasn’t linked',
    denied: 'You didn’t give Rolvia access, so nothing was shared.',
  },
  terms: {
    public: {
      title: 'Public, under your name',
      message:
        'Anyone can see your OpenStreetMap name, and where and when you measured.',
    },
    permanent: {
      title: 'There for good',
      message:
        'Your edits stay there, even if you unlink or delete a measurement in Rolvia.',
    },
    optional: {
      title: 'You choose what goes',
      message:
        'Only measurements you pick, with the place if it’s new. Never photos, notes or your profile.',
    },
  },
  linked: {
    title: 'Linked as {{name}}',
    message:
      'When you measure, turn on “Also save to OpenStreetMap” before you save.',
  },
  unsent: {
    title_one: '{{count, number}} earlier measurement',
    title_other: '{{count, number}} earlier measurements',
    message: 'Not on OpenStreetMap yet',
  },
  push: {
    action: 'Send to OpenStreetMap',
    title_one: 'Send {{count, number}} measurement?',
    title_other: 'Send {{count, number}} measurements?',
    message_one:
      'It becomes a public OpenStreetMap edit by {{name}}, and stays there for good.',
    message_other:
      'They become public OpenStreetMap edits by {{name}}, and stay there for good.',
    confirm: 'Send',
    queued_one: 'Sending {{count, number}} measurement',
    queued_other: 'Sending {{count, number}} measurements',
    queuedHint: 'My contributions shows the progress.',
  },
  unlink: {
    action: 'Unlink account',
    title: 'Unlink OpenStreetMap?',
    message:
      'Rolvia stops sending your measurements, including those still waiting. What is already on OpenStreetMap stays there.',
    confirm: 'Unlink',
    done: 'OpenStreetMap unlinked',
  },
  prompt: {
    not_linked: {
      title: 'Link OpenStreetMap',
      message: 'Help people who use other apps too',
    },
    revoked: {
      title: 'Link OpenStreetMap again',
      message: 'Your link has stopped working',
    },
  },
  field: {
    title: 'Also save to OpenStreetMap',
    hint: 'Public and for good, as {{name}}',
    edit: 'Your changes can also go to OpenStreetMap, in public, as {{name}}.',
  },
  sync: {
    state: {
      not_requested: 'Only on Rolvia. OpenStreetMap wasn’t linked.',
      declined: 'You saved this to Rolvia only.',
      excluded: 'Stays on Rolvia',
      pending: 'On its way to OpenStreetMap',
      failed: 'Not sent to OpenStreetMap',
    },
    reason: {
      category_unsupported:
        'We can’t add measurements of this kind of place to OpenStreetMap.',
      position_not_surveyed:
        'A new place goes to OpenStreetMap only when you added it yourself, on the spot, without moving the pin.',
      place_inactive: 'This place is closed or hidden from the map.',
      superseded: 'A newer measurement has replaced this one.',
      measurement_removed: 'A moderator has removed this measurement.',
      rate_limited: 'OpenStreetMap asked us to wait a while.',
      osm_unavailable: 'We couldn’t reach OpenStreetMap.',
      link_revoked: 'Your link stopped working.',
      account_restricted:
        'Your OpenStreetMap account can’t edit. Sign in on their website to see why.',
      place_changed: 'This place has moved or changed on OpenStreetMap.',
      newer_value_in_osm:
        'OpenStreetMap may have a newer value, so we left it as it is.',
      possible_duplicate:
        'OpenStreetMap may already have this place, so we didn’t add it twice.',
      element_deleted: 'This place was removed from OpenStreetMap.',
      element_not_found: 'We couldn’t find this place on OpenStreetMap.',
      rejected: 'OpenStreetMap didn’t accept this edit.',
    },
    retryLabel: 'Retry sending to OpenStreetMap: {{name}}',
    linkAgain: 'Link again',
    linkAgainLabel: 'Link again to send: {{name}}',
  },
};
