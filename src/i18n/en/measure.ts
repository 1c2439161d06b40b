export const measure = {
  action: {
    measure: 'Measure',
    measureIt: 'Measure it',
  },
};
