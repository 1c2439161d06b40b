import type {Resources} from '../en';

export const openingHours: Resources['openingHours'] = {
  title: 'Öffnungszeiten',
  status: {
    alwaysOpen: 'Immer geöffnet',
    openUntil: 'Geöffnet bis {{time}}',
    openUntilDay: 'Geöffnet bis {{weekday}}, {{time}}',
    opensAt: 'Öffnet um {{time}}',
    opensTomorrow: 'Öffnet morgen um {{time}}',
    opensOnDay: 'Öffnet {{weekday}} um {{time}}',
    opensNextWeek: 'Öffnet nächsten {{weekday}} um {{time}}',
    closed: 'Jetzt geschlossen',
  },
  today: 'Heute',
  publicHoliday: 'Feiertag, Zeiten können abweichen',
  closed: 'Geschlossen',
  allDay: '24 Stunden geöffnet',
  range: '{{start}} – {{end}}',
  openEnded: 'Ab {{start}}',
  uncertain: 'eventuell geöffnet',
  withComment: '{{hours}} ({{comment}})',
  timeZone: 'Es gilt belgische Ortszeit.',
};
