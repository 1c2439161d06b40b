import {parseApiUrl} from './parseApiUrl';

it('removes outer spaces and a trailing slash', () => {
  expect(parseApiUrl(' https://api.test/v1/ ')).toBe('https://api.test/v1');
});

it.each([undefined, '', 'api.test', 'https://'])(
  'names API_URL when the value is %p',
  value => {
    expect(() => parseApiUrl(value)).toThrow('API_URL');
  },
);
