export const common = {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  done: 'Done',
  loading: 'Loading',
  retry: 'Retry',
  skip: 'Skip',
  dismissToast: 'Closes this message',
  sheet: {
    close: 'Close {{name}}',
    collapse: 'Collapse {{name}}',
    expand: 'Expand {{name}}',
  },
  tabs: {
    Map: 'Map',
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
    // A Day.js locale name and Day.js format strings.
    locale: 'en',
    dayFormat: 'D MMM',
    dayWithYearFormat: 'D MMM YYYY',
    timeFormat: 'HH:mm',
    today: 'today',
    yesterday: 'yesterday',
    dayAndTime: '{{day}} at {{time}}',
  },
};
