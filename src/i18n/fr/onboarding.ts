import type {Resources} from '../en';

export const onboarding: Resources['onboarding'] = {
  headline: 'Voyez où [vous] passez,\navant de partir',
  introduction: 'Deux nombres colorent toute la carte.',
  widthHint: {
    wheelchair: 'Au point le plus large',
    reduced: 'Aide à la marche comprise',
    pram: 'Roues comprises',
  },
  privacy: 'Enregistré sur ce téléphone',
  submit: 'Voir ma carte',
};
