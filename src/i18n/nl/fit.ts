import type {Resources} from '../en';

export const fit: Resources['fit'] = {
  title: {
    accessible: 'Toegankelijk voor jou',
    notAccessible: 'Niet toegankelijk',
    unknown: 'Onbekend',
    partlyMeasured: 'Deels gemeten',
    sourcesDisagree: 'Bronnen verschillen',
    suitable: 'Geschikt voor jou',
    notSuitable: 'Niet geschikt',
    parkingProfileMissing: 'Niet nagekeken voor jou',
    obstaclePassable: 'Passeerbaar obstakel',
  },
  status: {
    accessible: 'Past',
    unknown: 'Niet nagekeken',
    notAccessible: 'Past niet',
  },
  door: {
    label: 'Deur',
    compared: {
      wheelchair: 'Deur {{widthCm}} cm, je rolstoel {{chairWidthCm}} cm',
      pram: 'Deur {{widthCm}} cm, je kinderwagen {{chairWidthCm}} cm',
      reduced: 'Deur {{widthCm}} cm, je breedte {{chairWidthCm}} cm',
    },
    withoutClearance: {
      wheelchair:
        'Deur {{widthCm}} cm, je rolstoel {{chairWidthCm}} cm plus {{clearanceCm}} cm om te sturen',
      pram: 'Deur {{widthCm}} cm, je kinderwagen {{chairWidthCm}} cm plus {{clearanceCm}} cm om te sturen',
      reduced:
        'Deur {{widthCm}} cm, je breedte {{chairWidthCm}} cm plus {{clearanceCm}} cm speling',
    },
    widthOnly: 'Deur {{doorWidthCm}} cm, drempel niet gemeten',
    stepOnly: 'Drempel {{stepHeightCm}} cm, deur niet gemeten',
    rampOnly: 'Met hellend vlak, deur niet gemeten',
    levelOnly: 'Geen drempel, deur niet gemeten',
    widthUnmeasured: 'Deur niet gemeten',
    unmeasured: 'Nog niemand heeft deze ingang gemeten',
  },
  passage: {
    label: 'Doorgang',
    compared: {
      wheelchair: 'Doorgang {{widthCm}} cm, je rolstoel {{chairWidthCm}} cm',
      pram: 'Doorgang {{widthCm}} cm, je kinderwagen {{chairWidthCm}} cm',
      reduced: 'Doorgang {{widthCm}} cm, je breedte {{chairWidthCm}} cm',
    },
    withoutClearance: {
      wheelchair:
        'Doorgang {{widthCm}} cm, je rolstoel {{chairWidthCm}} cm plus {{clearanceCm}} cm om te sturen',
      pram: 'Doorgang {{widthCm}} cm, je kinderwagen {{chairWidthCm}} cm plus {{clearanceCm}} cm om te sturen',
      reduced:
        'Doorgang {{widthCm}} cm, je breedte {{chairWidthCm}} cm plus {{clearanceCm}} cm speling',
    },
    widthOnly: 'Doorgang {{doorWidthCm}} cm, drempel niet gemeten',
    stepOnly: 'Drempel {{stepHeightCm}} cm, doorgang niet gemeten',
    rampOnly: 'Met hellend vlak, doorgang niet gemeten',
    levelOnly: 'Geen drempel, doorgang niet gemeten',
    widthUnmeasured: 'Doorgang niet gemeten',
    unmeasured: 'Nog niemand heeft de toegang gemeten',
  },
  step: {
    label: 'Drempel',
    compared: 'Drempel {{stepHeightCm}} cm, je limiet {{maxStepCm}} cm',
    withRamp: 'Drempel {{stepHeightCm}} cm, met vast hellend vlak',
    level: 'Geen drempel',
    unmeasured: 'Drempel niet gemeten',
  },
  ramp: {
    label: 'Hellend vlak',
    portable: 'Mobiel, op vraag',
  },
  toilet: {
    label: 'Toilet',
    accessibleLabel: 'Aangepast toilet',
    doorLabel: 'Toiletdeur',
    fits: 'Aangepast toilet, deur {{toiletDoorCm}} cm',
    notAdapted: 'Geen aangepast toilet',
    doorTooNarrow:
      'Toiletdeur {{toiletDoorCm}} cm, je hebt {{requiredWidthCm}} cm nodig',
    doorUnmeasured: 'Aangepast toilet, deur niet gemeten',
    adaptationUnknown: 'Toiletdeur {{toiletDoorCm}} cm, binnen niet nagekeken',
    unmeasured: 'Toilet nog niet gemeten',
  },
  bay: {
    widthLabel: 'Breedte vak',
    lengthLabel: 'Lengte vak',
    fits: 'Vak {{bayWidthCm}} × {{bayLengthCm}} cm, je hebt {{parkWidthCm}} × {{parkLengthCm}} cm nodig',
    size: 'Vak {{bayWidthCm}} × {{bayLengthCm}} cm',
    widthOnly: 'Vak {{bayWidthCm}} cm breed, lengte niet gemeten',
    lengthOnly: 'Vak {{bayLengthCm}} cm lang, breedte niet gemeten',
    widthCompared:
      'Vak {{bayWidthCm}} cm breed, je hebt {{parkWidthCm}} cm nodig',
    lengthCompared:
      'Vak {{bayLengthCm}} cm lang, je hebt {{parkLengthCm}} cm nodig',
    unmeasured: 'Nog niemand heeft dit parkeervak gemeten',
  },
  sourcesDisagree:
    'De maten passen, maar de plaats staat ook vermeld als niet toegankelijk',
  value: {
    ramp: 'Hellend vlak',
    unknown: 'Onbekend',
    none: 'Geen',
    yes: 'Ja',
    no: 'Nee',
    adapted: 'Aangepast',
    notAdapted: 'Niet aangepast',
  },
  osmWheelchairTag: {
    yes: 'Vermeld als rolstoeltoegankelijk',
    limited: 'Vermeld als deels toegankelijk',
    no: 'Vermeld als niet toegankelijk',
  },
  osmWheelchairTagOnly: {
    yes: 'Vermeld als toegankelijk, niet gemeten',
    limited: 'Vermeld als deels toegankelijk, niet gemeten',
    no: 'Vermeld als niet toegankelijk, niet gemeten',
  },
  diagram: {
    unknownLength: '? cm',
    widthWithClearance: '{{chairWidthCm}} + {{clearanceCm}} cm',
    stepLimit: 'Limiet {{maxStepCm}} cm',
    parkingSpace: '{{parkWidthCm}} × {{parkLengthCm}} cm',
  },
  requirement: {
    step: 'Je hebt {{requiredWidthCm}} cm breedte nodig en een drempel van hoogstens {{maxStepCm}} cm.',
    level: 'Je hebt {{requiredWidthCm}} cm breedte nodig, zonder drempel.',
    bay: 'Je hebt {{parkWidthCm}} × {{parkLengthCm}} cm nodig.',
  },
  defaultProfile: {
    title: 'Stel je eigen breedte en drempel in',
    body: '{{chairWidthCm}} cm en {{maxStepCm}} cm zijn standaardwaarden, nog niet die van jou.',
  },
  parkingProfile: {
    title: 'Stel je parkeerruimte in',
    body: 'Vul in hoeveel ruimte je nodig hebt en zie welke vakken geschikt zijn.',
  },
};
