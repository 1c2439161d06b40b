import {about} from './about';
import {categories} from './categories';
import {common} from './common';
import {errors} from './errors';
import {fit} from './fit';
import {map} from './map';
import {onboarding} from './onboarding';
import {openingHours} from './openingHours';
import {place} from './place';
import {profile} from './profile';
import {search} from './search';

/** One namespace a file. */
export const en = {
  about,
  categories,
  common,
  errors,
  fit,
  map,
  onboarding,
  openingHours,
  place,
  profile,
  search,
};
