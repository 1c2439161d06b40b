import {fireEvent, screen} from '@testing-library/react-native';

import {DEFAULT_PROFILE} from '@/domain/profile';
import {listRequestBodies, openSignIn} from '@test/accountSteps';
import {enterText} from '@test/controls';
import {fixtureAccounts} from '@test/fixtures/accounts';
import {pressButton} from '@test/pressButton';
import {createOnboardedServices, renderApp} from '@test/renderApp';

const CREDENTIALS = {email: 'new@example.org', password: 'three long words'};

async function renderSignUp() {
  const services = await renderApp(createOnboardedServices({chairWidthCm: 82}));
  await openSignIn();
  await pressButton('Create an account');
  return services;
}

async function submitForm({email, password} = CREDENTIALS) {
  await enterText('E-mail address', email);
  await enterText('Password', password);
  await pressButton('Create account');
}

it('states the ODbL', async () => {
  await renderSignUp();

  expect(
    screen.getByText(/published under the Open Database License/),
  ).toBeVisible();
});

it('sends no profile by default', async () => {
  const services = await renderSignUp();

  await submitForm();

  await screen.findByRole('button', {name: 'Account, new@example.org'});
  expect(listRequestBodies(services, 'POST /auth/signup')).toEqual([
    CREDENTIALS,
  ]);
});

it('sends the profile when the user agrees', async () => {
  const services = await renderSignUp();

  await fireEvent.press(screen.getByRole('switch', {name: /^Keep my profile/}));
  await submitForm();

  await screen.findByText('Your account is ready');
  expect(listRequestBodies(services, 'POST /auth/signup')).toEqual([
    {...CREDENTIALS, profile: {...DEFAULT_PROFILE, chairWidthCm: 82}},
  ]);
});

it.each([
  [9, 'Use at least 10 characters.'],
  [129, 'Use at most 128 characters.'],
])('rejects a password of %i characters', async (length, message) => {
  await renderSignUp();

  await submitForm({...CREDENTIALS, password: 'x'.repeat(length)});

  expect(await screen.findByRole('alert')).toHaveTextContent(message);
});

it('shows email_taken on the e-mail field', async () => {
  await renderSignUp();

  await submitForm({...CREDENTIALS, email: fixtureAccounts.contributor.email});

  expect(
    await screen.findByHintText(/already has an account/),
  ).toHaveDisplayValue(fixtureAccounts.contributor.email);
});
