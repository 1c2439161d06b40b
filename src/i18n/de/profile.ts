import type {Resources} from '../en';

export const profile: Resources['profile'] = {
  title: 'Profil',
  saved: 'Gespeichert',
  sizesTitle: 'Deine Maße',
  mobilityType: 'Wie du unterwegs bist',
  mobilityTypes: {
    wheelchair: 'Rollstuhl',
    reduced: 'Weniger mobil',
    pram: 'Kinderwagen',
  },
  width: {
    wheelchair: 'Rollstuhlbreite',
    reduced: 'Deine Breite',
    pram: 'Wagenbreite',
  },
  widthHint: 'Tür ab {{widthCm}} cm nötig',
  step: 'Höchste Stufe',
  stepHint: 'Ohne Rampe',
  stepper: {
    input: '{{label}} in Zentimetern',
    decrease: 'Verringern: {{label}}',
    increase: 'Erhöhen: {{label}}',
    invalid:
      'Gib eine Zahl von {{min}} bis {{max}} cm ein. Bis dahin verwenden wir {{valueCm}} cm.',
  },
  defaults: {
    title: 'Das sind noch nicht deine Maße',
    message:
      'Die Karte verwendet {{chairWidthCm}} cm und {{maxStepCm}} cm, bis du eigene Maße festlegst.',
    confirm: 'Sie stimmen für mich',
  },
  parking: {
    title: 'Parkfläche',
    add: 'Parkfläche hinzufügen',
    addHint: 'Sieh, welche Stellplätze groß genug für dich sind',
    width: 'Nötige Breite',
    widthHint: 'Mit Platz zum Aussteigen',
    length: 'Nötige Länge',
    lengthHint: 'Mit Platz zum Ausladen',
    remove: 'Entfernen',
    removeLabel: 'Parkfläche entfernen',
    removed: 'Parkfläche entfernt',
    undo: 'Rückgängig',
  },
  textSize: {
    title: 'Textgröße',
    default: 'Standard',
    scale: '{{scale, number(style: percent)}}',
  },
  highContrast: 'Hoher Kontrast',
  language: {
    title: 'Sprache',
    device: 'Wie mein Handy',
  },
  about: 'Über Rolvia',
};
