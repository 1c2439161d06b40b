import type {Resources} from '../en';

export const measure: Resources['measure'] = {
  action: {
    measure: 'Messen',
    measureIt: 'Jetzt messen',
    edit: 'Antworten ändern',
    next: 'Weiter',
    previous: 'Vorheriger Schritt',
    save: 'Speichern',
    saveMeasurement: 'Messung speichern',
    saveChanges: 'Änderungen speichern',
  },
  progress: {
    position: '{{position}} von {{total}}',
    label: 'Frage {{position}} von {{total}}',
    review: 'Übersicht',
  },
  question: {
    door: {
      title: 'Wie breit ist die Tür?',
      instruction:
        'Öffne sie ganz. Miss die engste Stelle, vom Türblatt bis zum Rahmen.',
      tip: 'Doppeltür? Miss den Flügel, der normalerweise aufgeht. Drehtür? Miss die Tür daneben.',
      label: 'Türbreite',
    },
    passage: {
      title: 'Wie breit ist der Zugang?',
      instruction:
        'Miss die engste Stelle, die du auf dem Weg dorthin passieren musst.',
      tip: 'Nach allen Seiten offen? Gib {{max}} ein.',
      label: 'Durchgangsbreite',
    },
    obstacle: {
      title: 'Wie viel Platz bleibt?',
      instruction:
        'Miss die engste Stelle auf dem leichtesten Weg durch das Hindernis oder daran vorbei.',
      tip: 'Prüfe bei versetzten Sperren auch den Abstand dazwischen.',
      label: 'Durchgangsbreite',
    },
    step: {
      title: 'Wie hoch ist die Stufe?',
      instruction: 'Miss vom Gehweg bis zum Boden innen, alle Stufen zusammen.',
      tip: 'Keine Stufe? Gib 0 ein. Höher als {{max}} cm? Gib {{max}} ein.',
      label: 'Stufenhöhe',
    },
    highestStep: {
      title: 'Wie hoch ist die höchste Stufe?',
      instruction:
        'Miss die höchste Stufe oder Bordsteinkante, die du nicht umgehen kannst.',
      tip: 'Keine Stufe? Gib 0 ein. Höher als {{max}} cm? Gib {{max}} ein.',
      label: 'Stufenhöhe',
    },
    ramp: {
      title: 'Gibt es eine feste Rampe?',
      instruction:
        'Sie zählt, wenn sie immer da ist und die ganze Höhe überbrückt.',
      tip: 'Eine mobile Rampe wird anderen angezeigt, macht eine hohe Stufe aber nicht zugänglich.',
      label: 'Rampe',
    },
    toilet: {
      title: 'Gibt es eine barrierefreie Toilette?',
      instruction:
        'Mit Haltegriffen, Platz für einen Rollstuhl daneben und ohne Stufen auf dem Weg.',
      tip: 'Nicht selbst gesehen? Lass diese Frage aus.',
      label: 'Barrierefreie Toilette',
    },
    toiletDoor: {
      title: 'Wie breit ist die Toilettentür?',
      instruction:
        'Öffne sie ganz. Miss die engste Stelle, vom Türblatt bis zum Rahmen.',
      tip: 'Mehrere Türen auf dem Weg? Miss die schmalste.',
      label: 'Breite der Toilettentür',
    },
    bayWidth: {
      title: 'Wie breit ist der Stellplatz?',
      instruction:
        'Miss von Linie zu Linie, samt markierter Fläche zum Aussteigen.',
      tip: 'Gib Zentimeter ein: 3,5 m sind 350. Achte auf den Verkehr.',
      label: 'Stellplatzbreite',
    },
    bayLength: {
      title: 'Wie lang ist der Stellplatz?',
      instruction:
        'Miss von der vorderen Linie oder vom Bordstein bis zur hinteren Linie.',
      tip: 'Gib Zentimeter ein: 6 m sind 600. Achte auf den Verkehr.',
      label: 'Stellplatzlänge',
    },
  },
  illustration: {
    clearOpening: 'Lichte Breite',
    narrowestGap: 'Engste Stelle',
    totalRise: 'Gesamthöhe',
    highestStep: 'Höchste Stufe',
    wholeRise: 'Über die ganze Höhe',
    grabRails: 'Haltegriffe',
    freeSpace: 'Freie Fläche',
    width: 'Ganze Breite',
    length: 'Ganze Länge',
  },
  length: {
    widthError: 'Gib eine Breite zwischen {{min}} und {{max}} cm ein.',
    heightError: 'Gib eine Höhe zwischen {{min}} und {{max}} cm ein.',
    lengthError: 'Gib eine Länge zwischen {{min}} und {{max}} cm ein.',
    rounded: 'Zur Sicherheit auf {{value}} cm gerundet.',
  },
  known: {
    title: 'Zuvor gemessen',
    confirm: 'Stimmt noch',
  },
  review: {
    title: 'Prüfen und speichern',
    editTitle: 'Bearbeite deine Messung',
    instruction: 'Tippe auf eine Antwort, um sie zu ändern.',
    skipped: 'Ausgelassen',
    invalid: 'Wert prüfen',
    empty: 'Beantworte zum Speichern mindestens eine Frage.',
    noteOnly:
      'Ein Hinweis allein lässt sich nicht speichern. Beantworte mindestens eine Frage.',
    droppedTitle_one: 'Speichern entfernt diesen Wert von der Karte',
    droppedTitle_other: 'Speichern entfernt diese Werte von der Karte',
    droppedMessage:
      'Deine Messung ersetzt die frühere. Bestätige, was bleiben soll.',
  },
  note: {
    label: 'Hinweis zum Eingang',
    placeholder: 'Zum Beispiel: Seitentür im Hof',
    hint: 'Optional und für alle sichtbar. {{length}} von {{max}} Zeichen.',
  },
  draftRestored: 'Was du {{time}} eingegeben hast, ist noch da',
  draftRebased:
    'Jemand hat diesen Ort inzwischen gemessen. Prüfe diesen Teil noch einmal',
  leave: {
    message:
      'Deine Antworten sind noch nicht auf der Karte. Du kannst sie auf diesem Handy behalten und später weitermachen.',
    later: 'Später fortsetzen',
    stay: 'Weiter messen',
  },
  success: {
    title: 'Messung gespeichert',
    editTitle: 'Änderungen gespeichert',
    thanks:
      'Danke. Jetzt wissen andere schon vor dem Besuch mehr über {{name}}.',
    thanksUnnamed:
      'Danke. Jetzt wissen andere schon vor dem Besuch mehr über diesen Ort.',
    published: 'Für alle veröffentlicht',
    sending: 'Wird gesendet',
    offline: 'Bleibt auf deinem Handy, bis du wieder online bist',
    signInNeeded: 'Bleibt auf deinem Handy, bis du dich erneut anmeldest',
    failed: 'Nicht gesendet. Versuch es unter „Meine Beiträge“ erneut.',
  },
};
