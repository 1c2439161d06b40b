import type {Resources} from '../en';

export const contributions: Resources['contributions'] = {
  title: 'Mitmachen',
  invitation: {
    title: 'Fehlt ein Ort?',
    message: 'Füge ihn hinzu und miss den Eingang.',
  },
  moderation: {
    title: 'Moderation',
    hint: 'Prüfe, was gemeldet wurde',
  },
  listTitle: 'Meine Beiträge',
  loading: 'Deine Beiträge werden geladen',
  signIn: 'Anmelden',
  signedOut:
    'Melde dich an, um Orte hinzuzufügen, Türen zu messen und deine Beiträge zu verfolgen.',
  sessionExpired: {
    title: 'Du wurdest abgemeldet',
    message:
      'Diese Beiträge bleiben auf dem Handy. Melde dich erneut an, um sie zu senden.',
  },
  empty: {
    all: 'Was du hinzufügst oder misst, erscheint hier.',
    place: 'Du hast noch keinen Ort hinzugefügt.',
    measurement: 'Du hast noch keinen Ort gemessen.',
    photo: 'Du hast noch kein Foto hinzugefügt.',
    report: 'Du hast noch nichts gemeldet.',
    action: 'Ort auf der Karte suchen',
  },
  offline: 'Du bist offline. Frühere Beiträge können hier fehlen.',
  loadFailed: 'Einige Beiträge wurden nicht geladen',
  showMore: 'Mehr anzeigen',
  filterLabel: 'Art des Beitrags',
  filters: {
    all: 'Alle',
    place: 'Orte',
    measurement: 'Messungen',
    photo: 'Fotos',
    report: 'Meldungen',
  },
  filterWithCount: '{{label}} {{total, number}}',
  summary: {
    newPlace: 'Neuer Ort',
    editedPlace: 'Änderung an einem Ort',
    measurement: 'Messung',
    photo: 'Foto',
    report: 'Meldung',
    reportWithReason: 'Meldung: {{reason}}',
    photoByTag: {
      entrance: 'Foto vom Eingang',
      interior: 'Foto vom Innenraum',
      toilet: 'Foto der Toilette',
      parking: 'Foto vom Parkplatz',
    },
    door: 'Tür {{value}} cm',
    passage: 'Durchgang {{value}} cm',
    step: 'Stufe {{value}} cm',
    noStep: 'keine Stufe',
    ramp: 'Rampe',
    toilet: 'Toilette',
    bayWidth: '{{value}} cm breit',
    bayLength: '{{value}} cm lang',
  },
  status: {
    active: 'Veröffentlicht',
    synced: 'Veröffentlicht, auch in OpenStreetMap',
    hidden: 'Auf der Karte ausgeblendet',
    closed: 'Als geschlossen markiert',
    removed: 'Von der Moderation entfernt',
    open: 'Bei der Moderation',
    resolved: 'Erledigt, danke',
    rejected: 'Geprüft, nichts geändert',
    sending: 'Wird gesendet',
    deleting: 'Wartet auf das Löschen',
    retrying: 'Wir versuchen es gleich erneut',
    offline: 'Wartet auf Verbindung',
    signedOut: 'Wartet auf deine Anmeldung',
    failed: 'Nicht gesendet',
  },
  actions: {
    hint: 'Zeigt, was du damit tun kannst',
    view: 'Ort ansehen',
    edit: 'Bearbeiten',
    retag: 'Motiv ändern',
    pushToOsm: 'An OpenStreetMap senden',
    delete: 'Löschen',
    discard: 'Verwerfen',
    retryLabel: 'Wiederholen: {{name}}',
    discardLabel: 'Verwerfen: {{name}}',
  },
  retagTitle: 'Was zeigt dieses Foto?',
  retagged: 'Foto aktualisiert',
  discard: {
    title: 'Diesen Beitrag verwerfen?',
    record: 'Er wurde nicht gesendet und geht verloren.',
    place:
      'Dieser Ort wurde nicht gesendet. Er geht mit seinen Messungen und Fotos verloren.',
    change:
      'Deine Änderung geht verloren. Was veröffentlicht ist, bleibt unverändert.',
  },
  deletion: {
    place: {
      title: 'Diesen Ort löschen?',
      message:
        'Er verschwindet mit seinen Messungen und Fotos für alle von der Karte.',
      done: 'Ort gelöscht',
    },
    measurement: {
      title: 'Diese Messung löschen?',
      message:
        'Der Ort erhält wieder seine früheren Werte oder gilt als unbekannt.',
      done: 'Messung gelöscht',
    },
    photo: {
      title: 'Dieses Foto löschen?',
      message:
        'Es wird für alle entfernt. Das lässt sich nicht rückgängig machen.',
      done: 'Foto gelöscht',
    },
    report: {
      title: 'Diese Meldung löschen?',
      message: 'Die Moderation sieht sie dann nicht mehr.',
      done: 'Meldung gelöscht',
    },
  },
};
