import {Passkey} from 'react-native-passkey';

import {nativePasskeys} from './nativePasskeys';

jest.mock('react-native-passkey', () => ({
  Passkey: {create: jest.fn(), get: jest.fn()},
}));

const OPTIONS = {challenge: 'Y2hhbGxlbmdl'};

it('returns a created credential with its type', async () => {
  (Passkey.create as jest.Mock).mockResolvedValue({id: 'aWQ'});

  expect(await nativePasskeys.createCredential(OPTIONS)).toEqual({
    status: 'success',
    credential: {id: 'aWQ', type: 'public-key'},
  });
});

it.each([
  ['UserCancelled', 'cancelled'],
  ['NoCredentials', 'noCredentials'],
  ['CredentialAlreadyExists', 'alreadyRegistered'],
])('maps the error %s to the status %s', async (error, status) => {
  jest.mocked(Passkey.get).mockRejectedValue({error, message: ''});

  expect(await nativePasskeys.getCredential(OPTIONS)).toEqual({status});
});

it('rejects with an Error for any other failure', async () => {
  jest
    .mocked(Passkey.get)
    .mockRejectedValue({error: 'BadConfiguration', message: ''});

  await expect(nativePasskeys.getCredential(OPTIONS)).rejects.toThrow(
    'BadConfiguration',
  );
});
