import type {Resources} from '../en';

export const map: Resources['map'] = {
  label: 'Carte',
  attribution: '© OpenStreetMap et ses contributeurs',
  shortAttribution: '© OpenStreetMap',
  unavailable:
    'La carte n’est pas disponible dans cette version de l’app. La recherche et la liste fonctionnent.',
  loading: 'Chargement des lieux',
  truncated: 'Zoomez pour voir tous les lieux',
  profile: {
    summary: '{{chairWidthCm}} cm · {{maxStepCm}} cm',
    label:
      '{{chairWidthCm}} cm · {{maxStepCm}} cm, votre largeur et votre marche maximale. Ouvre votre profil',
  },
  chips: {
    allCategories: 'Tout',
    allCategoriesLabel: 'Tout est affiché. Modifier le filtre des catégories',
    someCategories: '{{selectedCount}} sur {{totalCount}}',
    someCategoriesLabel:
      'Catégories : {{selectedCount}} sur {{totalCount}}. Modifier le filtre',
    oneCategoryLabel: '{{category}} uniquement. Modifier le filtre',
    onlyAccessible: 'Accessibles',
    parking: 'Parking',
  },
  controls: {
    locate: 'Afficher ma position',
    zoomIn: 'Zoom avant',
    zoomOut: 'Zoom arrière',
    list: 'Liste',
    listWithCount_one: 'Liste · {{count, number}} accessible',
    listWithCount_other: 'Liste · {{count, number}} accessibles',
    map: 'Voir la carte',
  },
  markers: {
    cluster_one: '{{count, number}} lieu',
    cluster_other: '{{count, number}} lieux',
    accessibleCount_one: '{{count, number}} accessible pour vous',
    accessibleCount_other: '{{count, number}} accessibles pour vous',
    address: 'L’adresse recherchée',
  },
  clusterSheetTitle_one: '{{count, number}} lieu ici',
  clusterSheetTitle_other: '{{count, number}} lieux ici',
  offline: {
    title: 'Vous êtes hors ligne',
    withoutPlaces: 'Les lieux apparaîtront au retour de la connexion',
  },
  cacheAge: 'Lieux enregistrés {{time}}',
  refreshing: 'Mise à jour des lieux enregistrés {{time}}',
  refreshFailed: 'Impossible d’actualiser les lieux',
  loadFailed: 'Impossible de charger les lieux',
  notCovered: {
    title: 'Zone pas encore couverte — ajoutez des lieux',
    message: 'Rolvia ne connaît aucun lieu à moins de 5 km d’ici.',
    action: 'Ajouter le premier lieu',
  },
  noMatches: {
    title: 'Aucun lieu pour vos filtres',
    message: 'Déplacez la carte ou affichez d’autres types de lieux.',
    action: 'Effacer les filtres',
  },
  noPlaces: {
    title: 'Aucun lieu dans cette zone',
    message: 'Il y en a peut-être un peu plus loin.',
  },
  listedOffer: {
    message_one:
      'Peu de lieux sont mesurés ici. {{count, number}} autre est indiqué accessible en fauteuil roulant.',
    message_other:
      'Peu de lieux sont mesurés ici. {{count, number}} autres sont indiqués accessibles en fauteuil roulant.',
    action: 'Les afficher aussi',
  },
  listedIncluded: {
    message:
      'Les lieux marqués d’un fauteuil sont indiqués accessibles, mais pas comparés à vos dimensions.',
    action: 'Masquer ces lieux',
  },
  parkingProfile: {
    message:
      'Indiquez l’espace qu’il vous faut pour voir les places qui conviennent.',
    action: 'Indiquer mon espace',
  },
  defaultProfile: {
    message:
      'Les couleurs valent pour une largeur de {{chairWidthCm}} cm et une marche de {{maxStepCm}} cm. Ce ne sont pas encore vos dimensions.',
    action: 'Indiquer mes dimensions',
  },
  location: {
    denied: 'Sans localisation, la carte s’ouvre sur Bruxelles.',
    allow: 'Activer la localisation',
    blocked: 'Rolvia n’a pas accès à votre position',
    openSettings: 'Réglages',
    unavailable: 'Votre position est introuvable',
    unavailableHelp:
      'Vérifiez que la localisation est activée, puis réessayez.',
  },
  list: {
    title_one: '{{count, number}} lieu dans la zone',
    title_other: '{{count, number}} lieux dans la zone',
    incomplete: 'Certains lieux peuvent manquer ou ne plus être à jour.',
    sortTitle: 'Trier les lieux',
    sortLabel: 'Tri : {{order}}',
    order: {
      distance: 'Distance',
      fit: 'Accessibilité',
    },
    orderDescription: {
      distance: 'Depuis votre position ou le centre de la carte',
      fit: 'D’abord les lieux accessibles, puis ceux indiqués accessibles',
    },
  },
  categoryFilter: {
    title: 'Catégories',
    selectAll: 'Tout cocher',
    clear: 'Effacer',
    selectedCount: 'Sélection : {{selectedCount}} sur {{totalCount}}',
    noneSelected: 'Choisissez au moins une catégorie pour voir des lieux.',
    done: 'Voir sur la carte',
  },
};
