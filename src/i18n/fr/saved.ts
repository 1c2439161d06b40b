import type {Resources} from '../en';

export const saved: Resources['saved'] = {
  title: 'Favoris',
  subtitle_one: '{{count, number}} lieu, aussi disponible hors ligne',
  subtitle_other: '{{count, number}} lieux, aussi disponibles hors ligne',
  save: 'Ajouter {{name}} aux favoris',
  remove: 'Retirer {{name}} des favoris',
  savedToast: {
    title: 'Ajouté aux favoris',
    message: 'Le lieu reste disponible hors ligne.',
  },
  removedToast: 'Retiré des favoris',
  undo: 'Annuler',
  closed: 'Fermé définitivement',
  hidden: 'N’est plus sur la carte',
  notLoaded: 'Les détails apparaîtront une fois en ligne',
  offline: 'Vous êtes hors ligne : ces lieux ont peut-être changé.',
  empty: {
    title: 'Pas encore de favoris',
    message:
      'Touchez le signet d’un lieu pour le garder ici, même sans réseau.',
    action: 'Explorer la carte',
  },
};
