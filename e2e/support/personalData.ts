import {TEST_PASSWORD} from './logins';

const PATTERN_BY_DATA_KIND = {
  'e-mail address': /[\w.+-]+(@|%40)[\w-]+\.(test|org|com)\b/i,
  password: new RegExp(TEST_PASSWORD),
  // A JWT, or 32 random bytes in Base64. A UUID has 36 characters.
  token: /Bearer \S|eyJ[\w-]+\.|[\w-]{43}/,
  // Belgium lies between latitudes 49 and 52. The lookbehind excludes the seconds of a time.
  coordinate:
    /(?<![\w.]|\d:)(49|50|51)\.\d|\b(lat|lng|lon|latitude|longitude|bbox)\W+\d/i,
  'profile value': /(chair.?width|max.?step|park.?(width|length))\w*\W+\d/i,
  // Query strings hold positions, profile values, search text and OAuth codes.
  'query string': /\?[\w-]+=/,
};

/** Returns "<kind of data>: <line>" for each line of logLines that holds personal data. */
export function listPersonalData(logLines: string[]): string[] {
  return logLines.flatMap(line =>
    Object.entries(PATTERN_BY_DATA_KIND)
      .filter(([, pattern]) => pattern.test(line))
      .map(([dataKind]) => `${dataKind}: ${line}`),
  );
}
