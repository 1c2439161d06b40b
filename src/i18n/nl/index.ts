import type {Resources} from '../en';
import {about} from './about';
import {account} from './account';
import {auth} from './auth';
import {categories} from './categories';
import {common} from './common';
import {contributions} from './contributions';
import {errors} from './errors';
import {fit} from './fit';
import {map} from './map';
import {measure} from './measure';
import {moderation} from './moderation';
import {onboarding} from './onboarding';
import {openingHours} from './openingHours';
import {osm} from './osm';
import {photos} from './photos';
import {place} from './place';
import {placeForm} from './placeForm';
import {placeTypes} from './placeTypes';
import {profile} from './profile';
import {queue} from './queue';
import {report} from './report';
import {route} from './route';
import {saved} from './saved';
import {search} from './search';
import {visit} from './visit';

export const nl: Resources = {
  about,
  account,
  auth,
  categories,
  common,
  contributions,
  errors,
  fit,
  map,
  measure,
  moderation,
  onboarding,
  openingHours,
  osm,
  photos,
  place,
  placeForm,
  placeTypes,
  profile,
  queue,
  report,
  route,
  saved,
  search,
  visit,
};
