export const onboarding = {
  // The word in square brackets is highlighted.
  headline: 'See where [you] fit,\nbefore you leave home',
  introduction: 'Two numbers colour the whole map.',
  widthHint: {
    wheelchair: 'At its widest point',
    reduced: 'With any walking aid',
    pram: 'Across the wheels',
  },
  privacy: 'Saved on this phone',
  submit: 'Show my map',
};
