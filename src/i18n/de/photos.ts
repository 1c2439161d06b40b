import type {Resources} from '../en';

export const photos: Resources['photos'] = {
  tag: {
    entrance: 'Eingang',
    interior: 'Innen',
    toilet: 'Toilette',
    parking: 'Parkplatz',
  },
  gallery: {
    title: 'Fotos',
    add: 'Fotos hinzufügen',
    emptyTitle: 'Noch keine Fotos',
    emptyMessage:
      'Ein Foto vom Eingang hilft anderen, schon zu Hause zu entscheiden.',
    photoLabel: '{{tag}}, Foto {{position}} von {{total}}',
  },
  field: {
    camera: 'Foto machen',
    library: 'Fotos wählen',
    count: '{{selectedCount}} von {{maxCount}} Fotos',
    limitReached: 'Mehr geht nicht auf einmal: {{maxCount}} Fotos.',
    tagLabel: 'Was Foto {{position}} zeigt',
    remove: 'Foto {{position}} entfernen',
    openSettings: 'Einstellungen öffnen',
  },
  failure: {
    cameraDenied: {
      title: 'Rolvia kann die Kamera nicht verwenden',
      message: 'Du kannst stattdessen Fotos aus deiner Galerie wählen.',
    },
    cameraBlocked: {
      title: 'Rolvia kann die Kamera nicht verwenden',
      message:
        'Wähle Fotos aus deiner Galerie oder erlaube die Kamera in den Einstellungen.',
    },
    pickerFailed: {
      title: 'Öffnen fehlgeschlagen',
      message: 'Versuch es erneut oder nimm die andere Schaltfläche.',
    },
    unreadable: {
      title: 'Nicht alle Fotos wurden hinzugefügt',
      message: 'Eine Datei war beschädigt oder kein Bild. Versuch eine andere.',
    },
    notStored: {
      title: 'Nicht alle Fotos wurden hinzugefügt',
      message: 'Gib Speicher auf diesem Handy frei und versuch es erneut.',
    },
  },
  add: {
    title: 'Fotos hinzufügen',
    guideTitle: 'Zeig den Eingang',
    guide: {
      framing: 'Halte Abstand, damit die ganze Tür samt Stufe im Bild ist.',
      subjects: 'Auch Innenraum, Toilette und Parkplatz helfen weiter.',
      privacy:
        'Vermeide Gesichter und Kennzeichen. Wir entfernen den Standort aus jedem Foto.',
    },
    tagTitle: 'Was zeigen deine Fotos?',
    submit_one: '{{count}} Foto hochladen',
    submit_other: '{{count}} Fotos hochladen',
    saveFailed:
      'Die Fotos ließen sich nicht auf diesem Handy speichern. Gib Speicher frei und versuch es erneut.',
  },
  upload: {
    summary_one: '{{uploadedCount}} von {{count}} Foto hochgeladen',
    summary_other: '{{uploadedCount}} von {{count}} Fotos hochgeladen',
    pendingHelp:
      'Du kannst diese Seite verlassen. Deine Fotos bleiben auf dem Handy, bis sie gesendet sind.',
    completeHelp: 'Danke. Jetzt können alle sie sehen.',
    uploaded: 'Hochgeladen',
    uploading: 'Lädt hoch, {{percent}} %',
    waiting: 'Wartet',
    offline: 'Wartet auf Verbindung',
    failed: 'Nicht hochgeladen',
    progressLabel: 'Hochladen von Foto {{position}}',
    retryLabel: 'Wiederholen: Foto {{position}}',
  },
  viewer: {
    position: '{{position}} von {{total}}',
    added: 'Hinzugefügt {{date}}',
    pending: 'Noch nicht hochgeladen',
    previous: 'Vorheriges Foto',
    next: 'Nächstes Foto',
    report: 'Foto melden',
    delete: 'Foto löschen',
    unavailable: 'Dieses Foto ist nicht mehr verfügbar.',
  },
};
