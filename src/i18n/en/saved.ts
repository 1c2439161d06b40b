export const saved = {
  title: 'Saved',
  subtitle_one: '{{count, number}} place, also available offline',
  subtitle_other: '{{count, number}} places, also available offline',
  save: 'Save {{name}}',
  remove: 'Remove {{name}} from Saved',
  savedToast: {title: 'Saved', message: 'It stays available offline.'},
  removedToast: 'Removed from Saved',
  undo: 'Undo',
  closed: 'Permanently closed',
  hidden: 'No longer on the map',
  notLoaded: 'Details appear when you’re online',
  offline: 'You’re offline, so these places may have changed.',
  empty: {
    title: 'No saved places yet',
    message:
      'Tap the bookmark on a place to keep it here, even without a signal.',
    action: 'Explore the map',
  },
};
