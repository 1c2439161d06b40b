import type {Resources} from '../en';

export const map: Resources['map'] = {
  label: 'Kaart',
  attribution: '© OpenStreetMap-bijdragers',
  shortAttribution: '© OpenStreetMap',
  unavailable:
    'De kaart is niet beschikbaar in deze versie van de app. Zoeken en de lijst werken wel.',
  loading: 'Plaatsen laden',
  truncated: 'Zoom in om alle plaatsen te zien',
  profile: {
    summary: '{{chairWidthCm}} cm · {{maxStepCm}} cm',
    label:
      '{{chairWidthCm}} cm · {{maxStepCm}} cm, je breedte en hoogste drempel. Opent je profiel',
  },
  chips: {
    allCategories: 'Alle',
    allCategoriesLabel: 'Alle categorieën. Filter wijzigen',
    someCategories: '{{selectedCount}} van {{totalCount}}',
    someCategoriesLabel:
      '{{selectedCount}} van {{totalCount}} categorieën. Filter wijzigen',
    oneCategoryLabel: 'Alleen {{category}}. Filter wijzigen',
    onlyAccessible: 'Toegankelijk',
    parking: 'Parking',
  },
  controls: {
    locate: 'Mijn locatie tonen',
    zoomIn: 'Inzoomen',
    zoomOut: 'Uitzoomen',
    list: 'Lijst',
    listWithCount_one: 'Lijst · {{count, number}} toegankelijk',
    listWithCount_other: 'Lijst · {{count, number}} toegankelijk',
    map: 'Kaart tonen',
  },
  markers: {
    cluster_one: '{{count, number}} plaats',
    cluster_other: '{{count, number}} plaatsen',
    accessibleCount_one: '{{count, number}} toegankelijk voor jou',
    accessibleCount_other: '{{count, number}} toegankelijk voor jou',
    address: 'Het adres dat je zocht',
  },
  clusterSheetTitle_one: '{{count, number}} plaats hier',
  clusterSheetTitle_other: '{{count, number}} plaatsen hier',
  offline: {
    title: 'Je bent offline',
    withoutPlaces: 'Plaatsen verschijnen zodra je weer online bent',
  },
  cacheAge: 'Plaatsen zijn {{time}} opgeslagen',
  refreshing: 'Plaatsen bijwerken ({{time}} opgeslagen)',
  refreshFailed: 'Plaatsen zijn niet bijgewerkt',
  loadFailed: 'Plaatsen zijn niet geladen',
  notCovered: {
    title: 'Gebied nog niet in kaart gebracht — voeg plaatsen toe',
    message: 'Rolvia kent geen plaatsen binnen 5 km van hier.',
    action: 'Eerste plaats toevoegen',
  },
  noMatches: {
    title: 'Geen plaatsen voor je filters',
    message: 'Verschuif de kaart of toon meer soorten plaatsen.',
    action: 'Filters wissen',
  },
  noPlaces: {
    title: 'Geen plaatsen in beeld',
    message: 'Misschien zijn er wat verderop.',
  },
  listedOffer: {
    message_one:
      'Hier zijn weinig plaatsen gemeten. {{count, number}} andere staat vermeld als rolstoeltoegankelijk.',
    message_other:
      'Hier zijn weinig plaatsen gemeten. {{count, number}} andere staan vermeld als rolstoeltoegankelijk.',
    action: 'Die ook tonen',
  },
  listedIncluded: {
    message:
      'Plaatsen met een rolstoelicoon staan vermeld als toegankelijk, maar zijn niet vergeleken met je maten.',
    action: 'Die plaatsen verbergen',
  },
  parkingProfile: {
    message:
      'Zeg hoeveel ruimte je nodig hebt en zie welke vakken geschikt zijn.',
    action: 'Parkeerruimte instellen',
  },
  defaultProfile: {
    message:
      'De kleuren gelden voor een breedte van {{chairWidthCm}} cm en een drempel van {{maxStepCm}} cm. Dat zijn nog niet je eigen maten.',
    action: 'Mijn maten instellen',
  },
  location: {
    denied: 'Locatie staat uit, dus de kaart start in Brussel.',
    allow: 'Locatie aanzetten',
    blocked: 'Rolvia ziet je locatie niet',
    openSettings: 'Instellingen',
    unavailable: 'We vonden je locatie niet',
    unavailableHelp: 'Kijk na of locatie aanstaat en probeer opnieuw.',
  },
  list: {
    title_one: '{{count, number}} plaats in beeld',
    title_other: '{{count, number}} plaatsen in beeld',
    incomplete: 'Sommige plaatsen kunnen ontbreken of verouderd zijn.',
    sortTitle: 'Plaatsen sorteren',
    sortLabel: 'Volgorde: {{order}}',
    order: {
      distance: 'Afstand',
      fit: 'Best passend',
    },
    orderDescription: {
      distance: 'Vanaf jou, of vanaf het midden van de kaart',
      fit: 'Eerst toegankelijk, dan vermeld als toegankelijk',
    },
  },
  categoryFilter: {
    title: 'Categorieën',
    selectAll: 'Alles kiezen',
    clear: 'Wissen',
    selectedCount: '{{selectedCount}} van {{totalCount}} gekozen',
    noneSelected: 'Kies minstens één categorie om plaatsen te zien.',
    done: 'Op de kaart tonen',
  },
};
