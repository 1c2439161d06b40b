import type {Resources} from '../en';

export const openingHours: Resources['openingHours'] = {
  title: 'Openingsuren',
  status: {
    alwaysOpen: 'Altijd open',
    openUntil: 'Open tot {{time}}',
    openUntilDay: 'Open tot {{weekday}} {{time}}',
    opensAt: 'Opent om {{time}}',
    opensTomorrow: 'Opent morgen om {{time}}',
    opensOnDay: 'Opent {{weekday}} om {{time}}',
    opensNextWeek: 'Opent volgende week {{weekday}} om {{time}}',
    closed: 'Nu gesloten',
  },
  today: 'Vandaag',
  publicHoliday: 'Feestdag, de uren kunnen afwijken',
  closed: 'Gesloten',
  allDay: '24 uur open',
  range: '{{start}} – {{end}}',
  openEnded: 'Vanaf {{start}}',
  uncertain: 'mogelijk open',
  withComment: '{{hours}} ({{comment}})',
  timeZone: 'De uren staan in Belgische tijd.',
};
