import type {Resources} from '../en';

export const search: Resources['search'] = {
  placeholder: 'Lieu ou adresse',
  shortPlaceholder: 'Chercher',
  label: 'Chercher : lieu ou adresse',
  clearText: 'Effacer la recherche',
  loading: 'Recherche en cours',
  resultCount_one: '{{count, number}} résultat',
  resultCount_other: '{{count, number}} résultats',
  resultType: {
    address: 'Adresse',
    postal_code: 'Code postal',
  },
  failed: 'La recherche a échoué',
  fromCache: {
    title: 'Rolvia est injoignable',
    message: 'Ces résultats viennent des lieux enregistrés sur ce téléphone.',
  },
  empty: {
    title: 'Aucun résultat pour « {{text}} »',
    message:
      'Vérifiez l’orthographe, ou essayez une rue, un code postal ou un type de lieu.',
    action: 'Nouvelle recherche',
  },
  recent: {
    title: 'Recherches récentes',
    clear: 'Effacer',
    clearLabel: 'Effacer les recherches récentes',
  },
  suggestionsTitle: 'Trouver à proximité',
};
