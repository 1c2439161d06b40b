import type {Resources} from '../en';

export const profile: Resources['profile'] = {
  title: 'Profil',
  saved: 'Enregistré',
  sizesTitle: 'Vos dimensions',
  mobilityType: 'Comment vous vous déplacez',
  mobilityTypes: {
    wheelchair: 'Fauteuil roulant',
    reduced: 'Mobilité réduite',
    pram: 'Poussette',
  },
  width: {
    wheelchair: 'Largeur fauteuil',
    reduced: 'Votre largeur',
    pram: 'Largeur poussette',
  },
  widthHint: 'Porte dès {{widthCm}} cm',
  step: 'Marche maximale',
  stepHint: 'Sans rampe',
  stepper: {
    input: '{{label}} en centimètres',
    decrease: 'Diminuer : {{label}}',
    increase: 'Augmenter : {{label}}',
    invalid:
      'Saisissez un nombre de {{min}} à {{max}} cm. En attendant, nous utilisons {{valueCm}} cm.',
  },
  defaults: {
    title: 'Ce ne sont pas encore vos dimensions',
    message:
      'La carte utilise {{chairWidthCm}} cm et {{maxStepCm}} cm en attendant les vôtres.',
    confirm: 'Elles me conviennent',
  },
  parking: {
    title: 'Espace de parking',
    add: 'Ajouter un espace de parking',
    addHint: 'Voyez quelles places sont assez grandes pour vous',
    width: 'Largeur requise',
    widthHint: 'Avec l’espace pour sortir',
    length: 'Longueur requise',
    lengthHint: 'Avec l’espace pour décharger',
    remove: 'Retirer',
    removeLabel: 'Retirer l’espace de parking',
    removed: 'Espace de parking retiré',
    undo: 'Annuler',
  },
  textSize: {
    title: 'Taille du texte',
    default: 'Standard',
    scale: '{{scale, number(style: percent)}}',
  },
  highContrast: 'Contraste élevé',
  language: {
    title: 'Langue',
    device: 'Comme mon téléphone',
  },
  about: 'À propos de Rolvia',
};
