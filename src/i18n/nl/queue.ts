import type {Resources} from '../en';

export const queue: Resources['queue'] = {
  notSent: {
    title: 'Een bijdrage is niet verzonden',
    message: 'Ze staat onder “Niet verzonden”, waar je opnieuw kunt proberen.',
    action: 'Bekijken',
  },
};
