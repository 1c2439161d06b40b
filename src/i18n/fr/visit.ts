import type {Resources} from '../en';

export const visit: Resources['visit'] = {
  title: 'Toute votre visite',
  away: 'à {{distance}}',
  checking: 'Vérification…',
  unchecked: 'Vérification impossible pour le moment',
  measureLabel: 'Mesurer : {{name}}',
  origin: {
    label: 'Zone de recherche',
    user: 'Près de moi',
    map: 'Centre de la carte',
  },
  list: {
    offline:
      'Vous êtes hors ligne. Cette liste montre ce qui est enregistré sur votre téléphone et peut être incomplète.',
    incomplete: 'Tout n’a pas pu être chargé : la liste peut être incomplète.',
  },
  stop: {
    title: 'Arrêt le plus proche',
    selectedTitle: 'Votre arrêt',
    change: 'Choisir un autre arrêt',
    question: 'Où descendez-vous ?',
    none: 'Aucun arrêt sur la carte à moins de {{distance}}',
  },
  route: {
    fromBay: 'Depuis le parking',
    fromStop: 'Depuis l’arrêt',
    unchecked: 'Itinéraire non vérifié',
  },
  entrance: {
    spare: '{{spareCm}} cm de marge',
    tooNarrow: 'Trop étroit : {{doorWidthCm}} cm',
    stepTooHigh: 'La marche de {{stepHeightCm}} cm est trop haute',
    stepUnmeasured: 'La marche reste à mesurer',
    widthUnmeasured: 'La largeur reste à mesurer',
    unmeasured: 'Reste à mesurer',
    sourcesDisagree: 'À mesurer à nouveau',
  },
  parking: {
    rowTitle: 'Parking',
    title: 'Parking à proximité',
    count_one: '{{count}} endroit où se garer près de « {{name}} »',
    count_other: '{{count}} endroits où se garer près de « {{name}} »',
    order:
      'D’abord ce qui convient le mieux, puis le trajet le plus court jusqu’à la porte. La plupart des pentes ne sont pas vérifiées.',
    bayName: 'Place PMR',
    garageName: 'Parking couvert',
    baySize: 'Place {{bayWidthCm}} × {{bayLengthCm}} cm',
    sizeUnmeasured: 'Pas encore mesurée',
    heightUnknown: 'Hauteur maximale inconnue',
    straightDistance: '{{distance}} à vol d’oiseau',
    routeLength: '{{distance}} jusqu’à la porte, {{duration}}',
    routeBlocked: 'L’itinéraire dépasse vos limites : {{reason}}',
    drive: 'En voiture',
    route: 'Vers la porte',
    none: 'Aucune place PMR sur la carte à moins de {{distance}}',
    emptyTitle: 'Aucune place à proximité',
    emptyMessage:
      'La carte n’a aucune place PMR à moins de {{distance}} de « {{name}} ».',
    add: 'Ajouter une place',
  },
  toilets: {
    shortcut: 'Toilettes proches',
    title: 'Toilettes à proximité',
    count_one: '{{count}} toilette',
    count_other: '{{count}} toilettes',
    countNear_one: '{{count}} toilette près de « {{name}} »',
    countNear_other: '{{count}} toilettes près de « {{name}} »',
    order:
      'D’abord les toilettes accessibles, publiques et ouvertes. Les distances sont à vol d’oiseau.',
    kind: {
      fits: 'Accessible pour vous',
      fitsInside: 'Toilettes accessibles, entrée inconnue',
      listed: 'Indiqué accessible',
      unmeasured: 'Inconnu',
    },
    nearestFitting: 'Toilettes accessibles les plus proches',
    nearby: 'Toilettes à proximité',
    noneOpen: 'Pas de toilettes accessibles connues et ouvertes à proximité',
    publicName: 'Toilettes publiques',
    hoursUnknown: 'Heures inconnues',
    accessUnknown: 'Peut-être réservé à la clientèle',
    emptyTitle: 'Pas de toilettes trouvées',
    emptyMessage:
      'La carte n’a pas de toilettes pouvant vous convenir à moins de {{distance}}.',
    add: 'Ajouter des toilettes',
  },
  measureNearby: {
    title: 'Mesurer à proximité',
    count: {
      user_one: '{{count}} lieu à mesurer près de vous',
      user_other: '{{count, number}} lieux à mesurer près de vous',
      map_one: '{{count}} lieu à mesurer dans cette zone',
      map_other: '{{count, number}} lieux à mesurer dans cette zone',
    },
    nearest: 'Le plus proche est à {{distance}}',
    order: 'Les plus utiles d’abord. Touchez un lieu pour le mesurer.',
    reason: {
      disputed: 'Contesté',
      questioned: 'Mesure mise en doute',
      unmeasured: 'Non mesuré',
      incomplete: 'Mesuré en partie',
      outdated: 'Date de plus de deux ans',
    },
    details: 'Détails : {{name}}',
    next: 'Mesurer le lieu suivant',
    emptyTitle: 'Rien à mesurer ici',
    emptyMessage:
      'Aucun lieu de la carte n’est à mesurer à moins de {{distance}}. En manque-t-il un ?',
    add: 'Ajouter un lieu',
  },
  parkingGuide: {
    open: 'Comment mesurer votre espace',
    side: {
      title: 'Sortie par le côté',
      body: 'Ouvrez la portière en grand et placez votre fauteuil à côté. Pour la largeur, mesurez du rétroviseur opposé au bord extérieur du fauteuil. Avec une rampe latérale, ajoutez l’espace pour en descendre.',
    },
    rear: {
      title: 'Avec élévateur ou rampe à l’arrière',
      body: 'Dépliez l’équipement et descendez. Pour la longueur, mesurez du pare-chocs avant à l’arrière du fauteuil, avec l’espace pour tourner.',
    },
  },
};
