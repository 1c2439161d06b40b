import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {fixtureAccounts} from '@test/fixtures/accounts';
import {createPlaceWithPhotos} from '@test/fixtures/photos';
import {openPlaceDetail} from '@test/openPlace';
import {pressButton} from '@test/pressButton';
import {createOnboardedServices} from '@test/renderApp';
import {storeSession} from '@test/storeSession';

async function openSecondPhoto(author = fixtureAccounts.otherContributor) {
  const services = await storeSession(createOnboardedServices());
  await openPlaceDetail(
    createPlaceWithPhotos(
      services,
      ['entrance', 'interior', 'toilet'],
      author.id,
    ),
    services,
  );
  await pressButton('Interior, photo 2 of 3');
  return services.fakeApi.database;
}

it.each([
  ['Previous photo', '1 of 3'],
  ['Next photo', '3 of 3'],
])('"%s" shows photo %s', async (label, expected) => {
  await openSecondPhoto();

  await pressButton(label);

  expect(screen.getByRole('heading', {name: expected})).toBeOnTheScreen();
});

it('follows a swipe', async () => {
  await openSecondPhoto();
  const pager = await screen.findByTestId('photoPager');
  await fireEvent(pager, 'layout', {nativeEvent: {layout: {width: 390}}});

  await fireEvent.scroll(pager, {nativeEvent: {contentOffset: {x: 700}}});

  expect(screen.getByRole('heading', {name: '3 of 3'})).toBeOnTheScreen();
});

it("reports another user's photo", async () => {
  const database = await openSecondPhoto();

  await pressButton('Report photo');
  await pressButton('Send report');

  await screen.findByText('Report sent');
  expect(database.reports).toMatchObject([
    {reason: 'inappropriate_photo', photoId: database.photos[1]?.id},
  ]);
});

it("deletes the user's own photo after a confirmation", async () => {
  const database = await openSecondPhoto(fixtureAccounts.contributor);

  await pressButton('Delete photo');
  await pressButton('Delete');

  await waitFor(() =>
    expect(database.photos.map(({tag}) => tag)).toEqual(['entrance', 'toilet']),
  );
});
