import {
  Passkey,
  type PasskeyCreateRequest,
  type PasskeyError,
  type PasskeyGetRequest,
} from 'react-native-passkey';

import type {
  PasskeyFailureStatus,
  PasskeyResult,
  PasskeyService,
} from '../credentials';

const STATUS_BY_ERROR_CODE: Record<string, PasskeyFailureStatus> = {
  UserCancelled: 'cancelled',
  NoCredentials: 'noCredentials',
  CredentialAlreadyExists: 'alreadyRegistered',
};

async function convertResult(
  ceremony: Promise<object>,
): Promise<PasskeyResult> {
  try {
    // The library's results may omit type, which WebAuthn requires.
    const credential = {...(await ceremony), type: 'public-key'};
    return {status: 'success', credential};
  } catch (rejection) {
    // The library rejects with a plain object.
    const {error: errorCode, message} = rejection as PasskeyError;
    const status = STATUS_BY_ERROR_CODE[errorCode];
    if (status === undefined) {
      throw new Error(`passkey ceremony failed with ${errorCode}: ${message}`);
    }
    return {status};
  }
}

export const nativePasskeys: PasskeyService = {
  isSupported: () => Passkey.isSupported(),
  createCredential: (options: object) =>
    convertResult(Passkey.create(options as PasskeyCreateRequest)),
  getCredential: (options: object) =>
    convertResult(Passkey.get(options as PasskeyGetRequest)),
};
