import type {OsmSyncReason, OsmSyncState} from '@/api/generated';

import type {Category} from './categories';

export type OsmRedirect = {
  state: string;
  /** null when authorization failed. */
  code: string | null;
  isDenied: boolean;
};

/** The state of a measurement that OSM does not have. */
export type OsmSync = {
  state: Exclude<OsmSyncState, 'synced'>;
  reason: OsmSyncReason | null;
};

// React Native's URL has no hostname or pathname for a custom scheme.
const REDIRECT_PATTERN = /^[^?#]*\/osm-link\/?\?([^#]*)/;

/** Returns null unless url is the deep link that ends the OAuth flow. */
export function parseOsmRedirect(url: string): OsmRedirect | null {
  let parameters: URLSearchParams;
  try {
    parameters = new URLSearchParams(REDIRECT_PATTERN.exec(url)?.[1] ?? '');
  } catch {
    // React Native's URLSearchParams throws on invalid percent-encoding.
    return null;
  }
  const state = parameters.get('state');
  return state
    ? {
        state,
        code: parameters.get('code') || null,
        isDenied: parameters.get('error') === 'access_denied',
      }
    : null;
}

/** False when the server has no tags to write for the category. */
export function canPushCategory({hasEntrance, isParking}: Category): boolean {
  return hasEntrance || isParking;
}

/** True when the user chose to push the measurement, so that the server also pushes its edits. */
export function isPushRequested(state: OsmSyncState): boolean {
  return state !== 'not_requested' && state !== 'declined';
}
