import {createPhoneUrl, createWebsiteUrl, getWebsiteHost} from './placeLinks';

it.each([
  ['+32 2 555 01 23', 'tel:+3225550123'],
  ['+32 (0)2 555 01 23', 'tel:+3225550123'],
  ['02/555.01.23', 'tel:025550123'],
  ['+32 2 555 01 23; +32 2 555 01 24', 'tel:+3225550123'],
  ['*21*025550123#', null],
  ['ask inside', null],
])('createPhoneUrl(%j) returns %j', (phone, expected) => {
  expect(createPhoneUrl(phone)).toBe(expected);
});

it.each([
  ['https://example.org/Menu', 'https://example.org/Menu'],
  [' HTTP://example.org ', 'http://example.org'],
  ['example.org/menu', 'https://example.org/menu'],
  ['intent://example.org', null],
  ['file:///menu.pdf', null],
])('createWebsiteUrl(%j) returns %j', (website, expected) => {
  expect(createWebsiteUrl(website)).toBe(expected);
});

it.each(['https://www.example.org/a@b?c', 'https://example.com@example.org'])(
  'getWebsiteHost(%j) returns the host that opens',
  url => {
    expect(getWebsiteHost(url)).toBe('example.org');
  },
);
