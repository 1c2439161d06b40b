import type {Resources} from '../en';

export const photos: Resources['photos'] = {
  tag: {
    entrance: 'Ingang',
    interior: 'Interieur',
    toilet: 'Toilet',
    parking: 'Parking',
  },
  gallery: {
    title: 'Foto’s',
    add: 'Foto’s toevoegen',
    emptyTitle: 'Nog geen foto’s',
    emptyMessage:
      'Een foto van de ingang helpt mensen beslissen voor ze vertrekken.',
    photoLabel: '{{tag}}, foto {{position}} van {{total}}',
  },
  field: {
    camera: 'Foto nemen',
    library: 'Foto’s kiezen',
    count: '{{selectedCount}} van {{maxCount}} foto’s',
    limitReached: 'Dat is het maximum per keer: {{maxCount}} foto’s.',
    tagLabel: 'Wat foto {{position}} toont',
    remove: 'Foto {{position}} verwijderen',
    openSettings: 'Instellingen openen',
  },
  failure: {
    cameraDenied: {
      title: 'Rolvia kan de camera niet gebruiken',
      message: 'Je kunt wel foto’s uit je galerij kiezen.',
    },
    cameraBlocked: {
      title: 'Rolvia kan de camera niet gebruiken',
      message:
        'Kies foto’s uit je galerij, of sta de camera toe in Instellingen.',
    },
    pickerFailed: {
      title: 'Openen is niet gelukt',
      message: 'Probeer opnieuw of gebruik de andere knop.',
    },
    unreadable: {
      title: 'Niet alle foto’s zijn toegevoegd',
      message: 'Een bestand was beschadigd of geen foto. Probeer een ander.',
    },
    notStored: {
      title: 'Niet alle foto’s zijn toegevoegd',
      message: 'Maak ruimte vrij op deze telefoon en probeer opnieuw.',
    },
  },
  add: {
    title: 'Foto’s toevoegen',
    guideTitle: 'Toon de ingang',
    guide: {
      framing: 'Neem afstand, zodat de hele deur en de drempel in beeld zijn.',
      subjects: 'Ook het interieur, het toilet en de parking helpen.',
      privacy:
        'Vermijd gezichten en nummerplaten. We wissen de locatie uit elke foto.',
    },
    tagTitle: 'Wat staat erop?',
    submit_one: '{{count}} foto uploaden',
    submit_other: '{{count}} foto’s uploaden',
    saveFailed:
      'De foto’s zijn niet opgeslagen op deze telefoon. Maak ruimte vrij en probeer opnieuw.',
  },
  upload: {
    summary_one: '{{uploadedCount}} van {{count}} foto geüpload',
    summary_other: '{{uploadedCount}} van {{count}} foto’s geüpload',
    pendingHelp:
      'Je mag dit scherm verlaten. Je foto’s blijven op deze telefoon tot ze verzonden zijn.',
    completeHelp: 'Bedankt. Iedereen kan ze nu zien.',
    uploaded: 'Geüpload',
    uploading: 'Uploaden, {{percent}}%',
    waiting: 'In de wachtrij',
    offline: 'Wacht op verbinding',
    failed: 'Upload mislukt',
    progressLabel: 'Upload van foto {{position}}',
    retryLabel: 'Foto {{position}} opnieuw proberen',
  },
  viewer: {
    position: '{{position}} van {{total}}',
    added: 'Toegevoegd {{date}}',
    pending: 'Nog niet geüpload',
    previous: 'Vorige foto',
    next: 'Volgende foto',
    report: 'Foto melden',
    delete: 'Foto verwijderen',
    unavailable: 'Deze foto is niet meer beschikbaar.',
  },
};
