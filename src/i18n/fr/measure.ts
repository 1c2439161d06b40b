import type {Resources} from '../en';

export const measure: Resources['measure'] = {
  action: {
    measure: 'Mesurer',
    measureIt: 'Mesurer',
    edit: 'Modifier les réponses',
    next: 'Suivant',
    previous: 'Étape précédente',
    save: 'Enregistrer',
    saveMeasurement: 'Enregistrer la mesure',
    saveChanges: 'Enregistrer',
  },
  progress: {
    position: '{{position}} sur {{total}}',
    label: 'Question {{position}} sur {{total}}',
    review: 'Résumé',
  },
  question: {
    door: {
      title: 'Quelle est la largeur de la porte ?',
      instruction:
        'Ouvrez-la en grand. Mesurez au plus étroit, de la porte au chambranle.',
      tip: 'Double porte ? Mesurez le battant qui s’ouvre d’habitude. Porte tambour ? Mesurez la porte à côté.',
      label: 'Largeur de la porte',
    },
    passage: {
      title: 'Quelle est la largeur de l’accès ?',
      instruction:
        'Mesurez le passage le plus étroit à franchir pour y arriver.',
      tip: 'Ouvert de tous les côtés ? Saisissez {{max}}.',
      label: 'Largeur du passage',
    },
    obstacle: {
      title: 'Combien d’espace reste-t-il ?',
      instruction:
        'Mesurez au plus étroit, là où l’obstacle est le plus facile à franchir ou à contourner.',
      tip: 'Pour une chicane, vérifiez aussi l’espace entre les barrières.',
      label: 'Largeur du passage',
    },
    step: {
      title: 'Quelle est la hauteur de la marche ?',
      instruction:
        'Mesurez du trottoir au sol intérieur, toutes marches comprises.',
      tip: 'Pas de marche ? Saisissez 0. Plus de {{max}} cm ? Saisissez {{max}}.',
      label: 'Hauteur de la marche',
    },
    highestStep: {
      title: 'Quelle est la plus haute marche ?',
      instruction:
        'Mesurez la plus haute marche ou bordure impossible à éviter.',
      tip: 'Pas de marche ? Saisissez 0. Plus de {{max}} cm ? Saisissez {{max}}.',
      label: 'Hauteur de la marche',
    },
    ramp: {
      title: 'Y a-t-il une rampe fixe ?',
      instruction:
        'Elle compte si elle est toujours en place et couvre toute la hauteur.',
      tip: 'Une rampe amovible est mentionnée, mais ne rend pas une haute marche accessible.',
      label: 'Rampe',
    },
    toilet: {
      title: 'Y a-t-il des toilettes adaptées ?',
      instruction:
        'Avec des barres d’appui, de la place à côté pour un fauteuil et aucune marche pour y arriver.',
      tip: 'Vous ne les avez pas vues ? Passez cette question.',
      label: 'Toilettes adaptées',
    },
    toiletDoor: {
      title: 'Quelle est la largeur de la porte des toilettes ?',
      instruction:
        'Ouvrez-la en grand. Mesurez au plus étroit, de la porte au chambranle.',
      tip: 'Plusieurs portes sur le trajet ? Mesurez la plus étroite.',
      label: 'Largeur de la porte des toilettes',
    },
    bayWidth: {
      title: 'Quelle est la largeur de la place ?',
      instruction:
        'Mesurez d’une ligne à l’autre, y compris la zone marquée pour sortir.',
      tip: 'Saisissez des centimètres : 350 pour 3,5 m. Attention à la circulation.',
      label: 'Largeur de la place',
    },
    bayLength: {
      title: 'Quelle est la longueur de la place ?',
      instruction:
        'Mesurez de la ligne avant ou de la bordure à la ligne arrière.',
      tip: 'Saisissez des centimètres : 600 pour 6 m. Attention à la circulation.',
      label: 'Longueur de la place',
    },
  },
  illustration: {
    clearOpening: 'Passage libre',
    narrowestGap: 'Au plus étroit',
    totalRise: 'Hauteur totale',
    highestStep: 'La plus haute',
    wholeRise: 'Sur toute la hauteur',
    grabRails: 'Barres d’appui',
    freeSpace: 'Espace libre',
    width: 'Largeur totale',
    length: 'Longueur totale',
  },
  length: {
    widthError: 'Saisissez une largeur entre {{min}} et {{max}} cm.',
    heightError: 'Saisissez une hauteur entre {{min}} et {{max}} cm.',
    lengthError: 'Saisissez une longueur entre {{min}} et {{max}} cm.',
    rounded: 'Arrondi à {{value}} cm, par prudence.',
  },
  known: {
    title: 'Déjà mesuré',
    confirm: 'Toujours exact',
  },
  review: {
    title: 'Vérifiez et enregistrez',
    editTitle: 'Modifiez votre mesure',
    instruction: 'Touchez une réponse pour la modifier.',
    skipped: 'Sans réponse',
    invalid: 'Valeur à vérifier',
    empty: 'Répondez à au moins une question pour enregistrer.',
    noteOnly:
      'Une remarque seule ne peut pas être enregistrée. Répondez à au moins une question.',
    droppedTitle_one: 'Enregistrer retire cette valeur de la carte',
    droppedTitle_other: 'Enregistrer retire ces valeurs de la carte',
    droppedMessage:
      'Votre mesure remplace la précédente. Confirmez ce qui doit rester.',
  },
  note: {
    label: 'Remarque sur l’entrée',
    placeholder: 'Par exemple : porte latérale dans la cour',
    hint: 'Facultative et visible par tout le monde. Caractères : {{length}} sur {{max}}.',
  },
  draftRestored: 'Vos réponses données {{time}} sont toujours là',
  draftRebased:
    'Quelqu’un a mesuré ce lieu entre-temps : vérifiez à nouveau cette partie',
  leave: {
    message:
      'Vos réponses ne sont pas encore sur la carte. Vous pouvez les garder sur ce téléphone et terminer plus tard.',
    later: 'Terminer plus tard',
    stay: 'Continuer à mesurer',
  },
  success: {
    title: 'Mesure enregistrée',
    editTitle: 'Modifications enregistrées',
    thanks:
      'Merci. Les autres en sauront plus sur « {{name}} » avant de s’y rendre.',
    thanksUnnamed:
      'Merci. Les autres en sauront plus sur ce lieu avant de s’y rendre.',
    published: 'Publiée pour tout le monde',
    sending: 'Envoi en cours',
    offline: 'Gardée sur votre téléphone jusqu’au retour du réseau',
    signInNeeded:
      'Gardée sur votre téléphone jusqu’à ce que vous vous reconnectiez',
    failed: 'Non envoyée. Vous pouvez réessayer dans Mes contributions.',
  },
};
