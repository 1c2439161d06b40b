import type {Resources} from '../en';

export const osm: Resources['osm'] = {
  title: 'OpenStreetMap',
  state: {
    unavailable: 'Nicht verfügbar',
    not_linked: 'Nicht verknüpft',
    linked: 'Verknüpft',
    revoked: 'Neu verknüpfen',
  },
  signIn: 'Anmelden',
  completing: 'Dein Konto wird verknüpft…',
  offline: 'Du bist offline. Geh online, um deine Verknüpfung zu verwalten.',
  unavailable: {
    title: 'Verknüpfen ist nicht verfügbar',
    message:
      'Rolvia ist gerade nicht mit OpenStreetMap verbunden. Deine Messungen helfen hier trotzdem allen.',
  },
  start: {
    not_linked: {
      title: 'Einmal messen, auch in anderen Apps helfen',
      message:
        'OpenStreetMap ist die freie Weltkarte, die viele Apps für Barrierefreiheit nutzen.',
      action: 'Mein Konto verknüpfen',
      hint: 'Öffnet deinen Browser. Dort kannst du auch ein Konto erstellen.',
    },
    revoked: {
      title: 'Deine Verknüpfung funktioniert nicht mehr',
      message:
        'OpenStreetMap lässt Rolvia nichts mehr als {{name}} ändern. Deine Messungen sind hier sicher.',
      action: 'Neu verknüpfen',
      hint: 'Danach kannst du senden, was nicht angekommen ist.',
    },
    failed: 'Dein Konto wurde nicht verknüpft',
    denied: 'Du hast Rolvia keinen Zugriff gegeben. Es wurde nichts geteilt.',
  },
  terms: {
    public: {
      title: 'Öffentlich, unter deinem Namen',
      message:
        'Alle sehen deinen OpenStreetMap-Namen und wo und wann du gemessen hast.',
    },
    permanent: {
      title: 'Dauerhaft',
      message:
        'Deine Änderungen bleiben dort, auch wenn du die Verknüpfung trennst oder eine Messung in Rolvia löschst.',
    },
    optional: {
      title: 'Du wählst, was gesendet wird',
      message:
        'Nur Messungen, die du auswählst, samt Ort, wenn er neu ist. Nie Fotos, Hinweise oder dein Profil.',
    },
  },
  linked: {
    title: 'Verknüpft als {{name}}',
    message:
      'Aktiviere beim Messen „Auch in OpenStreetMap speichern“, bevor du speicherst.',
  },
  unsent: {
    title_one: '{{count, number}} frühere Messung',
    title_other: '{{count, number}} frühere Messungen',
    message: 'Noch nicht in OpenStreetMap',
  },
  push: {
    action: 'An OpenStreetMap senden',
    title_one: '{{count, number}} Messung senden?',
    title_other: '{{count, number}} Messungen senden?',
    message_one:
      'Sie wird zu einer öffentlichen OpenStreetMap-Änderung von {{name}} und bleibt dort dauerhaft.',
    message_other:
      'Sie werden zu öffentlichen OpenStreetMap-Änderungen von {{name}} und bleiben dort dauerhaft.',
    confirm: 'Senden',
    queued_one: '{{count, number}} Messung wird gesendet',
    queued_other: '{{count, number}} Messungen werden gesendet',
    queuedHint: 'Den Stand siehst du unter „Meine Beiträge“.',
  },
  unlink: {
    action: 'Verknüpfung trennen',
    title: 'OpenStreetMap trennen?',
    message:
      'Rolvia sendet deine Messungen nicht mehr, auch keine wartenden. Was schon in OpenStreetMap ist, bleibt dort.',
    confirm: 'Trennen',
    done: 'OpenStreetMap getrennt',
  },
  prompt: {
    not_linked: {
      title: 'OpenStreetMap verknüpfen',
      message: 'Hilf auch Menschen, die andere Apps nutzen',
    },
    revoked: {
      title: 'OpenStreetMap neu verknüpfen',
      message: 'Deine Verknüpfung funktioniert nicht mehr',
    },
  },
  field: {
    title: 'Auch in OpenStreetMap speichern',
    hint: 'Öffentlich und dauerhaft, als {{name}}',
    edit: 'Deine Änderungen können auch an OpenStreetMap gehen, öffentlich, als {{name}}.',
  },
  sync: {
    state: {
      not_requested: 'Nur in Rolvia. OpenStreetMap war nicht verknüpft.',
      declined: 'Du hast das nur in Rolvia gespeichert.',
      excluded: 'Bleibt in Rolvia',
      pending: 'Unterwegs zu OpenStreetMap',
      failed: 'Nicht an OpenStreetMap gesendet',
    },
    reason: {
      category_unsupported:
        'Messungen dieser Art von Ort können wir nicht zu OpenStreetMap hinzufügen.',
      position_not_surveyed:
        'Ein neuer Ort geht nur an OpenStreetMap, wenn du ihn selbst direkt dort hinzugefügt hast, ohne die Nadel zu verschieben.',
      place_inactive:
        'Dieser Ort ist geschlossen oder auf der Karte ausgeblendet.',
      superseded: 'Eine neuere Messung hat diese ersetzt.',
      measurement_removed: 'Die Moderation hat diese Messung entfernt.',
      rate_limited: 'OpenStreetMap hat uns gebeten, etwas zu warten.',
      osm_unavailable: 'Wir konnten OpenStreetMap nicht erreichen.',
      link_revoked: 'Deine Verknüpfung funktioniert nicht mehr.',
      account_restricted:
        'Dein OpenStreetMap-Konto darf nichts ändern. Melde dich auf deren Website an, um den Grund zu sehen.',
      place_changed:
        'Dieser Ort wurde in OpenStreetMap verschoben oder geändert.',
      newer_value_in_osm:
        'OpenStreetMap hat vielleicht einen neueren Wert. Wir haben ihn nicht geändert.',
      possible_duplicate:
        'OpenStreetMap hat diesen Ort vielleicht schon. Wir haben ihn nicht doppelt hinzugefügt.',
      element_deleted: 'Dieser Ort wurde aus OpenStreetMap entfernt.',
      element_not_found:
        'Wir haben diesen Ort in OpenStreetMap nicht gefunden.',
      rejected: 'OpenStreetMap hat diese Änderung nicht angenommen.',
    },
    retryLabel: 'Senden an OpenStreetMap wiederholen: {{name}}',
    linkAgain: 'Neu verknüpfen',
    linkAgainLabel: 'Zum Senden neu verknüpfen: {{name}}',
  },
};
