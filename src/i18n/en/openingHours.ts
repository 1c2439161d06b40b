export const openingHours = {};
