import type {Resources} from '../en';

export const queue: Resources['queue'] = {
  notSent: {
    title: 'Ein Beitrag wurde nicht gesendet',
    message:
      'Er bleibt unter „Nicht gesendet“. Dort kannst du es erneut versuchen.',
    action: 'Ansehen',
  },
};
