import type {Account} from '@/api/generated';
import {getPhotoFileName} from '@/offline/queue/pendingAction';
import {issueTokens} from '@test/fakeApi/tokenHandlers';
import {createFakeServices, type FakeServices} from '@test/fakeServices';
import {fixtureAccounts} from '@test/fixtures/accounts';
import {createPhotoInput} from '@test/fixtures/actions';
import {fixturePlaces} from '@test/fixtures/places';

import {DRAFT_KEY_PREFIX, draftPhotosAtom} from './drafts';
import {type AppStore, createAppStore} from './services';
import {
  lastAccountIdAtom,
  removeDeletedAccountAtom,
  startSessionAtom,
} from './session';

const {contributor, otherContributor} = fixtureAccounts;
const DRAFT_KEY = `${DRAFT_KEY_PREFIX}place`;
const NO_DRAFTS = {formText: null, photos: []};

let services: FakeServices;
let store: AppStore;

function startSession(account: Account) {
  return store.set(
    startSessionAtom,
    issueTokens(services.fakeApi.database, account),
  );
}

function readDrafts() {
  return {
    formText: services.storage.getItem(DRAFT_KEY),
    photos: store.get(draftPhotosAtom),
  };
}

function writeDrafts(formText: string) {
  const {payload, place} = createPhotoInput(services, fixturePlaces.unknown);
  services.storage.setItem(DRAFT_KEY, formText);
  store.set(draftPhotosAtom, [{...payload, placeId: place.id}]);
  return readDrafts();
}

beforeEach(() => {
  services = createFakeServices();
  store = createAppStore(services);
});

it('restores a draft that release 1.0.0 archived', async () => {
  services.storage.setItem(
    `archivedDrafts/${contributor.id}/draft/place`,
    'first',
  );

  await startSession(contributor);

  expect(readDrafts().formText).toBe('first');
});

it('hides a draft whose owner release 1.0.0 stored from another account', async () => {
  services.storage.setItem(
    'draftOwnerId',
    JSON.stringify({version: 1, value: contributor.id}),
  );
  writeDrafts('first');

  await startSession(otherContributor);

  expect(readDrafts()).toEqual(NO_DRAFTS);
});

describe.each([
  ['with a stored owner', () => startSession(contributor)],
  [
    'with lastAccountId only',
    () => store.set(lastAccountIdAtom, contributor.id),
  ],
])('drafts %s', (_title, setOwner) => {
  let drafts: ReturnType<typeof readDrafts>;

  beforeEach(async () => {
    await setOwner();
    drafts = writeDrafts('first');
  });

  it('are kept when their owner signs in', async () => {
    await startSession(contributor);

    expect(readDrafts()).toEqual(drafts);
  });

  it('are hidden from another account', async () => {
    await startSession(otherContributor);

    expect(readDrafts()).toEqual(NO_DRAFTS);
  });

  it('are restored after another account has written its own', async () => {
    await startSession(otherContributor);
    writeDrafts('second');

    await startSession(contributor);

    expect(readDrafts()).toEqual(drafts);
  });

  it('are restored after a sign-in that archived only some of them', async () => {
    const {storage} = services;
    const setItem = storage.setItem.bind(storage);
    const setItemSpy = jest
      .spyOn(storage, 'setItem')
      .mockImplementation((key, text) => {
        if (
          key.startsWith('archivedDrafts/') &&
          storage.listKeys().some(other => other.startsWith('archivedDrafts/'))
        ) {
          throw new Error('storage is full');
        }
        setItem(key, text);
      });
    await expect(startSession(otherContributor)).rejects.toThrow(
      'storage is full',
    );
    setItemSpy.mockRestore();

    await startSession(contributor);

    expect(readDrafts()).toEqual(drafts);
  });

  it('are deleted with their account', async () => {
    await startSession(contributor);

    await store.set(removeDeletedAccountAtom);

    expect(readDrafts()).toEqual(NO_DRAFTS);
  });

  it('are kept, with their files, when another account is deleted', async () => {
    await startSession(otherContributor);
    writeDrafts('second');
    await store.set(removeDeletedAccountAtom);

    await startSession(contributor);

    expect(readDrafts()).toEqual(drafts);
    expect(await services.files.listFileNames()).toEqual(
      drafts.photos.map(({id}) => getPhotoFileName(id)),
    );
  });
});
