// The fixtures check the logs after every test. These tests check that mechanism.
import {expect, test} from './support';
import {listPersonalData} from './support/personalData';

test('the checked API log includes the access log', async ({
  request,
  servers,
}) => {
  await request.get('/api/search', {params: {q: 'museum'}});

  await expect
    .poll(() => servers.apiLogLines)
    .toContainEqual(expect.stringContaining('GET /search'));
});

for (const [dataKind, line] of [
  ['e-mail address', 'Key (email)=(ann@rolvia.test) already exists'],
  ['password', 'password=rolvia-test-password'],
  ['token', 'invalid token eyJhbGciOiJIUzI1NiJ9.e30.c2ln'],
  ['coordinate', 'no edge near POINT(4.3519 50.8471)'],
  ['profile value', "{'chair_width_cm': 70}"],
  ['query string', 'GET /search?q=museum'],
] as const) {
  test(`listPersonalData reports kind "${dataKind}"`, () => {
    expect(listPersonalData([line])).toEqual([`${dataKind}: ${line}`]);
  });
}
