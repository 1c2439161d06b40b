import type {Resources} from '../en';

export const report: Resources['report'] = {
  title: 'Problem melden',
  editTitle: 'Meldung bearbeiten',
  question: 'Was stimmt nicht?',
  photoQuestion: 'Welches Foto?',
  reportedPhoto: 'Das Foto, das du meldest',
  reason: {
    closed: {
      label: 'Geschlossen',
      description: 'Dauerhaft geschlossen oder nicht mehr da',
    },
    wrong_measurement: {
      label: 'Falsche Messung',
      description: 'Tür, Stufe, Toilette oder Stellplatz ist anders',
    },
    wrong_location: {
      label: 'Falsche Lage',
      description: 'Markierung oder Adresse stimmt nicht',
    },
    inappropriate_photo: {
      label: 'Unpassendes Foto',
      description: 'Anstößig, privat oder von einem anderen Ort',
    },
    other: {
      label: 'Sonstiges',
      description: 'Beschreib es im Hinweis',
    },
  },
  note: {
    label: 'Hinweis (optional)',
    hint: 'Das liest nur die Moderation. {{length}} von {{maxLength}} Zeichen.',
  },
  error: {
    reason: 'Wähle, was nicht stimmt.',
    photo: 'Wähle das Foto.',
    note: 'Kürze den Hinweis auf {{maxLength}} Zeichen. Er hat {{length}}.',
    notSaved:
      'Deine Meldung ließ sich nicht auf diesem Handy speichern. Versuch es erneut.',
  },
  submit: 'Meldung senden',
  save: 'Änderungen speichern',
  result: {
    sent: {
      title: 'Meldung gesendet',
      message:
        'Danke. Die Moderation prüft sie. Unter „Meine Beiträge“ siehst du den Stand.',
    },
    pending: {
      title: 'Meldung gespeichert',
      message: 'Danke. Sie wird gesendet, sobald Rolvia erreichbar ist.',
    },
    failed: {
      title: 'Meldung nicht gesendet',
      message:
        'Sie bleibt unter „Meine Beiträge“. Dort kannst du es erneut versuchen.',
    },
  },
};
