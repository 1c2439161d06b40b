import type {Resources} from '../en';

export const visit: Resources['visit'] = {
  title: 'Dein ganzer Besuch',
  away: '{{distance}} entfernt',
  checking: 'Wird geprüft…',
  unchecked: 'Lässt sich gerade nicht prüfen',
  measureLabel: 'Messen: {{name}}',
  origin: {
    label: 'Suchgebiet',
    user: 'In meiner Nähe',
    map: 'Kartenmitte',
  },
  list: {
    offline:
      'Du bist offline. Diese Liste zeigt, was auf deinem Handy gespeichert ist, und kann unvollständig sein.',
    incomplete: 'Nicht alles wurde geladen. Die Liste kann unvollständig sein.',
  },
  stop: {
    title: 'Nächste Haltestelle',
    selectedTitle: 'Deine Haltestelle',
    change: 'Andere Haltestelle wählen',
    question: 'Wo steigst du aus?',
    none: 'Keine Haltestelle auf der Karte im Umkreis von {{distance}}',
  },
  route: {
    fromBay: 'Vom Stellplatz',
    fromStop: 'Von der Haltestelle',
    unchecked: 'Route nicht geprüft',
  },
  entrance: {
    spare: '{{spareCm}} cm Spielraum',
    tooNarrow: 'Mit {{doorWidthCm}} cm zu schmal',
    stepTooHigh: 'Die Stufe ist mit {{stepHeightCm}} cm zu hoch',
    stepUnmeasured: 'Die Stufe ist noch nicht gemessen',
    widthUnmeasured: 'Die Breite ist noch nicht gemessen',
    unmeasured: 'Noch nicht gemessen',
    sourcesDisagree: 'Muss neu gemessen werden',
  },
  parking: {
    rowTitle: 'Parken',
    title: 'Parken in der Nähe',
    count_one: '{{count}} Parkplatz',
    count_other: '{{count}} Parkplätze',
    countNear_one: '{{count}} Parkplatz nahe {{name}}',
    countNear_other: '{{count}} Parkplätze nahe {{name}}',
    order:
      'Erst nach Eignung, dann nach kürzestem Weg zur Tür. Die meisten Steigungen sind nicht geprüft.',
    bayName: 'Behindertenstellplatz',
    garageName: 'Parkhaus',
    baySize: 'Stellplatz {{bayWidthCm}} × {{bayLengthCm}} cm',
    sizeUnmeasured: 'Größe noch nicht gemessen',
    heightUnknown: 'Maximale Höhe unbekannt',
    straightDistance: '{{distance}} Luftlinie',
    routeLength: '{{distance}} bis zur Tür, {{duration}}',
    routeBlocked: 'Die Route überschreitet deine Limits: {{reason}}',
    drive: 'Fahren',
    route: 'Weg zur Tür',
    none: 'Kein Behindertenstellplatz auf der Karte im Umkreis von {{distance}}',
    onlyDisputed: 'Nur umstrittene Stellplätze im Umkreis von {{distance}}',
    emptyTitle: 'Keine Stellplätze in der Nähe',
    emptyMessage:
      'Die Karte hat im Umkreis von {{distance}} keinen Behindertenstellplatz.',
    add: 'Stellplatz hinzufügen',
  },
  toilets: {
    shortcut: 'Nächste Toilette',
    title: 'Toiletten in der Nähe',
    count_one: '{{count}} Toilette',
    count_other: '{{count}} Toiletten',
    countNear_one: '{{count}} Toilette nahe {{name}}',
    countNear_other: '{{count}} Toiletten nahe {{name}}',
    order:
      'Zugängliche, öffentliche und geöffnete stehen oben. Entfernungen sind Luftlinie.',
    kind: {
      fits: 'Für dich zugänglich',
      fitsInside: 'Toilette passt, Eingang unbekannt',
      listed: 'Als zugänglich eingetragen',
      unmeasured: 'Unbekannt',
    },
    nearestFitting: 'Nächste passende Toilette',
    nearby: 'Toilette in der Nähe',
    noneOpen: 'Keine geöffnete, zugängliche Toilette in der Nähe bekannt',
    publicName: 'Öffentliche Toilette',
    hoursUnknown: 'Zeiten unbekannt',
    accessUnknown: 'Eventuell nur für Kundschaft',
    emptyTitle: 'Keine Toiletten gefunden',
    emptyMessage:
      'Die Karte hat im Umkreis von {{distance}} keine Toilette, die für dich passen könnte.',
    add: 'Toilette hinzufügen',
  },
  measureNearby: {
    title: 'In der Nähe messen',
    count: {
      user_one: '{{count}} Ort in deiner Nähe ist noch zu messen',
      user_other: '{{count, number}} Orte in deiner Nähe sind noch zu messen',
      map_one: '{{count}} Ort in diesem Gebiet ist noch zu messen',
      map_other: '{{count, number}} Orte in diesem Gebiet sind noch zu messen',
    },
    nearest: 'Der nächste ist {{distance}} entfernt',
    order:
      'Die wichtigsten stehen oben. Tippe auf einen Ort, um ihn zu messen.',
    reason: {
      disputed: 'Umstritten',
      questioned: 'Messung angezweifelt',
      unmeasured: 'Nicht gemessen',
      incomplete: 'Teils gemessen',
      outdated: 'Über zwei Jahre alt',
    },
    details: 'Details zu {{name}}',
    next: 'Nächsten Ort messen',
    emptyTitle: 'Hier gibt es nichts zu messen',
    emptyMessage:
      'Im Umkreis von {{distance}} muss kein Ort der Karte gemessen werden. Fehlt einer?',
    add: 'Ort hinzufügen',
  },
  parkingGuide: {
    open: 'So misst du deine Parkfläche',
    side: {
      title: 'Ausstieg an der Seite',
      body: 'Öffne die Tür ganz und stell deinen Rollstuhl daneben. Miss die Breite vom gegenüberliegenden Spiegel bis zur Außenkante des Rollstuhls. Rechne bei einer Seitenrampe den Platz zum Herunterrollen dazu.',
    },
    rear: {
      title: 'Mit Hecklift oder Heckrampe',
      body: 'Klapp Lift oder Rampe aus und roll herunter. Miss die Länge von der vorderen Stoßstange bis hinter deinen Rollstuhl, mit Platz zum Wenden.',
    },
  },
};
