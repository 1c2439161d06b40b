import type {Resources} from '../en';

export const photos: Resources['photos'] = {
  tag: {
    entrance: 'Entrée',
    interior: 'Intérieur',
    toilet: 'Toilettes',
    parking: 'Parking',
  },
  gallery: {
    title: 'Photos',
    add: 'Ajouter des photos',
    emptyTitle: 'Pas encore de photos',
    emptyMessage: 'Une photo de l’entrée aide à se décider avant de partir.',
    photoLabel: '{{tag}}, photo {{position}} sur {{total}}',
  },
  field: {
    camera: 'Prendre une photo',
    library: 'Choisir des photos',
    count: 'Photos : {{selectedCount}} sur {{maxCount}}',
    limitReached: 'C’est le maximum par envoi : {{maxCount}} photos.',
    tagLabel: 'Sujet de la photo {{position}}',
    remove: 'Retirer la photo {{position}}',
    openSettings: 'Ouvrir les réglages',
  },
  failure: {
    cameraDenied: {
      title: 'Rolvia n’a pas accès à l’appareil photo',
      message: 'Vous pouvez choisir des photos dans votre galerie.',
    },
    cameraBlocked: {
      title: 'Rolvia n’a pas accès à l’appareil photo',
      message:
        'Choisissez des photos dans votre galerie, ou autorisez l’appareil photo dans les réglages.',
    },
    pickerFailed: {
      title: 'Ouverture impossible',
      message: 'Réessayez ou utilisez l’autre bouton.',
    },
    unreadable: {
      title: 'Certaines photos n’ont pas été ajoutées',
      message:
        'Un fichier est endommagé ou n’est pas une image. Essayez-en un autre.',
    },
    notStored: {
      title: 'Certaines photos n’ont pas été ajoutées',
      message: 'Libérez de l’espace sur ce téléphone et réessayez.',
    },
  },
  add: {
    title: 'Ajouter des photos',
    guideTitle: 'Montrez l’entrée',
    guide: {
      framing: 'Reculez pour cadrer toute la porte et sa marche.',
      subjects: 'L’intérieur, les toilettes et le parking sont utiles aussi.',
      privacy:
        'Évitez les visages et les plaques d’immatriculation. Nous retirons la position de chaque photo.',
    },
    tagTitle: 'Que montrent vos photos ?',
    submit_one: 'Envoyer {{count}} photo',
    submit_other: 'Envoyer {{count}} photos',
    saveFailed:
      'Impossible d’enregistrer les photos sur ce téléphone. Libérez de l’espace et réessayez.',
  },
  upload: {
    summary_one: 'Photo envoyée : {{uploadedCount}} sur {{count}}',
    summary_other: 'Photos envoyées : {{uploadedCount}} sur {{count}}',
    pendingHelp:
      'Vous pouvez quitter cet écran. Vos photos restent sur ce téléphone jusqu’à leur envoi.',
    completeHelp: 'Merci. Tout le monde peut maintenant les voir.',
    uploaded: 'Envoyée',
    uploading: 'Envoi, {{percent}} %',
    waiting: 'En attente',
    offline: 'En attente de réseau',
    failed: 'Échec de l’envoi',
    progressLabel: 'Envoi de la photo {{position}}',
    retryLabel: 'Réessayer la photo {{position}}',
  },
  viewer: {
    position: '{{position}} sur {{total}}',
    added: 'Ajoutée {{date}}',
    pending: 'Pas encore envoyée',
    previous: 'Photo précédente',
    next: 'Photo suivante',
    report: 'Signaler la photo',
    delete: 'Supprimer la photo',
    unavailable: 'Cette photo n’est plus disponible.',
  },
};
