import * as fc from 'fast-check';

import {parseOsmRedirect} from './osmLink';

it.each(['rolvia://osm-link', 'rolvia://osm-link/', 'https://a.test/osm-link'])(
  'reads code and state after %s',
  prefix => {
    expect(parseOsmRedirect(`${prefix}?code=c&state=s#_`)).toEqual({
      code: 'c',
      state: 's',
      isDenied: false,
    });
  },
);

it.each([
  'rolvia://osm-link',
  'rolvia://osm-link?code=c',
  'rolvia://other?code=c&state=s',
  'rolvia://other?next=/osm-link?code=c&state=s',
])('returns null for %s', url => {
  expect(parseOsmRedirect(url)).toBeNull();
});

it('decodes any encoded code and state', async () => {
  const parameter = fc.string({minLength: 1});
  await fc.assert(
    fc.property(parameter, parameter, (code, state) => {
      const query = new URLSearchParams({code, state});
      expect(parseOsmRedirect(`rolvia://osm-link?${query}`)).toMatchObject({
        code,
        state,
      });
    }),
  );
});
