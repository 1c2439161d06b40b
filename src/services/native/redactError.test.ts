import {redactError} from './redactError';

it.each([
  [
    'no pattern matches value {"note":"my street"}',
    'no pattern matches value <redacted>',
  ],
  ['no pattern matches value [82,null]', 'no pattern matches value <redacted>'],
  [
    'no pattern matches value "my street"',
    'no pattern matches value <redacted>',
  ],
  ['invalid region 50.8467, 4.3525', 'invalid region <redacted> <redacted>'],
  ['no account for user@example.org', 'no account for <redacted>'],
  ['GET /search?q=pharmacy failed', 'GET <redacted> failed'],
  ["Cannot read property 'lat' of null", "Cannot read property 'lat' of null"],
])('converts the message %j to %j', (message, expected) => {
  expect(redactError(new Error(message)).message).toBe(expected);
});

it('changes only the message in the stack', () => {
  const error = new RangeError('got 82');
  error.stack = 'RangeError: got 82\n    at parse (index.bundle:1:200)';

  expect(redactError(error).stack).toBe(
    'RangeError: got <redacted>\n    at parse (index.bundle:1:200)',
  );
});

it('reports only the type of a thrown non-Error value', () => {
  expect(redactError('my street').message).toBe(
    'a value of type string was thrown',
  );
});
