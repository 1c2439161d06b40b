import type {Resources} from '../en';

export const osm: Resources['osm'] = {
  title: 'OpenStreetMap',
  state: {
    unavailable: 'Indisponible',
    not_linked: 'Non associé',
    linked: 'Associé',
    revoked: 'À réassocier',
  },
  signIn: 'Se connecter',
  completing: 'Association de votre compte…',
  offline:
    'Vous êtes hors ligne. Il faut une connexion pour gérer l’association.',
  unavailable: {
    title: 'Association indisponible',
    message:
      'Rolvia n’a pas de lien avec OpenStreetMap pour le moment. Vos mesures restent utiles à tout le monde ici.',
  },
  start: {
    not_linked: {
      title: 'Une mesure, utile aussi dans d’autres apps',
      message:
        'OpenStreetMap est la carte libre du monde qu’utilisent de nombreuses apps d’accessibilité.',
      action: 'Associer mon compte',
      hint: 'Ouvre votre navigateur, où vous pouvez aussi créer un compte.',
    },
    revoked: {
      title: 'L’association ne fonctionne plus',
      message:
        'OpenStreetMap n’autorise plus Rolvia à contribuer sous le nom {{name}}. Vos mesures sont conservées ici.',
      action: 'Réassocier',
      hint: 'Vous pourrez ensuite envoyer ce qui n’est pas passé.',
    },
    failed: 'Votre compte n’a pas été associé',
    denied: 'Vous n’avez pas donné accès à Rolvia : rien n’a été partagé.',
  },
  terms: {
    public: {
      title: 'Public, sous votre nom',
      message:
        'Tout le monde peut voir votre nom OpenStreetMap, ainsi que le lieu et la date de vos mesures.',
    },
    permanent: {
      title: 'Définitif',
      message:
        'Vos modifications y restent, même si vous dissociez le compte ou supprimez une mesure dans Rolvia.',
    },
    optional: {
      title: 'Vous choisissez quoi envoyer',
      message:
        'Seulement les mesures choisies, avec le lieu s’il est nouveau. Jamais les photos, les remarques ni votre profil.',
    },
  },
  linked: {
    title: 'Compte associé : {{name}}',
    message:
      'Quand vous mesurez, activez « Enregistrer aussi sur OpenStreetMap » avant d’enregistrer.',
  },
  unsent: {
    title_one: '{{count, number}} mesure précédente',
    title_other: '{{count, number}} mesures précédentes',
    message: 'Pas encore sur OpenStreetMap',
  },
  push: {
    action: 'Envoyer à OpenStreetMap',
    title_one: 'Envoyer {{count, number}} mesure ?',
    title_other: 'Envoyer {{count, number}} mesures ?',
    message_one:
      'Elle devient une modification publique d’OpenStreetMap par {{name}}, et y reste définitivement.',
    message_other:
      'Elles deviennent des modifications publiques d’OpenStreetMap par {{name}}, et y restent définitivement.',
    confirm: 'Envoyer',
    queued_one: 'Envoi de {{count, number}} mesure',
    queued_other: 'Envoi de {{count, number}} mesures',
    queuedHint: 'Suivez l’envoi dans Mes contributions.',
  },
  unlink: {
    action: 'Dissocier le compte',
    title: 'Dissocier OpenStreetMap ?',
    message:
      'Rolvia n’enverra plus vos mesures, même celles en attente. Ce qui est déjà sur OpenStreetMap y reste.',
    confirm: 'Dissocier',
    done: 'Compte OpenStreetMap dissocié',
  },
  prompt: {
    not_linked: {
      title: 'Associer OpenStreetMap',
      message: 'Aidez aussi les personnes qui utilisent d’autres apps',
    },
    revoked: {
      title: 'Réassocier OpenStreetMap',
      message: 'L’association ne fonctionne plus',
    },
  },
  field: {
    title: 'Enregistrer aussi sur OpenStreetMap',
    hint: 'Public et définitif, sous le nom {{name}}',
    edit: 'Vos modifications peuvent aussi être publiées sur OpenStreetMap, sous le nom {{name}}.',
  },
  sync: {
    state: {
      not_requested:
        'Sur Rolvia uniquement. OpenStreetMap n’était pas associé.',
      declined: 'Vous l’avez enregistrée sur Rolvia uniquement.',
      excluded: 'Reste sur Rolvia',
      pending: 'En route vers OpenStreetMap',
      failed: 'Non envoyé à OpenStreetMap',
    },
    reason: {
      category_unsupported:
        'Nous ne pouvons pas ajouter à OpenStreetMap les mesures de ce type de lieu.',
      position_not_surveyed:
        'Un nouveau lieu ne va sur OpenStreetMap que si vous l’avez ajouté vous-même, sur place, sans déplacer le repère.',
      place_inactive: 'Ce lieu est fermé ou masqué sur la carte.',
      superseded: 'Une mesure plus récente a remplacé celle-ci.',
      measurement_removed: 'La modération a retiré cette mesure.',
      rate_limited: 'OpenStreetMap nous a demandé de patienter.',
      osm_unavailable: 'Nous n’avons pas pu joindre OpenStreetMap.',
      link_revoked: 'L’association ne fonctionne plus.',
      account_restricted:
        'Votre compte OpenStreetMap ne peut rien modifier. Connectez-vous sur leur site pour savoir pourquoi.',
      place_changed: 'Ce lieu a été déplacé ou modifié sur OpenStreetMap.',
      newer_value_in_osm:
        'OpenStreetMap a peut-être une valeur plus récente : nous n’y avons pas touché.',
      possible_duplicate:
        'Ce lieu est peut-être déjà sur OpenStreetMap : nous ne l’avons pas ajouté en double.',
      element_deleted: 'Ce lieu a été retiré d’OpenStreetMap.',
      element_not_found: 'Nous n’avons pas trouvé ce lieu sur OpenStreetMap.',
      rejected: 'OpenStreetMap n’a pas accepté cette modification.',
    },
    retryLabel: 'Réessayer l’envoi à OpenStreetMap : {{name}}',
    linkAgain: 'Réassocier',
    linkAgainLabel: 'Réassocier pour envoyer : {{name}}',
  },
};
