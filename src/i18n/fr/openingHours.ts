import type {Resources} from '../en';

export const openingHours: Resources['openingHours'] = {
  title: 'Heures d’ouverture',
  status: {
    alwaysOpen: 'Toujours ouvert',
    openUntil: 'Ouvert jusqu’à {{time}}',
    openUntilDay: 'Ouvert jusqu’à {{weekday}} {{time}}',
    opensAt: 'Ouvre à {{time}}',
    opensTomorrow: 'Ouvre demain à {{time}}',
    opensOnDay: 'Ouvre {{weekday}} à {{time}}',
    opensNextWeek: 'Ouvre {{weekday}} prochain à {{time}}',
    closed: 'Fermé en ce moment',
  },
  today: 'Aujourd’hui',
  publicHoliday: 'Jour férié, les heures peuvent varier',
  closed: 'Fermé',
  allDay: 'Ouvert 24 h sur 24',
  range: '{{start}} – {{end}}',
  openEnded: 'Dès {{start}}',
  uncertain: 'peut-être ouvert',
  withComment: '{{hours}} ({{comment}})',
  timeZone: 'Les heures sont celles de la Belgique.',
};
