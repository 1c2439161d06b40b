import {v4 as createUuid} from 'uuid';

import type * as Api from '@/api/generated';

import {
  defineHandler,
  FakeApiError,
  type FakeDatabase,
  type Handler,
} from './handler';
import {authenticateRequest, issueTokens} from './tokenHandlers';
import {fixtureAccounts} from '../fixtures/accounts';

/** The password of each of fixtureAccounts. */
export const FIXTURE_PASSWORD = 'fixture-password';
export const FIXTURE_RESET_CODE = '12345678';

const CREATED_AT = '2026-01-05T10:00:00Z';

const NO_PROFILE = {
  mobilityType: null,
  chairWidthCm: null,
  maxStepCm: null,
  parkWidthCm: null,
  parkLengthCm: null,
};

type FakeUser = {
  account: Api.Account;
  password: string;
  profile: Api.Profile | null;
  passkeys: Api.PasskeyRead[];
};

type UsersByEmail = Map<string, FakeUser>;
type GetUser = (accessToken: string | null) => FakeUser;

function createUser(account: Api.Account): FakeUser {
  return {account, password: FIXTURE_PASSWORD, profile: null, passkeys: []};
}

function serializeUser({account, profile}: FakeUser): Api.UserProfile {
  return {
    ...account,
    ...(profile ?? NO_PROFILE),
    isProfileSynced: profile !== null,
    osmLinked: false,
    osmUserId: null,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
  };
}

function createLoginHandlers(
  database: FakeDatabase,
  users: UsersByEmail,
): Handler[] {
  return [
    defineHandler<Api.SignUpData, Api.TokenResponse>(
      'POST',
      '/auth/signup',
      ({body}) => {
        const email = body.email.toLowerCase();
        if (users.has(email)) {
          throw new FakeApiError(409, 'email_taken');
        }
        const user = createUser({id: createUuid(), email, role: 'contributor'});
        user.password = body.password;
        user.profile = body.profile ?? null;
        users.set(email, user);
        return issueTokens(database, user.account);
      },
    ),
    defineHandler<Api.LogInData, Api.TokenResponse>(
      'POST',
      '/auth/login',
      ({body}) => {
        const user = users.get(body.email.toLowerCase());
        if (user?.password !== body.password) {
          throw new FakeApiError(401, 'invalid_credentials');
        }
        return issueTokens(database, user.account);
      },
    ),
    defineHandler<Api.RequestResetCodeData, void>(
      'POST',
      '/auth/forgot',
      () => {},
    ),
    defineHandler<Api.ResetPasswordData, Api.TokenResponse>(
      'POST',
      '/auth/reset',
      ({body}) => {
        const user = users.get(body.email.toLowerCase());
        if (!user || body.code.replace(/\D/g, '') !== FIXTURE_RESET_CODE) {
          throw new FakeApiError(401, 'invalid_reset_code');
        }
        user.password = body.password;
        user.passkeys = [];
        return issueTokens(database, user.account);
      },
    ),
    defineHandler<Api.CreatePasskeyLoginOptionsData, Api.PasskeyLoginOptions>(
      'POST',
      '/auth/passkey/options',
      () => ({
        challenge: createUuid(),
        rpId: 'localhost',
        timeout: 60_000,
        userVerification: 'required',
      }),
    ),
    // Verifies no signature: it signs in the first user who has a passkey.
    defineHandler<Api.LogInWithPasskeyData, Api.TokenResponse>(
      'POST',
      '/auth/passkey',
      () => {
        const user = [...users.values()].find(
          ({passkeys}) => passkeys.length > 0,
        );
        if (!user) {
          throw new FakeApiError(401, 'unknown_passkey');
        }
        return issueTokens(database, user.account);
      },
    ),
  ];
}

