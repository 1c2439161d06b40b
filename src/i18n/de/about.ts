import type {Resources} from '../en';

export const about: Resources['about'] = {
  title: 'Info',
  appName: 'Rolvia',
  tagline:
    'Türen, Stufen, Toiletten und Parkplätze in Zentimetern, verglichen mit deinen eigenen Maßen.',
  data: {
    title: 'Woher die Daten kommen',
    explanation:
      'Orte und Straßen stammen von OpenStreetMap und von Menschen, die Rolvia nutzen. Manches ändert sich. Ruf also vor einem wichtigen Besuch an.',
    attribution: '© OpenStreetMap-Mitwirkende',
    license: 'Open Database License (ODbL)',
  },
  privacy: {
    title: 'Deine Privatsphäre',
    profile: {
      title: 'Deine Maße gehören dir',
      message:
        'Sie bleiben auf diesem Handy und kommen nur auf deinen Wunsch in ein Konto. Eine Route nutzt deine Breite und Stufenhöhe, wir speichern sie aber nicht.',
    },
    location: {
      title: 'Wir führen keinen Standortverlauf',
      message:
        'Wir nutzen deinen Standort, um Orte in deiner Nähe zu zeigen, und speichern ihn nicht. Apple oder Google zeichnet die Karte und sieht, welches Gebiet du ansiehst.',
    },
    tracking: {
      title: 'Keine Werbung, kein Tracking',
      message:
        'Wenn die App abstürzt, erhält Firebase Crashlytics einen technischen Bericht, ohne dein Profil und deinen Standort.',
    },
  },
  licenses: {
    title: 'Lizenzen',
    link: 'Open-Source-Lizenzen',
    linkHint: 'Schrift, Symbole und Bibliotheken dieser App',
    noText: 'Veröffentlicht unter dieser Lizenz: {{license}}.',
  },
};
