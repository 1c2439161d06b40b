import type {Resources} from '../en';

export const onboarding: Resources['onboarding'] = {
  headline: 'Sieh, wo [du] reinkommst,\nbevor du aufbrichst',
  introduction: 'Zwei Zahlen färben die ganze Karte.',
  widthHint: {
    wheelchair: 'An der breitesten Stelle',
    reduced: 'Gehhilfe mitgerechnet',
    pram: 'Samt Rädern',
  },
  privacy: 'Auf diesem Handy gespeichert',
  submit: 'Meine Karte zeigen',
};
