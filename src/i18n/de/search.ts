import type {Resources} from '../en';

export const search: Resources['search'] = {
  placeholder: 'Ort oder Adresse',
  shortPlaceholder: 'Suchen',
  label: 'Ort oder Adresse suchen',
  clearText: 'Suche leeren',
  loading: 'Suche läuft',
  resultCount_one: '{{count, number}} Ergebnis',
  resultCount_other: '{{count, number}} Ergebnisse',
  resultType: {
    address: 'Adresse',
    postal_code: 'Postleitzahl',
  },
  failed: 'Die Suche hat nicht geklappt',
  fromCache: {
    title: 'Wir erreichen Rolvia nicht',
    message: 'Diese Ergebnisse stammen aus den Orten auf diesem Handy.',
  },
  empty: {
    title: 'Nichts gefunden für „{{text}}“',
    message:
      'Prüfe die Schreibweise oder versuch es mit einer Straße, Postleitzahl oder Kategorie.',
    action: 'Neue Suche',
  },
  recent: {
    title: 'Zuletzt gesucht',
    clear: 'Löschen',
    clearLabel: 'Letzte Suchen löschen',
  },
  suggestionsTitle: 'In der Nähe finden',
};
