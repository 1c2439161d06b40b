import type {Resources} from '../en';

export const report: Resources['report'] = {
  title: 'Probleem melden',
  editTitle: 'Melding bewerken',
  question: 'Wat klopt er niet?',
  photoQuestion: 'Welke foto?',
  reportedPhoto: 'De foto die je meldt',
  reason: {
    closed: {
      label: 'Gesloten',
      description: 'Definitief gesloten of verdwenen',
    },
    wrong_measurement: {
      label: 'Foute meting',
      description: 'Een deur, drempel, toilet of parkeervak is anders',
    },
    wrong_location: {
      label: 'Foute ligging',
      description: 'De markering of het adres klopt niet',
    },
    inappropriate_photo: {
      label: 'Ongepaste foto',
      description: 'Kwetsend, privé of van ergens anders',
    },
    other: {
      label: 'Iets anders',
      description: 'Vertel het in de opmerking',
    },
  },
  note: {
    label: 'Opmerking (optioneel)',
    hint: 'Alleen moderators lezen dit. {{length}} van {{maxLength}} tekens.',
  },
  error: {
    reason: 'Kies wat er niet klopt.',
    photo: 'Kies de foto.',
    note: 'Kort de opmerking in tot {{maxLength}} tekens. Nu zijn het er {{length}}.',
    notSaved:
      'Je melding is niet opgeslagen op deze telefoon. Probeer opnieuw.',
  },
  submit: 'Melding verzenden',
  save: 'Wijzigingen opslaan',
  result: {
    sent: {
      title: 'Melding verzonden',
      message:
        'Bedankt. Een moderator bekijkt ze, en je kunt ze volgen in Mijn bijdragen.',
    },
    pending: {
      title: 'Melding opgeslagen',
      message: 'Bedankt. Ze wordt verzonden zodra Rolvia bereikbaar is.',
    },
    failed: {
      title: 'Melding niet verzonden',
      message: 'Ze staat in Mijn bijdragen, waar je opnieuw kunt proberen.',
    },
  },
};