function createPasskeyHandlers(getUser: GetUser): Handler[] {
  return [
    defineHandler<
      Api.CreatePasskeyRegistrationOptionsData,
      Api.PasskeyRegistrationOptions
    >('POST', '/me/passkeys/options', ({accessToken}) => {
      const {id, email} = getUser(accessToken).account;
      return {
        challenge: createUuid(),
        rp: {id: 'localhost', name: 'Rolvia'},
        user: {id, name: email, displayName: email},
        pubKeyCredParams: [{type: 'public-key', alg: -7}],
        timeout: 60_000,
        excludeCredentials: [],
        authenticatorSelection: {
          residentKey: 'required',
          requireResidentKey: true,
          userVerification: 'required',
        },
        attestation: 'none',
      };
    }),
    defineHandler<Api.RegisterPasskeyData, Api.PasskeyRead>(
      'POST',
      '/me/passkeys',
      ({accessToken, body}) => {
        const passkey = {
          id: createUuid(),
          name: body.name ?? null,
          createdAt: new Date().toISOString(),
          lastUsedAt: null,
        };
        getUser(accessToken).passkeys.push(passkey);
        return passkey;
      },
    ),
    defineHandler<Api.ListPasskeysData, Api.PasskeyList>(
      'GET',
      '/me/passkeys',
      ({accessToken}) => ({items: getUser(accessToken).passkeys}),
    ),
    defineHandler<Api.DeletePasskeyData, void>(
      'DELETE',
      '/me/passkeys/{id}',
      ({accessToken, path}) => {
        const user = getUser(accessToken);
        user.passkeys = user.passkeys.filter(({id}) => id !== path.id);
      },
    ),
  ];
}

function createProfileHandlers(getUser: GetUser): Handler[] {
  return [
    defineHandler<Api.GetUserProfileData, Api.UserProfile>(
      'GET',
      '/me',
      ({accessToken}) => serializeUser(getUser(accessToken)),
    ),
    defineHandler<Api.SaveSyncedProfileData, Api.UserProfile>(
      'PUT',
      '/me/profile',
      ({accessToken, body}) => {
        const user = getUser(accessToken);
        user.profile = body;
        return serializeUser(user);
      },
    ),
    // Treats each change as the latest.
    defineHandler<Api.MergeProfileChangesData, Api.UserProfile>(
      'PATCH',
      '/me/profile',
      ({accessToken, body}) => {
        const user = getUser(accessToken);
        const changes = Object.entries(body.profile).filter(
          ([field]) => field in body.changedAt,
        );
        user.profile &&= {...user.profile, ...Object.fromEntries(changes)};
        return serializeUser(user);
      },
    ),
    defineHandler<Api.DeleteSyncedProfileData, void>(
      'DELETE',
      '/me/profile',
      ({accessToken}) => {
        getUser(accessToken).profile = null;
      },
    ),
  ];
}

export function createAccountHandlers(database: FakeDatabase): Handler[] {
  const users: UsersByEmail = new Map(
    Object.values(fixtureAccounts).map(account => [
      account.email,
      createUser(account),
    ]),
  );

  function getUser(accessToken: string | null): FakeUser {
    // storeSession can issue tokens for any account, or change a fixture's role.
    const account = authenticateRequest(database, accessToken);
    const user = users.get(account.email) ?? createUser(account);
    user.account = account;
    users.set(account.email, user);
    return user;
  }

  return [
    ...createLoginHandlers(database, users),
    ...createPasskeyHandlers(getUser),
    ...createProfileHandlers(getUser),
    defineHandler<Api.ExportAccountData, Api.AccountExport>(
      'GET',
      '/me/export',
      ({accessToken}) => ({
        exportedAt: new Date().toISOString(),
        osmDisplayName: null,
        profile: serializeUser(getUser(accessToken)),
        passkeys: getUser(accessToken).passkeys,
        places: [],
        measurements: [],
        photos: [],
        reports: [],
      }),
    ),
    defineHandler<Api.DeleteAccountData, void>(
      'DELETE',
      '/me',
      ({accessToken}) => {
        users.delete(getUser(accessToken).account.email);
      },
    ),
  ];
}
