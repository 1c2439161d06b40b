import type {Resources} from '../en';

export const errors: Resources['errors'] = {
  loadFailed: 'Laden is niet gelukt',
  offline: 'Geen verbinding',
  linkFailed: 'Geen enkele app op deze telefoon kan die link openen.',
  saveFailed:
    'Opslaan op je telefoon is niet gelukt. Maak ruimte vrij en probeer opnieuw.',
  crash: {
    title: 'Er ging iets mis',
    message:
      'Rolvia moest stoppen. Je profiel en instellingen zijn nog opgeslagen.',
    restart: 'Terug naar de kaart',
  },
  codes: {
    network_error:
      'We kunnen Rolvia niet bereiken. Controleer je verbinding en probeer opnieuw.',
    timeout: 'Rolvia antwoordde niet op tijd. Probeer opnieuw.',
    unexpected_error: 'Er ging iets mis. Probeer opnieuw.',
    account_suspended: 'Een moderator heeft dit account geschorst.',
    body_too_large: 'Dit is te groot om te verzenden.',
    contribution_deleted:
      'Dit is eerder verwijderd en kan niet opnieuw worden verzonden.',
    dependency_failed:
      'Een eerdere wijziging van deze plaats moet eerst worden verzonden.',
    empty_measurement:
      'Deze meting heeft geen waarden. Vul er minstens één in.',
    id_conflict:
      'Dit botst met een andere bijdrage. Gooi het weg en voeg het opnieuw toe.',
    image_too_large: 'Deze foto is te groot. Probeer een andere.',
    invalid_image: 'Dit bestand is geen foto die we kunnen lezen.',
    measurement_removed: 'Een moderator heeft deze meting verwijderd.',
    not_owner: 'Alleen wie dit toevoegde, of een moderator, kan het wijzigen.',
    osm_account_restricted:
      'Dit OpenStreetMap-account kan niet bewerken. Meld je aan op hun website om te zien waarom.',
    osm_authorization_invalid: 'Die poging is verlopen. Begin opnieuw.',
    osm_not_configured:
      'Koppelen met OpenStreetMap is momenteel niet beschikbaar.',
    osm_not_linked: 'Koppel eerst je OpenStreetMap-account.',
    osm_scope_missing:
      'Rolvia moet je naam kunnen lezen en de kaart kunnen bewerken. Begin opnieuw en laat alle vakjes aangevinkt.',
    osm_unavailable:
      'We kunnen OpenStreetMap nu niet bereiken. Probeer later opnieuw.',
    photo_file_missing:
      'Deze foto staat niet meer op je telefoon. Voeg hem opnieuw toe.',
    photo_not_found: 'Deze foto is verwijderd.',
    place_hidden: 'Deze plaats is verborgen op de kaart.',
    report_closed: 'Een moderator heeft deze melding al behandeld.',
    storage_unavailable:
      'We kunnen nu geen foto’s opslaan. Probeer later opnieuw.',
    user_is_moderator:
      'Het account van een moderator kan niet worden geschorst.',
    place_not_found: 'Deze plaats staat niet meer op de kaart.',
  },
  statuses: {
    '401': 'Meld je opnieuw aan.',
    '403': 'Je account mag dit niet doen.',
    '404': 'Dit is niet meer beschikbaar.',
    '413': 'Dit is te groot om te verzenden.',
    '422': 'Sommige gegevens zijn niet geldig. Kijk ze na en probeer opnieuw.',
    '429': 'Te veel pogingen. Wacht even en probeer opnieuw.',
    '500': 'Rolvia heeft nu een storing. Probeer zo meteen opnieuw.',
  },
};
