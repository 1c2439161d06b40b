import type {Resources} from '../en';

export const map: Resources['map'] = {
  label: 'Karte',
  attribution: '© OpenStreetMap-Mitwirkende',
  shortAttribution: '© OpenStreetMap',
  unavailable:
    'Die Karte ist in dieser Version der App nicht verfügbar. Suche und Liste funktionieren weiterhin.',
  loading: 'Orte werden geladen',
  truncated: 'Zoome hinein, um alle Orte zu sehen',
  profile: {
    summary: '{{chairWidthCm}} cm · {{maxStepCm}} cm',
    label:
      '{{chairWidthCm}} cm · {{maxStepCm}} cm, deine Breite und höchste Stufe. Öffnet dein Profil',
  },
  chips: {
    allCategories: 'Alle',
    allCategoriesLabel: 'Alle Kategorien. Filter ändern',
    someCategories: '{{selectedCount}} von {{totalCount}}',
    someCategoriesLabel:
      '{{selectedCount}} von {{totalCount}} Kategorien. Filter ändern',
    oneCategoryLabel: 'Nur {{category}}. Filter ändern',
    onlyAccessible: 'Nur zugänglich',
    parking: 'Parken',
  },
  controls: {
    locate: 'Meinen Standort anzeigen',
    zoomIn: 'Vergrößern',
    zoomOut: 'Verkleinern',
    list: 'Liste',
    listWithCount_one: 'Liste · {{count, number}} zugänglich',
    listWithCount_other: 'Liste · {{count, number}} zugänglich',
    map: 'Zur Karte',
  },
  markers: {
    cluster_one: '{{count, number}} Ort',
    cluster_other: '{{count, number}} Orte',
    accessibleCount_one: '{{count, number}} für dich zugänglich',
    accessibleCount_other: '{{count, number}} für dich zugänglich',
    address: 'Die gesuchte Adresse',
  },
  clusterSheetTitle_one: '{{count, number}} Ort hier',
  clusterSheetTitle_other: '{{count, number}} Orte hier',
  offline: {
    title: 'Du bist offline',
    withoutPlaces: 'Orte erscheinen, sobald du wieder online bist',
  },
  cacheAge: 'Orte wurden {{time}} gespeichert',
  refreshing: 'Orte werden aktualisiert ({{time}} gespeichert)',
  refreshFailed: 'Orte wurden nicht aktualisiert',
  loadFailed: 'Orte wurden nicht geladen',
  notCovered: {
    title: 'Gebiet noch nicht erfasst – füge Orte hinzu',
    message: 'Rolvia kennt keine Orte im Umkreis von 5 km.',
    action: 'Ersten Ort hinzufügen',
  },
  noMatches: {
    title: 'Keine Orte für deine Filter',
    message: 'Verschiebe die Karte oder zeige mehr Arten von Orten an.',
    action: 'Filter zurücksetzen',
  },
  noPlaces: {
    title: 'Keine Orte im Ausschnitt',
    message: 'Vielleicht gibt es etwas weiter weg welche.',
  },
  listedOffer: {
    message_one:
      'Hier sind wenige Orte gemessen. {{count, number}} weiterer ist als rollstuhlgerecht eingetragen.',
    message_other:
      'Hier sind wenige Orte gemessen. {{count, number}} weitere sind als rollstuhlgerecht eingetragen.',
    action: 'Diese auch anzeigen',
  },
  listedIncluded: {
    message:
      'Orte mit Rollstuhlsymbol sind als zugänglich eingetragen, aber nicht mit deinen Maßen verglichen.',
    action: 'Diese Orte ausblenden',
  },
  parkingProfile: {
    message:
      'Gib an, wie viel Platz du brauchst, um passende Stellplätze zu sehen.',
    action: 'Parkfläche festlegen',
  },
  defaultProfile: {
    message:
      'Die Farben gelten für {{chairWidthCm}} cm Breite und {{maxStepCm}} cm Stufenhöhe. Das sind noch nicht deine Maße.',
    action: 'Meine Maße festlegen',
  },
  location: {
    denied: 'Der Standort ist aus, daher startet die Karte in Brüssel.',
    allow: 'Standort aktivieren',
    blocked: 'Rolvia sieht deinen Standort nicht',
    openSettings: 'Einstellungen',
    unavailable: 'Wir finden deinen Standort nicht',
    unavailableHelp:
      'Prüfe, ob der Standort aktiviert ist, und versuch es erneut.',
  },
  list: {
    title_one: '{{count, number}} Ort im Ausschnitt',
    title_other: '{{count, number}} Orte im Ausschnitt',
    incomplete: 'Einige Orte können fehlen oder veraltet sein.',
    sortTitle: 'Orte sortieren',
    sortLabel: 'Sortierung: {{order}}',
    order: {
      distance: 'Entfernung',
      fit: 'Eignung',
    },
    orderDescription: {
      distance: 'Von dir oder von der Kartenmitte aus',
      fit: 'Erst zugängliche, dann als zugänglich eingetragene',
    },
  },
  categoryFilter: {
    title: 'Kategorien',
    selectAll: 'Alle wählen',
    clear: 'Leeren',
    selectedCount: '{{selectedCount}} von {{totalCount}} gewählt',
    noneSelected: 'Wähle mindestens eine Kategorie, um Orte zu sehen.',
    done: 'Auf der Karte zeigen',
  },
};
