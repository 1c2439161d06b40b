import type {Resources} from '../en';

export const errors: Resources['errors'] = {
  loadFailed: 'Laden fehlgeschlagen',
  offline: 'Keine Verbindung',
  linkFailed: 'Keine App auf diesem Handy kann den Link öffnen.',
  saveFailed:
    'Das ließ sich nicht auf deinem Handy speichern. Gib Speicher frei und versuch es erneut.',
  crash: {
    title: 'Etwas ist schiefgelaufen',
    message:
      'Rolvia musste anhalten. Dein Profil und deine Einstellungen sind noch gespeichert.',
    restart: 'Zurück zur Karte',
  },
  codes: {
    network_error:
      'Wir erreichen Rolvia nicht. Prüfe deine Verbindung und versuch es erneut.',
    timeout: 'Rolvia hat nicht rechtzeitig geantwortet. Versuch es erneut.',
    unexpected_error: 'Etwas ist schiefgelaufen. Versuch es erneut.',
    account_suspended: 'Die Moderation hat dieses Konto gesperrt.',
    body_too_large: 'Das ist zu groß zum Senden.',
    contribution_deleted:
      'Das wurde bereits gelöscht und kann nicht erneut gesendet werden.',
    dependency_failed:
      'Eine frühere Änderung an diesem Ort muss zuerst gesendet werden.',
    empty_measurement:
      'Diese Messung hat keine Werte. Gib mindestens einen ein.',
    id_conflict:
      'Dieser Beitrag kollidiert mit einem anderen. Verwirf ihn und füge ihn neu hinzu.',
    image_too_large: 'Dieses Foto ist zu groß. Versuch ein anderes.',
    invalid_image: 'Diese Datei ist kein Foto, das wir lesen können.',
    measurement_removed: 'Die Moderation hat diese Messung entfernt.',
    not_owner:
      'Das kann nur die Moderation ändern oder die Person, die es hinzugefügt hat.',
    osm_account_restricted:
      'Dieses OpenStreetMap-Konto darf nichts ändern. Melde dich auf deren Website an, um den Grund zu sehen.',
    osm_authorization_invalid:
      'Der Versuch ist abgelaufen. Fang noch einmal an.',
    osm_not_configured:
      'Das Verknüpfen mit OpenStreetMap ist gerade nicht verfügbar.',
    osm_not_linked: 'Verknüpfe zuerst dein OpenStreetMap-Konto.',
    osm_scope_missing:
      'Rolvia muss deinen Namen lesen und die Karte bearbeiten dürfen. Fang noch einmal an und lass alle Häkchen gesetzt.',
    osm_unavailable:
      'Wir erreichen OpenStreetMap gerade nicht. Versuch es später erneut.',
    photo_file_missing:
      'Dieses Foto ist nicht mehr auf deinem Handy. Füge es erneut hinzu.',
    photo_not_found: 'Dieses Foto wurde entfernt.',
    place_hidden: 'Dieser Ort ist auf der Karte ausgeblendet.',
    report_closed: 'Die Moderation hat diese Meldung schon bearbeitet.',
    storage_unavailable:
      'Wir können gerade keine Fotos speichern. Versuch es später erneut.',
    user_is_moderator: 'Ein Konto der Moderation kann nicht gesperrt werden.',
    place_not_found: 'Dieser Ort ist nicht mehr auf der Karte.',
  },
  statuses: {
    '401': 'Melde dich erneut an.',
    '403': 'Dein Konto ist dazu nicht berechtigt.',
    '404': 'Das ist nicht mehr verfügbar.',
    '413': 'Das ist zu groß zum Senden.',
    '422': 'Einige Angaben sind ungültig. Prüfe sie und versuch es erneut.',
    '429': 'Zu viele Versuche. Warte kurz und versuch es erneut.',
    '500': 'Rolvia hat gerade eine Störung. Versuch es gleich erneut.',
  },
};
