import type {Resources} from '../en';

export const saved: Resources['saved'] = {
  title: 'Favoriten',
  subtitle_one: '{{count, number}} Ort, auch offline verfügbar',
  subtitle_other: '{{count, number}} Orte, auch offline verfügbar',
  save: '{{name}} zu Favoriten hinzufügen',
  remove: '{{name}} aus Favoriten entfernen',
  savedToast: {
    title: 'Zu Favoriten hinzugefügt',
    message: 'Der Ort bleibt offline verfügbar.',
  },
  removedToast: 'Aus Favoriten entfernt',
  undo: 'Rückgängig',
  closed: 'Dauerhaft geschlossen',
  hidden: 'Nicht mehr auf der Karte',
  notLoaded: 'Details erscheinen, sobald du online bist',
  offline: 'Du bist offline. Diese Orte können sich geändert haben.',
  empty: {
    title: 'Noch keine Favoriten',
    message:
      'Tippe bei einem Ort auf das Lesezeichen, um ihn hier zu behalten, auch ohne Empfang.',
    action: 'Karte erkunden',
  },
};
