import type {Resources} from '../en';

export const fit: Resources['fit'] = {
  title: {
    accessible: 'Accessible pour vous',
    notAccessible: 'Non accessible',
    unknown: 'Inconnu',
    partlyMeasured: 'Mesuré en partie',
    sourcesDisagree: 'Sources divergentes',
    suitable: 'Vous convient',
    notSuitable: 'Ne convient pas',
    parkingProfileMissing: 'Non vérifié pour vous',
    obstaclePassable: 'Obstacle franchissable',
  },
  status: {
    accessible: 'Convient',
    unknown: 'Non vérifié',
    notAccessible: 'Ne convient pas',
  },
  door: {
    label: 'Porte',
    compared: {
      wheelchair: 'Porte {{widthCm}} cm, votre fauteuil {{chairWidthCm}} cm',
      pram: 'Porte {{widthCm}} cm, votre poussette {{chairWidthCm}} cm',
      reduced: 'Porte {{widthCm}} cm, votre largeur {{chairWidthCm}} cm',
    },
    withoutClearance: {
      wheelchair:
        'Porte {{widthCm}} cm, votre fauteuil {{chairWidthCm}} cm plus {{clearanceCm}} cm pour manœuvrer',
      pram: 'Porte {{widthCm}} cm, votre poussette {{chairWidthCm}} cm plus {{clearanceCm}} cm pour manœuvrer',
      reduced:
        'Porte {{widthCm}} cm, votre largeur {{chairWidthCm}} cm plus {{clearanceCm}} cm de marge',
    },
    widthOnly: 'Porte {{doorWidthCm}} cm, marche non mesurée',
    stepOnly: 'Marche {{stepHeightCm}} cm, porte non mesurée',
    rampOnly: 'Avec rampe, porte non mesurée',
    levelOnly: 'Pas de marche, porte non mesurée',
    widthUnmeasured: 'Porte non mesurée',
    unmeasured: 'Personne n’a encore mesuré cette entrée',
  },
  passage: {
    label: 'Passage',
    compared: {
      wheelchair: 'Passage {{widthCm}} cm, votre fauteuil {{chairWidthCm}} cm',
      pram: 'Passage {{widthCm}} cm, votre poussette {{chairWidthCm}} cm',
      reduced: 'Passage {{widthCm}} cm, votre largeur {{chairWidthCm}} cm',
    },
    withoutClearance: {
      wheelchair:
        'Passage {{widthCm}} cm, votre fauteuil {{chairWidthCm}} cm plus {{clearanceCm}} cm pour manœuvrer',
      pram: 'Passage {{widthCm}} cm, votre poussette {{chairWidthCm}} cm plus {{clearanceCm}} cm pour manœuvrer',
      reduced:
        'Passage {{widthCm}} cm, votre largeur {{chairWidthCm}} cm plus {{clearanceCm}} cm de marge',
    },
    widthOnly: 'Passage {{doorWidthCm}} cm, marche non mesurée',
    stepOnly: 'Marche {{stepHeightCm}} cm, passage non mesuré',
    rampOnly: 'Avec rampe, passage non mesuré',
    levelOnly: 'Pas de marche, passage non mesuré',
    widthUnmeasured: 'Passage non mesuré',
    unmeasured: 'Personne n’a encore mesuré l’accès',
  },
  step: {
    label: 'Marche',
    compared: 'Marche {{stepHeightCm}} cm, votre limite {{maxStepCm}} cm',
    withRamp: 'Marche {{stepHeightCm}} cm, avec rampe fixe',
    level: 'Pas de marche',
    unmeasured: 'Marche non mesurée',
  },
  ramp: {
    label: 'Rampe',
    portable: 'Amovible, sur demande',
  },
  toilet: {
    label: 'Toilettes',
    accessibleLabel: 'Toilettes adaptées',
    doorLabel: 'Porte des toilettes',
    fits: 'Toilettes adaptées, porte {{toiletDoorCm}} cm',
    notAdapted: 'Pas de toilettes adaptées',
    doorTooNarrow:
      'Porte des toilettes {{toiletDoorCm}} cm, il vous faut {{requiredWidthCm}} cm',
    doorUnmeasured: 'Toilettes adaptées, porte non mesurée',
    adaptationUnknown:
      'Porte des toilettes {{toiletDoorCm}} cm, intérieur non vérifié',
    unmeasured: 'Toilettes pas encore mesurées',
  },
  bay: {
    widthLabel: 'Largeur de la place',
    lengthLabel: 'Longueur de la place',
    fits: 'Place {{bayWidthCm}} × {{bayLengthCm}} cm, il vous faut {{parkWidthCm}} × {{parkLengthCm}} cm',
    size: 'Place {{bayWidthCm}} × {{bayLengthCm}} cm',
    widthOnly: 'Place large de {{bayWidthCm}} cm, longueur non mesurée',
    lengthOnly: 'Place longue de {{bayLengthCm}} cm, largeur non mesurée',
    widthCompared:
      'Place large de {{bayWidthCm}} cm, il vous faut {{parkWidthCm}} cm',
    lengthCompared:
      'Place longue de {{bayLengthCm}} cm, il vous faut {{parkLengthCm}} cm',
    unmeasured: 'Personne n’a encore mesuré cette place',
  },
  sourcesDisagree:
    'Les mesures conviennent, mais le lieu est aussi indiqué non accessible',
  value: {
    ramp: 'Rampe',
    unknown: 'Inconnu',
    none: 'Aucune',
    yes: 'Oui',
    no: 'Non',
    adapted: 'Adaptées',
    notAdapted: 'Non adaptées',
  },
  osmWheelchairTag: {
    yes: 'Indiqué accessible en fauteuil roulant',
    limited: 'Indiqué accessible en partie',
    no: 'Indiqué non accessible',
  },
  osmWheelchairTagOnly: {
    yes: 'Indiqué accessible, non mesuré',
    limited: 'Indiqué accessible en partie, non mesuré',
    no: 'Indiqué non accessible, non mesuré',
  },
  diagram: {
    unknownLength: '? cm',
    widthWithClearance: '{{chairWidthCm}} + {{clearanceCm}} cm',
    stepLimit: 'Limite {{maxStepCm}} cm',
    parkingSpace: '{{parkWidthCm}} × {{parkLengthCm}} cm',
  },
  requirement: {
    step: 'Il vous faut {{requiredWidthCm}} cm de largeur et une marche de {{maxStepCm}} cm au plus.',
    level: 'Il vous faut {{requiredWidthCm}} cm de largeur, sans marche.',
    bay: 'Il vous faut {{parkWidthCm}} × {{parkLengthCm}} cm.',
  },
  defaultProfile: {
    title: 'Indiquez vos propres dimensions',
    body: '{{chairWidthCm}} cm et {{maxStepCm}} cm sont des valeurs standard, pas encore les vôtres.',
  },
  parkingProfile: {
    title: 'Indiquez votre espace de parking',
    body: 'Saisissez l’espace qu’il vous faut pour voir les places qui conviennent.',
  },
};
