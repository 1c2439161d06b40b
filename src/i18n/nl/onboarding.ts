import type {Resources} from '../en';

export const onboarding: Resources['onboarding'] = {
  headline: 'Zie waar [jij] binnen kunt,\nvoor je vertrekt',
  introduction: 'Twee getallen kleuren de hele kaart.',
  widthHint: {
    wheelchair: 'Op het breedste punt',
    reduced: 'Met eventuele loophulp',
    pram: 'Over de wielen',
  },
  privacy: 'Opgeslagen op deze telefoon',
  submit: 'Mijn kaart tonen',
};
