import type {Resources} from '../en';

export const search: Resources['search'] = {
  placeholder: 'Plaats of adres',
  shortPlaceholder: 'Zoeken',
  label: 'Plaats of adres zoeken',
  clearText: 'Zoekopdracht wissen',
  loading: 'Bezig met zoeken',
  resultCount_one: '{{count, number}} resultaat',
  resultCount_other: '{{count, number}} resultaten',
  resultType: {
    address: 'Adres',
    postal_code: 'Postcode',
  },
  failed: 'Zoeken is niet gelukt',
  fromCache: {
    title: 'We kunnen Rolvia niet bereiken',
    message: 'Deze resultaten komen uit de plaatsen op deze telefoon.',
  },
  empty: {
    title: 'Niets gevonden voor “{{text}}”',
    message:
      'Kijk de spelling na, of probeer een straat, een postcode of een soort plaats.',
    action: 'Opnieuw zoeken',
  },
  recent: {
    title: 'Recent',
    clear: 'Wissen',
    clearLabel: 'Recente zoekopdrachten wissen',
  },
  suggestionsTitle: 'Zoek in de buurt',
};
