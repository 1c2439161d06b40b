import type {Resources} from '../en';

export const queue: Resources['queue'] = {
  notSent: {
    title: 'Une contribution n’a pas été envoyée',
    message: 'Elle est gardée sous « Non envoyé », où vous pouvez réessayer.',
    action: 'Voir',
  },
};
