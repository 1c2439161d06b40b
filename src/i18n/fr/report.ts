import type {Resources} from '../en';

export const report: Resources['report'] = {
  title: 'Signaler un problème',
  editTitle: 'Modifier le signalement',
  question: 'Quel est le problème ?',
  photoQuestion: 'Quelle photo ?',
  reportedPhoto: 'La photo que vous signalez',
  reason: {
    closed: {
      label: 'Fermé',
      description: 'Le lieu a fermé définitivement ou n’existe plus',
    },
    wrong_measurement: {
      label: 'Mesure inexacte',
      description: 'La porte, la marche, les toilettes ou la place diffèrent',
    },
    wrong_location: {
      label: 'Mauvais emplacement',
      description: 'Le repère ou l’adresse ne correspond pas',
    },
    inappropriate_photo: {
      label: 'Photo inappropriée',
      description: 'Offensante, privée ou d’un autre lieu',
    },
    other: {
      label: 'Autre',
      description: 'Précisez dans la remarque',
    },
  },
  note: {
    label: 'Remarque (facultative)',
    hint: 'Seule la modération la lit. Caractères : {{length}} sur {{maxLength}}.',
  },
  error: {
    reason: 'Choisissez le problème.',
    photo: 'Choisissez la photo.',
    note: 'Réduisez la remarque à {{maxLength}} caractères. Elle en compte {{length}}.',
    notSaved:
      'Impossible d’enregistrer votre signalement sur ce téléphone. Réessayez.',
  },
  submit: 'Envoyer le signalement',
  save: 'Enregistrer',
  result: {
    sent: {
      title: 'Signalement envoyé',
      message:
        'Merci. La modération va l’examiner, et vous pouvez le suivre dans Mes contributions.',
    },
    pending: {
      title: 'Signalement enregistré',
      message: 'Merci. Il sera envoyé dès que Rolvia sera joignable.',
    },
    failed: {
      title: 'Signalement non envoyé',
      message: 'Il est gardé dans Mes contributions, où vous pouvez réessayer.',
    },
  },
};
