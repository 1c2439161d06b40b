import 'dayjs/locale/de';

import type {Resources} from '../en';

export const common: Resources['common'] = {
  back: 'Zurück',
  cancel: 'Abbrechen',
  close: 'Schließen',
  done: 'Fertig',
  loading: 'Wird geladen',
  retry: 'Wiederholen',
  skip: 'Auslassen',
  dismissToast: 'Schließt diese Nachricht',
  sentWhenOnline: 'Wird gesendet, sobald du wieder online bist',
  leave: {
    title: 'Ohne Speichern verlassen?',
    message: 'Deine Eingaben gehen verloren.',
    confirm: 'Verwerfen',
    cancel: 'Weiter bearbeiten',
  },
  sheet: {
    close: '{{name}} schließen',
    collapse: '{{name}} einklappen',
    expand: '{{name}} ausklappen',
  },
  tabs: {
    Map: 'Karte',
    Saved: 'Favoriten',
    Contribute: 'Mitmachen',
    Profile: 'Profil',
  },
  units: {
    cm: 'cm',
    centimetres: '{{value}} cm',
    metres: '{{value, number}} m',
    kilometres: '{{value, number}} km',
    minutes: '{{minutes}} Min.',
    hours: '{{hours}} Std.',
    hoursAndMinutes: '{{hours}} Std. {{minutes}} Min.',
  },
  dates: {
    locale: 'de',
    dayFormat: '[am] D. MMM',
    dayWithYearFormat: '[am] D. MMM YYYY',
    timeFormat: 'HH:mm',
    today: 'heute',
    yesterday: 'gestern',
    dayAndTime: '{{day}} um {{time}}',
  },
};
