export const search = {
  placeholder: 'Place or address',
  shortPlaceholder: 'Search',
  label: 'Search for a place or address',
  clearText: 'Clear the search',
  loading: 'Searching',
  resultCount_one: '{{count, number}} result',
  resultCount_other: '{{count, number}} results',
  resultType: {address: 'Address', postal_code: 'Postcode'},
  failed: 'The search didn’t work',
  fromCache: {
    title: 'We can’t reach Rolvia',
    message: 'These results are from places saved on this phone.',
  },
  empty: {
    title: 'Nothing found for “{{text}}”',
    message:
      'Check the spelling, or try a street, a postcode or a kind of place.',
    action: 'Start a new search',
  },
  recent: {
    title: 'Recent',
    clear: 'Clear',
    clearLabel: 'Clear recent searches',
  },
  suggestionsTitle: 'Find nearby',
};
