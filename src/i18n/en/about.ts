export const about = {
  title: 'About',
  appName: 'Rolvia',
  tagline:
    'Doors, steps, toilets and parking bays in centimetres, compared with your own sizes.',
  data: {
    title: 'Where the data comes from',
    explanation:
      'Places and streets come from OpenStreetMap and from people who use Rolvia. Things change, so call ahead when a visit matters.',
    attribution: '© OpenStreetMap contributors',
    license: 'Open Database License (ODbL)',
  },
  privacy: {
    title: 'Your privacy',
    profile: {
      title: 'Your sizes are yours',
      message:
        'They are kept on this phone, and in an account only if you ask for that. A route uses your width and step, and we don’t store them.',
    },
    location: {
      title: 'We keep no location history',
      message:
        'We use your position to show what is near you, and don’t store it. Apple or Google draws the map, and sees which area you view.',
    },
    tracking: {
      title: 'No adverts or analytics',
      message:
        'If the app crashes, Firebase Crashlytics gets a technical report, without your profile or position.',
    },
  },
  licenses: {
    title: 'Licences',
    link: 'Open-source licences',
    linkHint: 'The font, icons and libraries in this app',
    noText: 'Released under this licence: {{license}}.',
  },
};
