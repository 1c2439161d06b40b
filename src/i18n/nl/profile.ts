import type {Resources} from '../en';

export const profile: Resources['profile'] = {
  title: 'Profiel',
  saved: 'Opgeslagen',
  sizesTitle: 'Je maten',
  mobilityType: 'Hoe je je verplaatst',
  mobilityTypes: {
    wheelchair: 'Rolstoel',
    reduced: 'Minder mobiel',
    pram: 'Kinderwagen',
  },
  width: {
    wheelchair: 'Rolstoelbreedte',
    reduced: 'Je breedte',
    pram: 'Wagenbreedte',
  },
  widthHint: 'Deur vanaf {{widthCm}} cm',
  step: 'Hoogste drempel',
  stepHint: 'Zonder hellend vlak',
  stepper: {
    input: '{{label}} in centimeter',
    decrease: 'Verlagen: {{label}}',
    increase: 'Verhogen: {{label}}',
    invalid:
      'Vul een getal van {{min}} tot {{max}} cm in. Tot dan gebruiken we {{valueCm}} cm.',
  },
  defaults: {
    title: 'Dit zijn nog niet je eigen maten',
    message:
      'De kaart gebruikt {{chairWidthCm}} cm en {{maxStepCm}} cm tot je je eigen maten instelt.',
    confirm: 'Ze kloppen voor mij',
  },
  parking: {
    title: 'Parkeerruimte',
    add: 'Parkeerruimte toevoegen',
    addHint: 'Zie welke vakken groot genoeg zijn voor jou',
    width: 'Nodige breedte',
    widthHint: 'Met uitstapruimte',
    length: 'Nodige lengte',
    lengthHint: 'Met uitlaadruimte',
    remove: 'Verwijderen',
    removeLabel: 'Parkeerruimte verwijderen',
    removed: 'Parkeerruimte verwijderd',
    undo: 'Herstellen',
  },
  textSize: {
    title: 'Tekstgrootte',
    default: 'Standaard',
    scale: '{{scale, number(style: percent)}}',
  },
  highContrast: 'Hoog contrast',
  language: {
    title: 'Taal',
    device: 'Zoals mijn telefoon',
  },
  about: 'Over Rolvia',
};
