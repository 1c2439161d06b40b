import type {
  PasskeyFailureStatus,
  PasskeyResult,
  PasskeyService,
} from '@/services/credentials';

// A browser reports a missing credential as a cancellation, for privacy.
const STATUS_BY_ERROR_NAME: Record<string, PasskeyFailureStatus> = {
  NotAllowedError: 'cancelled',
  InvalidStateError: 'alreadyRegistered',
};

async function convertResult(
  ceremony: Promise<Credential | null>,
): Promise<PasskeyResult> {
  try {
    const credential = (await ceremony) as PublicKeyCredential;
    return {status: 'success', credential: {...credential.toJSON()}};
  } catch (error) {
    const status = STATUS_BY_ERROR_NAME[(error as Error).name];
    if (status === undefined) {
      throw error;
    }
    return {status};
  }
}

export const webPasskeys: PasskeyService = {
  isSupported: () => 'PublicKeyCredential' in window,

  createCredential(options: object) {
    const publicKey = PublicKeyCredential.parseCreationOptionsFromJSON(
      options as PublicKeyCredentialCreationOptionsJSON,
    );
    return convertResult(navigator.credentials.create({publicKey}));
  },

  getCredential(options: object) {
    const publicKey = PublicKeyCredential.parseRequestOptionsFromJSON(
      options as PublicKeyCredentialRequestOptionsJSON,
    );
    return convertResult(navigator.credentials.get({publicKey}));
  },
};
