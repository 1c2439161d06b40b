import type {Resources} from '../en';

export const fit: Resources['fit'] = {
  title: {
    accessible: 'Für dich zugänglich',
    notAccessible: 'Nicht zugänglich',
    unknown: 'Unbekannt',
    partlyMeasured: 'Teils gemessen',
    sourcesDisagree: 'Quellen uneinig',
    suitable: 'Für dich geeignet',
    notSuitable: 'Nicht geeignet',
    parkingProfileMissing: 'Nicht für dich geprüft',
    obstaclePassable: 'Passierbares Hindernis',
  },
  status: {
    accessible: 'Passt',
    unknown: 'Nicht geprüft',
    notAccessible: 'Passt nicht',
  },
  door: {
    label: 'Tür',
    compared: {
      wheelchair: 'Tür {{widthCm}} cm, dein Rollstuhl {{chairWidthCm}} cm',
      pram: 'Tür {{widthCm}} cm, dein Kinderwagen {{chairWidthCm}} cm',
      reduced: 'Tür {{widthCm}} cm, deine Breite {{chairWidthCm}} cm',
    },
    withoutClearance: {
      wheelchair:
        'Tür {{widthCm}} cm, dein Rollstuhl {{chairWidthCm}} cm plus {{clearanceCm}} cm zum Lenken',
      pram: 'Tür {{widthCm}} cm, dein Kinderwagen {{chairWidthCm}} cm plus {{clearanceCm}} cm zum Lenken',
      reduced:
        'Tür {{widthCm}} cm, deine Breite {{chairWidthCm}} cm plus {{clearanceCm}} cm Spielraum',
    },
    widthOnly: 'Tür {{doorWidthCm}} cm, Stufe nicht gemessen',
    stepOnly: 'Stufe {{stepHeightCm}} cm, Tür nicht gemessen',
    rampOnly: 'Mit Rampe, Tür nicht gemessen',
    levelOnly: 'Keine Stufe, Tür nicht gemessen',
    widthUnmeasured: 'Tür nicht gemessen',
    unmeasured: 'Noch niemand hat diesen Eingang gemessen',
  },
  passage: {
    label: 'Durchgang',
    compared: {
      wheelchair:
        'Durchgang {{widthCm}} cm, dein Rollstuhl {{chairWidthCm}} cm',
      pram: 'Durchgang {{widthCm}} cm, dein Kinderwagen {{chairWidthCm}} cm',
      reduced: 'Durchgang {{widthCm}} cm, deine Breite {{chairWidthCm}} cm',
    },
    withoutClearance: {
      wheelchair:
        'Durchgang {{widthCm}} cm, dein Rollstuhl {{chairWidthCm}} cm plus {{clearanceCm}} cm zum Lenken',
      pram: 'Durchgang {{widthCm}} cm, dein Kinderwagen {{chairWidthCm}} cm plus {{clearanceCm}} cm zum Lenken',
      reduced:
        'Durchgang {{widthCm}} cm, deine Breite {{chairWidthCm}} cm plus {{clearanceCm}} cm Spielraum',
    },
    widthOnly: 'Durchgang {{doorWidthCm}} cm, Stufe nicht gemessen',
    stepOnly: 'Stufe {{stepHeightCm}} cm, Durchgang nicht gemessen',
    rampOnly: 'Mit Rampe, Durchgang nicht gemessen',
    levelOnly: 'Keine Stufe, Durchgang nicht gemessen',
    widthUnmeasured: 'Durchgang nicht gemessen',
    unmeasured: 'Noch niemand hat den Zugang gemessen',
  },
  step: {
    label: 'Stufe',
    compared: 'Stufe {{stepHeightCm}} cm, dein Limit {{maxStepCm}} cm',
    withRamp: 'Stufe {{stepHeightCm}} cm, mit fester Rampe',
    level: 'Keine Stufe',
    unmeasured: 'Stufe nicht gemessen',
  },
  ramp: {
    label: 'Rampe',
    portable: 'Mobil, auf Anfrage',
  },
  toilet: {
    label: 'Toilette',
    accessibleLabel: 'Barrierefreie Toilette',
    doorLabel: 'Toilettentür',
    fits: 'Barrierefreie Toilette, Tür {{toiletDoorCm}} cm',
    notAdapted: 'Keine barrierefreie Toilette',
    doorTooNarrow:
      'Toilettentür {{toiletDoorCm}} cm, du brauchst {{requiredWidthCm}} cm',
    doorUnmeasured: 'Barrierefreie Toilette, Tür nicht gemessen',
    adaptationUnknown: 'Toilettentür {{toiletDoorCm}} cm, innen nicht geprüft',
    unmeasured: 'Toilette noch nicht gemessen',
  },
  bay: {
    widthLabel: 'Stellplatzbreite',
    lengthLabel: 'Stellplatzlänge',
    fits: 'Stellplatz {{bayWidthCm}} × {{bayLengthCm}} cm, du brauchst {{parkWidthCm}} × {{parkLengthCm}} cm',
    size: 'Stellplatz {{bayWidthCm}} × {{bayLengthCm}} cm',
    widthOnly: 'Stellplatz {{bayWidthCm}} cm breit, Länge nicht gemessen',
    lengthOnly: 'Stellplatz {{bayLengthCm}} cm lang, Breite nicht gemessen',
    widthCompared:
      'Stellplatz {{bayWidthCm}} cm breit, du brauchst {{parkWidthCm}} cm',
    lengthCompared:
      'Stellplatz {{bayLengthCm}} cm lang, du brauchst {{parkLengthCm}} cm',
    unmeasured: 'Noch niemand hat diesen Stellplatz gemessen',
  },
  sourcesDisagree:
    'Die Maße passen, aber der Ort ist auch als nicht zugänglich eingetragen',
  value: {
    ramp: 'Rampe',
    unknown: 'Unbekannt',
    none: 'Keine',
    yes: 'Ja',
    no: 'Nein',
    adapted: 'Barrierefrei',
    notAdapted: 'Nicht barrierefrei',
  },
  osmWheelchairTag: {
    yes: 'Als rollstuhlgerecht eingetragen',
    limited: 'Als teils zugänglich eingetragen',
    no: 'Als nicht zugänglich eingetragen',
  },
  osmWheelchairTagOnly: {
    yes: 'Als zugänglich eingetragen, nicht gemessen',
    limited: 'Als teils zugänglich eingetragen, nicht gemessen',
    no: 'Als nicht zugänglich eingetragen, nicht gemessen',
  },
  diagram: {
    unknownLength: '? cm',
    widthWithClearance: '{{chairWidthCm}} + {{clearanceCm}} cm',
    stepLimit: 'Limit {{maxStepCm}} cm',
    parkingSpace: '{{parkWidthCm}} × {{parkLengthCm}} cm',
  },
  requirement: {
    step: 'Du brauchst {{requiredWidthCm}} cm Breite und eine Stufe von höchstens {{maxStepCm}} cm.',
    level: 'Du brauchst {{requiredWidthCm}} cm Breite, ohne Stufe.',
    bay: 'Du brauchst {{parkWidthCm}} × {{parkLengthCm}} cm.',
  },
  defaultProfile: {
    title: 'Lege deine Breite und Stufe fest',
    body: '{{chairWidthCm}} cm und {{maxStepCm}} cm sind Standardwerte, noch nicht deine.',
  },
  parkingProfile: {
    title: 'Lege deine Parkfläche fest',
    body: 'Gib an, wie viel Platz du brauchst, um passende Stellplätze zu sehen.',
  },
};
