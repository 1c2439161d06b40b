import type {Resources} from '../en';

export const visit: Resources['visit'] = {
  title: 'Je hele bezoek',
  away: 'op {{distance}}',
  checking: 'Wordt nagekeken…',
  unchecked: 'Nakijken lukt nu niet',
  measureLabel: 'Meten: {{name}}',
  origin: {
    label: 'Zoeken rond',
    user: 'In mijn buurt',
    map: 'Midden van kaart',
  },
  list: {
    offline:
      'Je bent offline. Deze lijst toont wat op je telefoon staat en kan onvolledig zijn.',
    incomplete: 'Niet alles is geladen, dus de lijst kan onvolledig zijn.',
  },
  stop: {
    title: 'Dichtste halte',
    selectedTitle: 'Je halte',
    change: 'Andere halte kiezen',
    question: 'Waar stap je af?',
    none: 'Geen halte op de kaart binnen {{distance}}',
  },
  route: {
    fromBay: 'Vanaf het parkeervak',
    fromStop: 'Vanaf de halte',
    unchecked: 'Route niet nagekeken',
  },
  entrance: {
    spare: '{{spareCm}} cm speling',
    tooNarrow: 'Te smal: {{doorWidthCm}} cm',
    stepTooHigh: 'De drempel van {{stepHeightCm}} cm is te hoog',
    stepUnmeasured: 'De drempel is nog niet gemeten',
    widthUnmeasured: 'De breedte is nog niet gemeten',
    unmeasured: 'Nog te meten',
    sourcesDisagree: 'Opnieuw te meten',
  },
  parking: {
    rowTitle: 'Parking',
    title: 'Parking in de buurt',
    count_one: '{{count}} parkeerplaats bij {{name}}',
    count_other: '{{count}} parkeerplaatsen bij {{name}}',
    order:
      'Eerst wat het best past, dan de kortste route naar de deur. De meeste hellingen zijn niet nagekeken.',
    bayName: 'Voorbehouden parkeervak',
    garageName: 'Parkeergarage',
    baySize: 'Vak {{bayWidthCm}} × {{bayLengthCm}} cm',
    sizeUnmeasured: 'Nog niet gemeten',
    heightUnknown: 'Maximale hoogte onbekend',
    straightDistance: '{{distance}} in vogelvlucht',
    routeLength: '{{distance}} tot de deur, {{duration}}',
    routeBlocked: 'De route overschrijdt je limieten: {{reason}}',
    drive: 'Erheen rijden',
    route: 'Route naar deur',
    none: 'Geen voorbehouden parkeervak op de kaart binnen {{distance}}',
    emptyTitle: 'Geen parkeervakken in de buurt',
    emptyMessage:
      'De kaart heeft geen voorbehouden parkeervak binnen {{distance}} van {{name}}.',
    add: 'Parkeervak toevoegen',
  },
  toilets: {
    shortcut: 'Dichtste toilet',
    title: 'Toiletten in de buurt',
    count_one: '{{count}} toilet',
    count_other: '{{count}} toiletten',
    countNear_one: '{{count}} toilet bij {{name}}',
    countNear_other: '{{count}} toiletten bij {{name}}',
    order:
      'Toegankelijke, openbare en open toiletten staan bovenaan. Afstanden zijn in vogelvlucht.',
    kind: {
      fits: 'Toegankelijk voor jou',
      fitsInside: 'Toilet past, ingang onbekend',
      listed: 'Vermeld als toegankelijk',
      unmeasured: 'Onbekend',
    },
    nearestFitting: 'Dichtste toilet dat past',
    nearby: 'Toilet in de buurt',
    noneOpen: 'We kennen geen toegankelijk toilet in de buurt dat open is',
    publicName: 'Openbaar toilet',
    hoursUnknown: 'Uren onbekend',
    accessUnknown: 'Misschien alleen voor klanten',
    emptyTitle: 'Geen toiletten gevonden',
    emptyMessage:
      'De kaart heeft binnen {{distance}} geen toilet dat geschikt kan zijn voor jou.',
    add: 'Toilet toevoegen',
  },
  measureNearby: {
    title: 'Meten in de buurt',
    count: {
      user_one: '{{count}} plaats in je buurt is nog te meten',
      user_other: '{{count, number}} plaatsen in je buurt zijn nog te meten',
      map_one: '{{count}} plaats in dit gebied is nog te meten',
      map_other: '{{count, number}} plaatsen in dit gebied zijn nog te meten',
    },
    nearest: 'De dichtste ligt op {{distance}}',
    order: 'De nuttigste staan bovenaan. Tik op een plaats om ze te meten.',
    reason: {
      disputed: 'Betwist',
      questioned: 'Twijfel over meting',
      unmeasured: 'Niet gemeten',
      incomplete: 'Deels gemeten',
      outdated: 'Ouder dan twee jaar',
    },
    details: 'Details van {{name}}',
    next: 'Volgende plaats meten',
    emptyTitle: 'Hier valt niets te meten',
    emptyMessage:
      'Binnen {{distance}} hoeft geen plaats op de kaart nog gemeten te worden. Ontbreekt er een?',
    add: 'Plaats toevoegen',
  },
  parkingGuide: {
    open: 'Zo meet je je ruimte',
    side: {
      title: 'Uitstappen aan de zijkant',
      body: 'Zet de deur helemaal open en plaats je rolstoel ernaast. Meet de breedte van de verste spiegel tot de buitenkant van je rolstoel. Tel bij een oprijplaat opzij de ruimte erbij om eraf te rijden.',
    },
    rear: {
      title: 'Met lift of oprijplaat achteraan',
      body: 'Klap die uit en rij eraf. Meet de lengte van de voorbumper tot achter je rolstoel, met ruimte om te draaien.',
    },
  },
};
