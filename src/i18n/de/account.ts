import type {Resources} from '../en';

export const account: Resources['account'] = {
  title: 'Konto',
  roles: {
    contributor: 'Mitglied',
    moderator: 'Moderationsteam',
  },
  signedOut: {
    title: 'Anmelden oder Konto erstellen',
    hint: 'Um Orte zu messen und Fotos hinzuzufügen',
  },
  expired: {
    title: 'Erneut anmelden',
    hint: '{{email}} wurde auf diesem Handy abgemeldet',
    unsent_one: '{{count}} Beitrag wartet auf das Senden',
    unsent_other: '{{count}} Beiträge warten auf das Senden',
  },
  suspended: {
    title: 'Dein Konto ist gesperrt',
    message:
      'Du kannst vorerst nichts beitragen. Du kannst weiterhin deine Daten exportieren oder dein Konto löschen.',
  },
  profileSync: {
    title: 'Mein Profil im Konto speichern',
    hint: 'Speichert deine Maße und wie du unterwegs bist, um beides auf einem neuen Handy wiederherzustellen.',
    confirmTitle: 'Sind das deine Maße?',
    confirmMessage:
      'Prüfe sie zuerst. Jedes Handy, auf dem du dich anmeldest, verwendet sie.',
    confirm: 'Bestätigen',
    enabled: 'Dein Profil ist in deinem Konto gespeichert',
    disabled: 'Dein Profil ist aus deinem Konto entfernt',
    disabledHint: 'Es bleibt auf diesem Handy.',
    restored: 'Profil aus deinem Konto wiederhergestellt',
    restoredValues:
      'Breite {{chairWidthCm}} cm, höchste Stufe {{maxStepCm}} cm',
    undo: 'Rückgängig',
    loadFailed: 'Deine Kontoeinstellungen wurden nicht geladen',
  },
  passkeys: {
    title: 'Passkeys',
    hint: 'Melde dich mit Fingerabdruck, Gesicht oder Displaysperre an.',
    unsupported: 'Dieses Handy kann keine Passkeys erstellen.',
    add: 'Passkey hinzufügen',
    added: 'Passkey hinzugefügt',
    createdAt: 'Hinzugefügt {{date}}',
    lastUsedAt: 'Zuletzt {{date}} verwendet',
    neverUsed: 'Noch nicht verwendet',
    removeLabel: 'Passkey entfernen: {{name}}',
    removeTitle: 'Diesen Passkey entfernen?',
    removeMessage:
      'Du kannst dich damit nicht mehr anmelden. Dein Passwort gilt weiterhin.',
    remove: 'Entfernen',
    removed: 'Passkey entfernt',
    loadFailed: 'Deine Passkeys wurden nicht geladen',
  },
  dataExport: {
    title: 'Meine Daten exportieren',
    hint: 'Dein Konto und deine Beiträge in einer Datei',
    pending: 'Deine Datei wird vorbereitet…',
    failed: 'Deine Daten wurden nicht exportiert',
  },
  signOut: {
    title: 'Abmelden',
    confirmTitle: 'Abmelden?',
    confirmMessage_one:
      '{{count}} Beitrag wurde nicht gesendet. Er bleibt auf diesem Handy, bis du dich wieder mit diesem Konto anmeldest.',
    confirmMessage_other:
      '{{count}} Beiträge wurden nicht gesendet. Sie bleiben auf diesem Handy, bis du dich wieder mit diesem Konto anmeldest.',
    allSent: 'Jetzt ist alles gesendet.',
    confirm: 'Jetzt abmelden',
    done: 'Du bist abgemeldet',
  },
  deletion: {
    title: 'Mein Konto löschen',
    confirmTitle: 'Dein Konto löschen?',
    confirmMessage:
      'Dein Konto, deine Passkeys, Fotos und Meldungen werden endgültig gelöscht. Deine Orte und Messungen bleiben anonym auf der Karte.',
    unsent_one: 'Auch {{count}} nicht gesendeter Beitrag wird gelöscht.',
    unsent_other: 'Auch {{count}} nicht gesendete Beiträge werden gelöscht.',
    confirm: 'Konto löschen',
    done: 'Dein Konto ist gelöscht',
  },
};
