import type {Resources} from '../en';

export const errors: Resources['errors'] = {
  loadFailed: 'Chargement impossible',
  offline: 'Pas de connexion',
  linkFailed: 'Aucune app de ce téléphone ne peut ouvrir ce lien.',
  saveFailed:
    'Impossible d’enregistrer sur votre téléphone. Libérez de l’espace et réessayez.',
  crash: {
    title: 'Un problème est survenu',
    message:
      'Rolvia a dû s’arrêter. Votre profil et vos réglages sont conservés.',
    restart: 'Retour à la carte',
  },
  codes: {
    network_error:
      'Rolvia est injoignable. Vérifiez votre connexion et réessayez.',
    timeout: 'Rolvia a mis trop de temps à répondre. Réessayez.',
    unexpected_error: 'Un problème est survenu. Réessayez.',
    account_suspended: 'La modération a suspendu ce compte.',
    body_too_large: 'Cet envoi est trop volumineux.',
    contribution_deleted:
      'Cette contribution a été supprimée et ne peut plus être envoyée.',
    dependency_failed:
      'Une modification précédente de ce lieu doit d’abord être envoyée.',
    empty_measurement:
      'Cette mesure n’a aucune valeur. Ajoutez-en au moins une.',
    id_conflict:
      'Cette contribution est en conflit avec une autre. Abandonnez-la et ajoutez-la à nouveau.',
    image_too_large: 'Cette photo est trop grande. Essayez-en une autre.',
    invalid_image: 'Ce fichier n’est pas une photo lisible.',
    measurement_removed: 'La modération a retiré cette mesure.',
    not_owner:
      'Seules la personne qui a ajouté ceci et la modération peuvent le modifier.',
    osm_account_restricted:
      'Ce compte OpenStreetMap ne peut rien modifier. Connectez-vous sur leur site pour savoir pourquoi.',
    osm_authorization_invalid: 'Cette tentative a expiré. Recommencez.',
    osm_not_configured:
      'L’association avec OpenStreetMap est indisponible pour le moment.',
    osm_not_linked: 'Associez d’abord votre compte OpenStreetMap.',
    osm_scope_missing:
      'Rolvia doit pouvoir lire votre nom et modifier la carte. Recommencez en laissant toutes les cases cochées.',
    osm_unavailable:
      'OpenStreetMap est injoignable pour le moment. Réessayez plus tard.',
    photo_file_missing:
      'Cette photo n’est plus sur votre téléphone. Ajoutez-la à nouveau.',
    photo_not_found: 'Cette photo a été retirée.',
    place_hidden: 'Ce lieu est masqué sur la carte.',
    report_closed: 'La modération a déjà traité ce signalement.',
    storage_unavailable:
      'Impossible de stocker des photos pour le moment. Réessayez plus tard.',
    user_is_moderator: 'Un compte de modération ne peut pas être suspendu.',
    place_not_found: 'Ce lieu n’est plus sur la carte.',
  },
  statuses: {
    '401': 'Reconnectez-vous.',
    '403': 'Votre compte ne permet pas cette action.',
    '404': 'Ce contenu n’est plus disponible.',
    '413': 'Cet envoi est trop volumineux.',
    '422':
      'Certaines informations ne sont pas valides. Vérifiez-les et réessayez.',
    '429': 'Trop de tentatives. Patientez un peu et réessayez.',
    '500': 'Rolvia rencontre un problème. Réessayez dans un instant.',
  },
};
