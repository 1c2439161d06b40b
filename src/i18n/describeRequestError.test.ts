import {createI18n} from './createI18n';
import {
  describeRequestError,
  describeRequestFailure,
} from './describeRequestError';
import {errors} from './en/errors';

const {t} = createI18n();

it.each([
  ['network_error', null, errors.codes.network_error],
  ['place_not_found', 404, errors.codes.place_not_found],
  ['unlisted_code', 403, errors.statuses[403]],
  ['unexpected_error', 502, errors.statuses[500]],
  ['constructor', 418, errors.codes.unexpected_error],
])('describes code %s with status %s', (code, status, expected) => {
  expect(describeRequestFailure({code, status}, t)).toBe(expected);
});

it('does not show the message of a non-request error', () => {
  expect(describeRequestError(new TypeError('x is undefined'), t)).toBe(
    errors.codes.unexpected_error,
  );
});
