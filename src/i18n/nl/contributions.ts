import type {Resources} from '../en';

export const contributions: Resources['contributions'] = {
  title: 'Bijdragen',
  invitation: {
    title: 'Ontbreekt er een plaats?',
    message: 'Voeg ze toe en meet de ingang.',
  },
  moderation: {
    title: 'Te modereren',
    hint: 'Bekijk wat mensen hebben gemeld',
  },
  listTitle: 'Mijn bijdragen',
  loading: 'Je bijdragen laden',
  signIn: 'Aanmelden',
  signedOut:
    'Meld je aan om plaatsen toe te voegen, deuren te meten en je bijdragen te volgen.',
  sessionExpired: {
    title: 'Je bent afgemeld',
    message:
      'Deze bijdragen staan nog op je telefoon. Meld je opnieuw aan om ze te verzenden.',
  },
  empty: {
    all: 'Wat je toevoegt of meet, verschijnt hier.',
    place: 'Je hebt nog geen plaats toegevoegd.',
    measurement: 'Je hebt nog geen plaats gemeten.',
    photo: 'Je hebt nog geen foto toegevoegd.',
    report: 'Je hebt nog niets gemeld.',
    action: 'Plaats zoeken op de kaart',
  },
  offline: 'Je bent offline, dus eerdere bijdragen kunnen hier ontbreken.',
  loadFailed: 'Sommige bijdragen zijn niet geladen',
  showMore: 'Meer tonen',
  filterLabel: 'Soort bijdrage',
  filters: {
    all: 'Alle',
    place: 'Plaatsen',
    measurement: 'Metingen',
    photo: 'Foto’s',
    report: 'Meldingen',
  },
  filterWithCount: '{{label}} {{total, number}}',
  summary: {
    newPlace: 'Nieuwe plaats',
    editedPlace: 'Wijziging van een plaats',
    measurement: 'Meting',
    photo: 'Foto',
    report: 'Melding',
    reportWithReason: 'Melding: {{reason}}',
    photoByTag: {
      entrance: 'Foto van de ingang',
      interior: 'Foto van het interieur',
      toilet: 'Foto van het toilet',
      parking: 'Foto van de parking',
    },
    door: 'deur {{value}} cm',
    passage: 'doorgang {{value}} cm',
    step: 'drempel {{value}} cm',
    noStep: 'geen drempel',
    ramp: 'hellend vlak',
    toilet: 'toilet',
    bayWidth: '{{value}} cm breed',
    bayLength: '{{value}} cm lang',
  },
  status: {
    active: 'Gepubliceerd',
    synced: 'Gepubliceerd, ook op OpenStreetMap',
    hidden: 'Verborgen op de kaart',
    closed: 'Gemarkeerd als gesloten',
    removed: 'Verwijderd door een moderator',
    open: 'Bij een moderator',
    resolved: 'Opgelost, bedankt',
    rejected: 'Bekeken, niets gewijzigd',
    sending: 'Wordt verzonden',
    deleting: 'Wacht op verwijdering',
    retrying: 'We proberen het zo opnieuw',
    offline: 'Wacht op verbinding',
    signedOut: 'Wacht tot je je aanmeldt',
    failed: 'Niet verzonden',
  },
  actions: {
    hint: 'Toont wat je ermee kunt doen',
    view: 'Plaats bekijken',
    edit: 'Bewerken',
    retag: 'Onderwerp wijzigen',
    pushToOsm: 'Naar OpenStreetMap verzenden',
    delete: 'Verwijderen',
    discard: 'Weggooien',
    retryLabel: 'Opnieuw proberen: {{name}}',
    discardLabel: 'Weggooien: {{name}}',
  },
  retagTitle: 'Wat staat er op deze foto?',
  retagged: 'Foto bijgewerkt',
  discard: {
    title: 'Deze bijdrage weggooien?',
    record: 'Ze is niet verzonden en gaat dus verloren.',
    place:
      'Deze plaats is niet verzonden. Ze gaat verloren, samen met de metingen en foto’s.',
    change:
      'Je wijziging gaat verloren. Wat gepubliceerd is, blijft zoals het is.',
  },
  deletion: {
    place: {
      title: 'Deze plaats verwijderen?',
      message:
        'Ze verdwijnt voor iedereen van de kaart, samen met de metingen en foto’s.',
      done: 'Plaats verwijderd',
    },
    measurement: {
      title: 'Deze meting verwijderen?',
      message: 'De plaats krijgt weer de vorige waarden, of wordt onbekend.',
      done: 'Meting verwijderd',
    },
    photo: {
      title: 'Deze foto verwijderen?',
      message:
        'De foto verdwijnt voor iedereen. Dat kun je niet ongedaan maken.',
      done: 'Foto verwijderd',
    },
    report: {
      title: 'Deze melding verwijderen?',
      message: 'Moderators zien ze dan niet meer.',
      done: 'Melding verwijderd',
    },
  },
};
