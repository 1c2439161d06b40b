import type {Resources} from '../en';

export const about: Resources['about'] = {
  title: 'Over',
  appName: 'Rolvia',
  tagline:
    'Deuren, drempels, toiletten en parkeerplaatsen in centimeter, vergeleken met je eigen maten.',
  data: {
    title: 'Waar de gegevens vandaan komen',
    explanation:
      'Plaatsen en straten komen van OpenStreetMap en van mensen die Rolvia gebruiken. Er kan iets veranderd zijn, dus bel vooraf als je bezoek belangrijk is.',
    attribution: '© OpenStreetMap-bijdragers',
    license: 'Open Database License (ODbL)',
  },
  privacy: {
    title: 'Je privacy',
    profile: {
      title: 'Je maten zijn van jou',
      message:
        'Ze staan op deze telefoon, en alleen in een account als je dat vraagt. Een route gebruikt je breedte en drempelhoogte, maar we slaan ze niet op.',
    },
    location: {
      title: 'We houden je locaties niet bij',
      message:
        'We gebruiken je locatie om te tonen wat in je buurt ligt, en slaan ze niet op. Apple of Google tekent de kaart en ziet welk gebied je bekijkt.',
    },
    tracking: {
      title: 'Geen reclame of tracking',
      message:
        'Als de app crasht, krijgt Firebase Crashlytics een technisch rapport, zonder je profiel of locatie.',
    },
  },
  licenses: {
    title: 'Licenties',
    link: 'Opensourcelicenties',
    linkHint: 'Het lettertype, de iconen en de bibliotheken in deze app',
    noText: 'Uitgebracht onder deze licentie: {{license}}.',
  },
};
