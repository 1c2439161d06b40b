import type {Resources} from '../en';

export const osm: Resources['osm'] = {};
