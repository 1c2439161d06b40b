import {about} from './about';
import {account} from './account';
import {auth} from './auth';
import {categories} from './categories';
import {common} from './common';
import {errors} from './errors';
import {fit} from './fit';
import {map} from './map';
import {onboarding} from './onboarding';
import {openingHours} from './openingHours';
import {place} from './place';
import {placeTypes} from './placeTypes';
import {profile} from './profile';
import {queue} from './queue';
import {search} from './search';

/** One namespace a file. */
export const en = {
  about,
  account,
  auth,
  categories,
  common,
  errors,
  fit,
  map,
  onboarding,
  openingHours,
  place,
  placeTypes,
  profile,
  queue,
  search,
};
