import type {LatLng} from './geometry';

const BARE_HOST_PATTERN = /^[\w-]+(\.[\w-]+)+(\/|$)/;

/** Returns a tel: URL for the first number in phone, or null when it holds none. */
export function createPhoneUrl(phone: string): string | null {
  const [firstNumber = ''] = phone.split(/[;,]/);
  // "(0)" is the national prefix, which is not dialled after a country code.
  const digits = firstNumber
    .replace(/(\d\s*)\(0\)/, '$1')
    .replace(/[\s()./-]/g, '');
  return /^\+?\d{3,15}$/.test(digits) ? `tel:${digits}` : null;
}

/** Returns null unless website is an http, https or schemeless URL: anyone can edit it in OSM. */
export function createWebsiteUrl(website: string): string | null {
  const url = website
    .trim()
    .replace(BARE_HOST_PATTERN, 'https://$&')
    // Android matches schemes case-sensitively.
    .replace(/^https?/i, scheme => scheme.toLowerCase());
  return /^https?:\/\/\S+$/.test(url) ? url : null;
}

export function getWebsiteHost(url: string): string {
  return url
    .replace(/^https?:\/\/([^/?#]*@)?(www\.)?/, '')
    .replace(/[/?#].*/, '');
}

export function createMapUrl({lat, lng}: LatLng): string {
  return `https://www.openstreetmap.org/?mlat=${lat.toFixed(6)}&mlon=${lng.toFixed(6)}&zoom=19`;
}
