import {screen} from '@testing-library/react-native';

import {listRequestBodies, openSignIn} from '@test/accountSteps';
import {enterText} from '@test/controls';
import {FIXTURE_RESET_CODE} from '@test/fakeApi/accountHandlers';
import {fixtureAccounts} from '@test/fixtures/accounts';
import {pressButton} from '@test/pressButton';
import {renderApp} from '@test/renderApp';

const {email} = fixtureAccounts.contributor;

async function renderCodeStep() {
  const services = await renderApp();
  await openSignIn();
  await enterText('E-mail address', email);
  await pressButton('Forgot password?');
  await pressButton('Send code');
  await screen.findByText('Check your e-mail');
  return services;
}

async function submitCode(code: string) {
  await enterText('8-digit code', code);
  await enterText('New password', 'three new words');
  await pressButton('Save and sign in');
}

it('signs in with the code and a new password', async () => {
  await renderCodeStep();

  await submitCode(FIXTURE_RESET_CODE);

  expect(
    await screen.findByRole('button', {name: `Account, ${email}`}),
  ).toBeVisible();
});

it('does not send an incomplete code', async () => {
  const services = await renderCodeStep();

  await submitCode('1234');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /Enter the 8 digits/,
  );
  expect(listRequestBodies(services, 'POST /auth/reset')).toEqual([]);
});

it('shows invalid_reset_code on the code field and keeps both values', async () => {
  await renderCodeStep();

  await submitCode('0000 0000');

  expect(
    await screen.findByHintText(/wrong or has expired/),
  ).toHaveDisplayValue('0000 0000');
  expect(screen.getByLabelText('New password')).toHaveDisplayValue(
    'three new words',
  );
});

it('requests a new code for the same address', async () => {
  const services = await renderCodeStep();

  await pressButton('Send a new code');

  await screen.findByText('A new code is on its way');
  const body = {email, language: 'en'};
  expect(listRequestBodies(services, 'POST /auth/forgot')).toEqual([
    body,
    body,
  ]);
});

it('returns from the code step to the typed address', async () => {
  await renderCodeStep();

  await pressButton('Back');

  expect(screen.getByText('Forgot your password?')).toBeVisible();
  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(email);
});
