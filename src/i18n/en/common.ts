export const common = {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  done: 'Done',
  loading: 'Loading',
  retry: 'Retry',
  skip: 'Skip',
  dismissToast: 'Closes this message',
  sentWhenOnline: 'It will be sent when you’re back online',
  leave: {
    title: 'Leave without saving?',
    message: 'What you entered here will be lost.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
  sheet: {
    close: 'Close {{name}}',
    collapse: 'Collapse {{name}}',
    expand: 'Expand {{name}}',
  },
  tabs: {
    Map: 'Map',
    Saved: 'Saved',
    Contribute: 'Contribute',
    Profile: 'Profile',
  },
  units: {
    cm: 'cm',
    centimetres: '{{value}} cm',
    metres: '{{value, number}} m',
    kilometres: '{{value, number}} km',
    minutes: '{{minutes}} min',
    hours: '{{hours}} h',
    hoursAndMinutes: '{{hours}} h {{minutes}} min',
  },
  dates: {
    // A Day.js locale name and Day.js format strings. A day format stands where
    // “today” can, so it includes the preposition in a language that needs one.
    locale: 'en',
    dayFormat: 'D MMM',
    dayWithYearFormat: 'D MMM YYYY',
    timeFormat: 'HH:mm',
    today: 'today',
    yesterday: 'yesterday',
    dayAndTime: '{{day}} at {{time}}',
  },
};
