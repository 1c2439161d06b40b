import 'dayjs/locale/nl-be';

import type {Resources} from '../en';

export const common: Resources['common'] = {
  back: 'Terug',
  cancel: 'Annuleren',
  close: 'Sluiten',
  done: 'Klaar',
  loading: 'Laden',
  retry: 'Opnieuw',
  skip: 'Overslaan',
  dismissToast: 'Sluit dit bericht',
  sentWhenOnline: 'Wordt verzonden zodra je weer online bent',
  leave: {
    title: 'Sluiten zonder op te slaan?',
    message: 'Wat je hier hebt ingevuld, gaat verloren.',
    confirm: 'Weggooien',
    cancel: 'Verder bewerken',
  },
  sheet: {
    close: '{{name}} sluiten',
    collapse: '{{name}} inklappen',
    expand: '{{name}} uitklappen',
  },
  tabs: {
    Map: 'Kaart',
    Saved: 'Favorieten',
    Contribute: 'Bijdragen',
    Profile: 'Profiel',
  },
  units: {
    cm: 'cm',
    centimetres: '{{value}} cm',
    metres: '{{value, number}} m',
    kilometres: '{{value, number}} km',
    minutes: '{{minutes}} min',
    hours: '{{hours}} u',
    hoursAndMinutes: '{{hours}} u {{minutes}} min',
  },
  dates: {
    locale: 'nl-be',
    dayFormat: '[op] D MMM',
    dayWithYearFormat: '[op] D MMM YYYY',
    timeFormat: 'HH:mm',
    today: 'vandaag',
    yesterday: 'gisteren',
    dayAndTime: '{{day}} om {{time}}',
  },
};
