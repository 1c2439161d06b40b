import {getGenericPassword, setGenericPassword} from 'react-native-keychain';

import {FakeStorage} from '@test/FakeStorage';

import {createNativeTokenStore} from './nativeTokenStore';

jest.mock('react-native-keychain', () => {
  let item: false | {password: string} = false;
  return {
    ACCESSIBLE: {},
    STORAGE_TYPE: {},
    getGenericPassword: jest.fn(async () => item),
    setGenericPassword: async (_username: string, password: string) => {
      item = {password};
    },
    resetGenericPassword: async () => {
      item = false;
    },
  };
});

const TOKENS = {accessToken: 'access', refreshToken: 'refresh'};

it('returns the tokens after a restart', async () => {
  const storage = new FakeStorage();
  await createNativeTokenStore(storage).writeTokens(TOKENS);

  expect(await createNativeTokenStore(storage).readTokens()).toEqual(TOKENS);
});

it('returns the tokens that release 1.0.0 stored', async () => {
  const storage = new FakeStorage();
  storage.setItem('hasKeychainTokens', 'true');
  await setGenericPassword(
    'tokens',
    '{"accessToken":"access","refreshToken":"refresh"}',
  );

  expect(await createNativeTokenStore(storage).readTokens()).toEqual(TOKENS);
});

it('writes no token to storage', async () => {
  const storage = new FakeStorage();

  await createNativeTokenStore(storage).writeTokens(TOKENS);

  expect(storage.listKeys().map(key => storage.getItem(key))).toEqual(['true']);
});

it('returns null when the keychain item cannot be decrypted', async () => {
  const tokenStore = createNativeTokenStore(new FakeStorage());
  await tokenStore.writeTokens(TOKENS);
  jest
    .mocked(getGenericPassword)
    .mockRejectedValueOnce(new Error('decryption failed'));

  expect(await tokenStore.readTokens()).toBeNull();
});

it('removes deleted tokens from the keychain', async () => {
  const tokenStore = createNativeTokenStore(new FakeStorage());
  await tokenStore.writeTokens(TOKENS);
  await tokenStore.deleteTokens();

  expect(await getGenericPassword()).toBe(false);
});

it('discards the tokens of an earlier installation', async () => {
  await createNativeTokenStore(new FakeStorage()).writeTokens(TOKENS);

  expect(
    await createNativeTokenStore(new FakeStorage()).readTokens(),
  ).toBeNull();
  expect(await getGenericPassword()).toBe(false);
});
