import type {Resources} from '../en';

export const saved: Resources['saved'] = {
  title: 'Favorieten',
  subtitle_one: '{{count, number}} plaats, ook offline beschikbaar',
  subtitle_other: '{{count, number}} plaatsen, ook offline beschikbaar',
  save: '{{name}} toevoegen aan Favorieten',
  remove: '{{name}} verwijderen uit Favorieten',
  savedToast: {
    title: 'Toegevoegd aan Favorieten',
    message: 'De plaats blijft offline beschikbaar.',
  },
  removedToast: 'Verwijderd uit Favorieten',
  undo: 'Herstellen',
  closed: 'Definitief gesloten',
  hidden: 'Niet meer op de kaart',
  notLoaded: 'Details verschijnen zodra je online bent',
  offline: 'Je bent offline, dus deze plaatsen kunnen gewijzigd zijn.',
  empty: {
    title: 'Nog geen favorieten',
    message:
      'Tik op de bladwijzer van een plaats om ze hier te bewaren, ook zonder bereik.',
    action: 'De kaart verkennen',
  },
};
