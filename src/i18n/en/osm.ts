export const osm = {};
