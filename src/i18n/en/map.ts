export const map = {
  label: 'Map',
  attribution: '© OpenStreetMap contributors',
  shortAttribution: '© OpenStreetMap',
  unavailable:
    'The map isn’t available in this version of the app. Search and the list still work.',
  loading: 'Loading places',
  truncated: 'Zoom in to see every place',
  profile: {
    summary: '{{chairWidthCm}} cm · {{maxStepCm}} cm',
    label:
      '{{chairWidthCm}} cm · {{maxStepCm}} cm, your width and highest step. Opens your profile',
  },
  chips: {
    allCategories: 'All',
    allCategoriesLabel: 'All categories. Change the filter',
    someCategories: '{{selectedCount}} of {{totalCount}}',
    someCategoriesLabel:
      '{{selectedCount}} of {{totalCount}} categories. Change the filter',
    oneCategoryLabel: '{{category}} only. Change the filter',
    onlyAccessible: 'Only accessible',
    parking: 'Parking',
  },
  controls: {
    locate: 'Show my location',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    list: 'List',
    listWithCount_one: 'List · {{count, number}} accessible',
    listWithCount_other: 'List · {{count, number}} accessible',
    map: 'Show map',
  },
  markers: {
    cluster_one: '{{count, number}} place',
    cluster_other: '{{count, number}} places',
    accessibleCount_one: '{{count, number}} accessible for you',
    accessibleCount_other: '{{count, number}} accessible for you',
    address: 'The address you searched for',
  },
  clusterSheetTitle_one: '{{count, number}} place here',
  clusterSheetTitle_other: '{{count, number}} places here',
  offline: {
    title: 'You’re offline',
    withoutPlaces: 'Places appear when you’re back online',
  },
  cacheAge: 'Showing places saved {{time}}',
  refreshing: 'Updating places saved {{time}}',
  refreshFailed: 'Places couldn’t be updated',
  loadFailed: 'Places didn’t load',
  notCovered: {
    title: 'Area not yet covered — add places',
    message: 'Rolvia knows no places within 5 km of here.',
    action: 'Add the first place',
  },
  noMatches: {
    title: 'No places match your filters',
    message: 'Move the map or show more kinds of places.',
    action: 'Clear filters',
  },
  noPlaces: {
    title: 'No places in view',
    message: 'There may be some a little further away.',
  },
  listedOffer: {
    message_one:
      'Few places here are measured. {{count, number}} more is listed as wheelchair accessible.',
    message_other:
      'Few places here are measured. {{count, number}} more are listed as wheelchair accessible.',
    action: 'Show listed places too',
  },
  listedIncluded: {
    message:
      'Places with a wheelchair badge are listed as accessible, but not checked against your sizes.',
    action: 'Hide listed places',
  },
  parkingProfile: {
    message: 'Tell us how much space you need to see which bays suit you.',
    action: 'Set my parking space',
  },
  defaultProfile: {
    message:
      'The colours use a width of {{chairWidthCm}} cm and a step of {{maxStepCm}} cm. These aren’t your own yet.',
    action: 'Set my sizes',
  },
  location: {
    denied: 'Location is off, so the map starts in Brussels.',
    allow: 'Turn on location',
    blocked: 'Rolvia can’t see your location',
    openSettings: 'Settings',
    unavailable: 'We couldn’t find your location',
    unavailableHelp: 'Check that location is on, then try again.',
  },
  list: {
    title_one: '{{count, number}} place in view',
    title_other: '{{count, number}} places in view',
    incomplete: 'Some places may be missing or out of date.',
    sortTitle: 'Sort places',
    sortLabel: 'Sort order: {{order}}',
    order: {distance: 'Nearest', fit: 'Best fit'},
    orderDescription: {
      distance: 'From you, or from the middle of the map',
      fit: 'Accessible first, then listed as accessible',
    },
  },
  categoryFilter: {
    title: 'Categories',
    selectAll: 'Select all',
    clear: 'Clear',
    selectedCount: '{{selectedCount}} of {{totalCount}} selected',
    noneSelected: 'Choose at least one category to see places.',
    done: 'Show on the map',
  },
};
