import 'dayjs/locale/fr';

import type {Resources} from '../en';

export const common: Resources['common'] = {
  back: 'Retour',
  cancel: 'Annuler',
  close: 'Fermer',
  done: 'Terminé',
  loading: 'Chargement',
  retry: 'Réessayer',
  skip: 'Passer',
  dismissToast: 'Ferme ce message',
  sentWhenOnline: 'L’envoi se fera au retour de la connexion',
  leave: {
    title: 'Quitter sans enregistrer ?',
    message: 'Ce que vous avez saisi ici sera perdu.',
    confirm: 'Abandonner',
    cancel: 'Continuer la saisie',
  },
  sheet: {
    close: 'Fermer : {{name}}',
    collapse: 'Réduire : {{name}}',
    expand: 'Agrandir : {{name}}',
  },
  tabs: {
    Map: 'Carte',
    Saved: 'Favoris',
    Contribute: 'Contribuer',
    Profile: 'Profil',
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
    locale: 'fr',
    dayFormat: '[le] D MMM',
    dayWithYearFormat: '[le] D MMM YYYY',
    timeFormat: 'HH:mm',
    today: 'aujourd’hui',
    yesterday: 'hier',
    dayAndTime: '{{day}} à {{time}}',
  },
};
