import type {Resources} from '../en';

export const account: Resources['account'] = {
  title: 'Compte',
  roles: {
    contributor: 'Membre',
    moderator: 'Équipe de modération',
  },
  signedOut: {
    title: 'Se connecter ou créer un compte',
    hint: 'Pour mesurer des lieux et ajouter des photos',
  },
  expired: {
    title: 'Se reconnecter',
    hint: 'Le compte {{email}} a été déconnecté sur ce téléphone',
    unsent_one: '{{count}} contribution attend d’être envoyée',
    unsent_other: '{{count}} contributions attendent d’être envoyées',
  },
  suspended: {
    title: 'Votre compte est suspendu',
    message:
      'Vous ne pouvez pas contribuer pour le moment. Vous pouvez encore exporter vos données ou supprimer votre compte.',
  },
  profileSync: {
    title: 'Garder mon profil dans mon compte',
    hint: 'Conserve votre façon de vous déplacer et vos dimensions, pour les retrouver sur un nouveau téléphone.',
    confirmTitle: 'Ce sont vos dimensions ?',
    confirmMessage:
      'Vérifiez-les d’abord. Chaque téléphone sur lequel vous vous connectez les utilisera.',
    confirm: 'Confirmer',
    enabled: 'Votre profil est gardé dans votre compte',
    disabled: 'Votre profil est retiré de votre compte',
    disabledHint: 'Il reste sur ce téléphone.',
    restored: 'Profil restauré depuis votre compte',
    restoredValues:
      'Largeur {{chairWidthCm}} cm, marche maximale {{maxStepCm}} cm',
    undo: 'Annuler',
    loadFailed: 'Impossible de charger les réglages du compte',
  },
  passkeys: {
    title: 'Clés d’accès',
    hint: 'Connectez-vous avec votre empreinte, votre visage ou le verrouillage de l’écran.',
    unsupported: 'Ce téléphone ne peut pas créer de clés d’accès.',
    add: 'Ajouter une clé d’accès',
    added: 'Clé d’accès ajoutée',
    createdAt: 'Ajoutée {{date}}',
    lastUsedAt: 'Dernière utilisation {{date}}',
    neverUsed: 'Pas encore utilisée',
    removeLabel: 'Retirer la clé d’accès : {{name}}',
    removeTitle: 'Retirer cette clé d’accès ?',
    removeMessage:
      'Elle ne permettra plus de vous connecter. Votre mot de passe reste valable.',
    remove: 'Retirer',
    removed: 'Clé d’accès retirée',
    loadFailed: 'Impossible de charger vos clés d’accès',
  },
  dataExport: {
    title: 'Exporter mes données',
    hint: 'Votre compte et vos contributions en un fichier',
    pending: 'Préparation de votre fichier…',
    failed: 'Vos données n’ont pas été exportées',
  },
  signOut: {
    title: 'Se déconnecter',
    confirmTitle: 'Vous déconnecter ?',
    confirmMessage_one:
      '{{count}} contribution n’a pas été envoyée. Elle reste sur ce téléphone jusqu’à votre prochaine connexion à ce compte.',
    confirmMessage_other:
      '{{count}} contributions n’ont pas été envoyées. Elles restent sur ce téléphone jusqu’à votre prochaine connexion à ce compte.',
    allSent: 'Tout est maintenant envoyé.',
    confirm: 'Me déconnecter',
    done: 'Déconnexion réussie',
  },
  deletion: {
    title: 'Supprimer mon compte',
    confirmTitle: 'Supprimer votre compte ?',
    confirmMessage:
      'Votre compte, vos clés d’accès, vos photos et vos signalements seront supprimés définitivement. Vos lieux et vos mesures restent sur la carte, de façon anonyme.',
    unsent_one: '{{count}} contribution non envoyée sera aussi supprimée.',
    unsent_other:
      '{{count}} contributions non envoyées seront aussi supprimées.',
    confirm: 'Supprimer le compte',
    done: 'Votre compte est supprimé',
  },
};
